export default function UpgradePrompt() {
  return null;
}
