import xor from "lodash/xor";
import { StyleSheet, View } from "react-native";
import ChoiceLetter from "../components/ChoiceLetter";
import OptionCard from "../components/OptionCard";
import { theme } from "../constants/theme";

/** Selects one of the question's choices, or several for type "multiple". */
export default function ChoiceList({
  question,
  selectedIndexes,
  onChange,
  isDisabled,
}) {
  const isMultiple = question.type === "multiple";

  return (
    <View
      role={isMultiple ? "group" : "radiogroup"}
      aria-label={question.prompt}
      style={styles.list}
    >
      {question.choices.map((choice, index) => (
        <OptionCard
          key={index}
          role={isMultiple ? "checkbox" : "radio"}
          title={choice}
          titleVariant="subtitle"
          leading={<ChoiceLetter index={index} />}
          isSelected={selectedIndexes.includes(index)}
          isDisabled={isDisabled}
          onPress={() =>
            onChange(isMultiple ? xor(selectedIndexes, [index]) : [index])
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: theme.spacing.md },
});
