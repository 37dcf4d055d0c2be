export default function RunNavigation() {
  return null;
}
