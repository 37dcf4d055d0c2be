import { useNavigation } from "@react-navigation/native";
import { Avatar, formatScore, joinDetails, ListRow, Text } from "@rostrum/ui";
import { describeStudentResult } from "../../utils/runState";

export default function StudentResultRow({ run, result }) {
  const navigation = useNavigation();

  return (
    <ListRow
      leading={<Avatar name={result.name} />}
      title={result.name}
      subtitle={joinDetails(result.externalId, describeStudentResult(result))}
      trailing={
        run.kind === "quiz" ? (
          <Text variant="title">{formatScore(result.score)}</Text>
        ) : undefined
      }
      onPress={() =>
        navigation.navigate("RunStudent", {
          runId: run.id,
          studentId: result.studentId,
        })
      }
    />
  );
}
