import { StyleSheet, View } from "react-native";
import { theme } from "../constants/theme";
import Row from "./Row";
import Text from "./Text";

/** A heading with an optional `action` element, above `children`. */
export default function Section({ title, action, children }) {
  return (
    <View style={styles.section}>
      <Row>
        <Text variant="heading" role="heading" style={styles.title}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: theme.spacing.sm, marginTop: theme.spacing.xs },
  title: { flex: 1 },
});
