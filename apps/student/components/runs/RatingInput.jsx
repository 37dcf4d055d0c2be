import { Card, Icon, Row, Text } from "@rostrum/ui";
import Star from "lucide-react-native/icons/star";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

const RATINGS = [1, 2, 3, 4, 5];

export default function RatingInput({ label, value, onChange, isDisabled }) {
  const { t } = useTranslation("runs");

  return (
    <>
      <Row role="radiogroup" aria-label={label}>
        {RATINGS.map((rating) => (
          <Card
            key={rating}
            variant={rating === value ? "brand" : "outlined"}
            role="radio"
            aria-label={t("answers:rating", { rating })}
            aria-checked={rating === value}
            disabled={isDisabled}
            onPress={() => onChange(rating)}
            style={styles.option}
          >
            <Icon icon={Star} isFilled={rating <= value} />
            <Text variant="title">{rating}</Text>
          </Card>
        ))}
      </Row>
      <Row justify="space-between">
        <Text variant="caption">{t("answer.lowest")}</Text>
        <Text variant="caption">{t("answer.highest")}</Text>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, alignItems: "center", paddingHorizontal: 0 },
});
