import { useSocketEvent, useSubscriptions } from "@rostrum/api";
import {
  useEnrollments,
  useInvalidateEnrollments,
} from "../../hooks/classes/useEnrollments";
import { useEnrollmentToasts } from "../../hooks/classes/useEnrollmentToasts";

/** Subscribes to the student's classes and keeps their enrollments current. */
export default function EnrollmentSync() {
  const enrollments = useEnrollments().data?.items;
  const invalidateEnrollments = useInvalidateEnrollments();
  const classIds = (enrollments ?? [])
    .filter(({ status, archived }) => status === "enrolled" && !archived)
    .map(({ classId }) => classId);

  useEnrollmentToasts(enrollments);
  useSubscriptions("class", classIds, invalidateEnrollments);
  // A pending student has no subscription whose acknowledgement would cause the refetch.
  useSocketEvent("connect", invalidateEnrollments);
  useSocketEvent("enrollment:update", invalidateEnrollments);
  useSocketEvent("attendance:update", invalidateEnrollments);
  useSocketEvent("session:start", invalidateEnrollments);
  useSocketEvent("session:update", invalidateEnrollments);
  useSocketEvent("session:end", invalidateEnrollments);

  return null;
}
