import CircleAlert from "lucide-react-native/icons/circle-alert";
import { StyleSheet, View } from "react-native";
import { theme } from "../constants/theme";
import { useAnnouncement } from "../hooks/useAnnouncement";
import Icon from "./Icon";
import Row from "./Row";
import Text from "./Text";

/** Puts `label` above any control, and `error` or `hint` below it. */
export default function Field({ label, labelAction, hint, error, children }) {
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      {Boolean(label) && (
        <Row>
          <Text variant="label" style={styles.text}>
            {label}
          </Text>
          {labelAction && <View style={styles.labelAction}>{labelAction}</View>}
        </Row>
      )}
      {children}
      {Boolean(error) && (
        <Row gap="xs" role="alert">
          <Icon
            icon={CircleAlert}
            color="danger"
            size={theme.sizes.smallIcon}
          />
          <Text variant="label" color="danger" style={styles.text}>
            {error}
          </Text>
        </Row>
      )}
      {Boolean(hint) && !error && <Text variant="caption">{hint}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: theme.spacing.sm },
  text: { flex: 1 },
  labelAction: { marginVertical: -theme.spacing.md },
});
