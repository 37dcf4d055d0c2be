import { StyleSheet, View } from "react-native";
import Row from "./Row";
import Text from "./Text";

/** Shows large figures side by side. `stats` are `{ label, value }` with formatted values. */
export default function StatRow({ stats }) {
  return (
    <Row align="flex-start" isWrapping>
      {stats.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.stat}
        >
          <Text variant="figure">{value}</Text>
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1 },
});
