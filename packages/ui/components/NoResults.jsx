import SearchX from "lucide-react-native/icons/search-x";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { theme } from "../constants/theme";
import Icon from "./Icon";
import Text from "./Text";

/** Shown when a search or filter matches nothing. Compact, so that it fits above the keyboard. */
export default function NoResults({ message }) {
  const { t } = useTranslation("common");

  return (
    <View style={styles.container}>
      <Icon icon={SearchX} color="accent" size={44} />
      <Text variant="heading">{t("noResults.title")}</Text>
      <Text color="muted" align="center">
        {message ?? t("noResults.message")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    gap: theme.spacing.sm,
    padding: theme.spacing.xl,
  },
});
