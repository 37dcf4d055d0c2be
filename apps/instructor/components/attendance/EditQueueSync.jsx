export default function EditQueueSync() {
  return null;
}
