import {
  Field,
  formatChoiceLetter,
  Icon,
  IconButton,
  Input,
  Row,
  TextButton,
  theme,
  Touchable,
} from "@rostrum/ui";
import { useField } from "formik";
import uniqueId from "lodash/uniqueId";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Plus from "lucide-react-native/icons/plus";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import X from "lucide-react-native/icons/x";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  createChoice,
  MAX_CHOICES,
  MIN_CHOICES,
} from "../../utils/questions/questionForm";

function KeyToggle({ label, isCorrect, isMultiple, onPress }) {
  const [checkedIcon, uncheckedIcon] = isMultiple
    ? [SquareCheck, Square]
    : [CircleCheck, Circle];

  // A checkbox for both types, because the single key can be cleared.
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isCorrect}
      onPress={onPress}
      style={styles.toggle}
    >
      <Icon
        icon={isCorrect ? checkedIcon : uncheckedIcon}
        color={isCorrect ? "success" : "muted"}
        size={28}
      />
    </Touchable>
  );
}

export default function ChoicesField({ isMultiple }) {
  const { t } = useTranslation("questions");
  const [{ value: choices }, { error, touched }, { setValue }] =
    useField("choices");
  const inputsRef = useRef([]);

  function changeText(changedChoice, text) {
    setValue(
      choices.map((choice) =>
        choice === changedChoice ? { ...choice, text } : choice,
      ),
    );
  }

  function toggleKey(toggledChoice) {
    setValue(
      choices.map((choice) => ({
        ...choice,
        isCorrect:
          choice === toggledChoice
            ? !choice.isCorrect
            : isMultiple && choice.isCorrect,
      })),
    );
  }

  function renderChoice(choice, index) {
    const letter = formatChoiceLetter(index);
    const isLast = index === choices.length - 1;
    return (
      <Row key={choice.key} gap="xs">
        <KeyToggle
          label={t("editor.markCorrect", { letter })}
          isCorrect={choice.isCorrect}
          isMultiple={isMultiple}
          onPress={() => toggleKey(choice)}
        />
        <View style={styles.input}>
          <Input
            ref={(input) => {
              inputsRef.current[index] = input;
            }}
            label={t("editor.choice", { letter })}
            placeholder={t("editor.choice", { letter })}
            value={choice.text}
            multiline
            isCompact
            onChangeText={(text) => changeText(choice, text)}
            enterKeyHint={isLast ? "done" : "next"}
            submitBehavior={isLast ? "blurAndSubmit" : "submit"}
            onSubmitEditing={() => inputsRef.current[index + 1]?.focus()}
            trailing={
              choices.length > MIN_CHOICES && (
                <IconButton
                  icon={X}
                  color="muted"
                  label={t("editor.removeChoice", { letter })}
                  onPress={() =>
                    setValue(choices.filter((other) => other !== choice))
                  }
                />
              )
            }
          />
        </View>
      </Row>
    );
  }

  const scoredHint = isMultiple ? t("editor.multipleHint") : undefined;
  const hint = choices.some((choice) => choice.isCorrect)
    ? scoredHint
    : t("editor.unscoredHint");

  return (
    <Field
      label={t("editor.choices")}
      labelAction={
        choices.length < MAX_CHOICES && (
          <TextButton
            icon={Plus}
            label={t("editor.addChoice")}
            onPress={() =>
              setValue([...choices, createChoice(uniqueId("added"))])
            }
          />
        )
      }
      hint={hint}
      error={touched && error}
    >
      <View style={styles.choices}>{choices.map(renderChoice)}</View>
    </Field>
  );
}

const styles = StyleSheet.create({
  choices: { gap: theme.spacing.sm, marginVertical: theme.spacing.xs },
  toggle: {
    alignItems: "center",
    justifyContent: "center",
    marginLeft: -theme.spacing.sm,
  },
  input: { flex: 1 },
});
