import { useNavigation } from "@react-navigation/native";
import { formatDate, joinDetails, ListRow, StatusBadge } from "@rostrum/ui";

export default function StudentSessionRow({ session, timeZone }) {
  const navigation = useNavigation();
  const { sessionId, startedAt, status, note } = session;

  return (
    <ListRow
      title={formatDate(startedAt, "weekdayDate", timeZone)}
      subtitle={joinDetails(formatDate(startedAt, "time", timeZone), note)}
      trailing={<StatusBadge status={status} />}
      onPress={() => navigation.navigate("SessionResults", { sessionId })}
    />
  );
}
