export default function DriveButton() {
  return null;
}
