export default function PinnedPlans() {
  return null;
}
