export default function MendingCard() {
  return null;
}
