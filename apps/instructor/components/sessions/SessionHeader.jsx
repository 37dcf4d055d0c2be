import { formatDate, joinDetails, StackHeader } from "@rostrum/ui";
import truncate from "lodash/truncate";

// Leaves room for the date, which tells the sessions of a class apart.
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
