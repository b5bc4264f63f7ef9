export default function ShortcutsCard() {
  return null;
}
