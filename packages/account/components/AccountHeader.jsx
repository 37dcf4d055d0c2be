import { Avatar, Row, Text, theme } from "@rostrum/ui";
import { StyleSheet, View } from "react-native";
import { useSignedInAccount } from "../hooks/useSignedInAccount";

export default function AccountHeader() {
  const { displayName, email } = useSignedInAccount();

  return (
    <Row gap="lg" style={styles.header}>
      <Avatar name={displayName} size="large" />
      <View style={styles.texts}>
        <Text variant="subtitle">{displayName}</Text>
        <Text variant="caption" numberOfLines={1} ellipsizeMode="middle">
          {email}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: theme.spacing.xs },
  texts: { flex: 1 },
});
