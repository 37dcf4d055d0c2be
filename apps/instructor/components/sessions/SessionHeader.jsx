import { formatDate, joinDetails, StackHeader } from "@rostrum/ui";

/** `session` is undefined while it loads. */
export default function SessionHeader({ title, session, actions }) {
  const subtitle =
    session &&
    joinDetails(
      formatDate(session.startedAt, "dateTime", session.timeZone),
      session.className,
    );
  return <StackHeader title={title} subtitle={subtitle} actions={actions} />;
}
