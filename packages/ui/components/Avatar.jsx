import { StyleSheet, View } from "react-native";
import { theme } from "../constants/theme";
import Text from "./Text";

const SIZES = {
  small: { diameter: 32, textVariant: "smallStrong" },
  medium: { diameter: 38, textVariant: "label" },
  large: { diameter: 64, textVariant: "prompt" },
};

function getInitials(name) {
  const words = name
    .replace(/\(.*\)/, "")
    .split(/[\s,]+/)
    .filter(Boolean);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords.map((word) => Array.from(word)[0].toUpperCase()).join("");
}

/** Decorative, unless `label` gives it an accessible name. */
export default function Avatar({ name, size = "medium", label }) {
  const { diameter, textVariant } = SIZES[size];

  return (
    <View
      role="img"
      aria-label={label}
      aria-hidden={!label}
      style={[styles.avatar, { width: diameter, height: diameter }]}
    >
      <Text variant={textVariant} color="brand" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radius.round,
    backgroundColor: theme.colors.brandTint,
  },
});
