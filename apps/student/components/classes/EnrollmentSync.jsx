export default function EnrollmentSync() {
  return null;
}
