import { Card, ScrollContent, Text, theme } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

const FORMATS = ["csv", "aiken", "gift"];

export default function ImportFormats() {
  const { t } = useTranslation("questions");

  return (
    <ScrollContent>
      <Text>{t("import.intro")}</Text>
      {FORMATS.map((format) => (
        <Card key={format} variant="subtle">
          <Text variant="heading" role="heading">
            {t(`import.formats.${format}.name`)}
          </Text>
          <Text variant="caption">
            {t(`import.formats.${format}.description`)}
          </Text>
          <View style={styles.example}>
            <Text variant="caption" color="strong" selectable>
              {t(`import.formats.${format}.example`)}
            </Text>
          </View>
        </Card>
      ))}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  example: {
    padding: theme.spacing.sm,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.brandTint,
  },
});
