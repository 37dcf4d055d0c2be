import { formatDate, joinDetails, StackHeader } from "@rostrum/ui";
import truncate from "lodash/truncate";

// Reserves space for the date, which distinguishes the sessions of a class.
const MAX_NAME_LENGTH = 20;

/** `session` is undefined while it loads. */
export default function SessionHeader({ title, session, actions }) {
  const subtitle =
    session &&
    joinDetails(
      truncate(session.className, { length: MAX_NAME_LENGTH, omission: "…" }),
      formatDate(session.startedAt, "dateTime", session.timeZone),
    );
  return <StackHeader title={title} subtitle={subtitle} actions={actions} />;
}
