export default function ClassSync() {
  return null;
}
