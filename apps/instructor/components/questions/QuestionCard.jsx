import { Card, Icon, IconButton, Text, theme } from "@rostrum/ui";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import QuestionHeading from "./QuestionHeading";

/** A question's type and prompt above `children`. A boolean `isSelected` makes the card a checkbox. */
export default function QuestionCard({
  question,
  caption,
  isSelected,
  onPress,
  onOpenMenu,
  children,
}) {
  const { t } = useTranslation("questions");
  const isCheckbox = isSelected !== undefined;

  return (
    <View>
      <Card
        variant={onPress ? "outlined" : "subtle"}
        role={isCheckbox ? "checkbox" : undefined}
        aria-checked={isSelected}
        onPress={onPress}
      >
        <View style={(isCheckbox || onOpenMenu) && styles.headingBesideControl}>
          <QuestionHeading type={question.type} caption={caption} />
        </View>
        <Text variant="strong">{question.prompt}</Text>
        {children}
        {isCheckbox && (
          <View style={styles.checkbox}>
            <Icon
              icon={isSelected ? SquareCheck : Square}
              color={isSelected ? "primary" : "muted"}
              size={26}
            />
          </View>
        )}
      </Card>
      {onOpenMenu && (
        <View style={styles.menuButton}>
          <IconButton
            icon={Ellipsis}
            color="text"
            label={t("actionsFor", { prompt: question.prompt })}
            onPress={onOpenMenu}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  headingBesideControl: { marginRight: theme.spacing.xxl },
  checkbox: {
    position: "absolute",
    top: theme.spacing.md,
    right: theme.spacing.md,
  },
  menuButton: { position: "absolute", top: 6, right: theme.spacing.xs },
});
