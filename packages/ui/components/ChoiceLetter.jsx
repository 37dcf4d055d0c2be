import { StyleSheet, View } from "react-native";
import { theme } from "../constants/theme";
import { formatChoiceLetter } from "../utils/format";
import Text from "./Text";

/** The lettered tile of the choice at `index`. `tone` is a key of `theme.tones`. */
export default function ChoiceLetter({ index, tone = "info" }) {
  const { colorName, fill } = theme.tones[tone];

  return (
    <View style={[styles.tile, { backgroundColor: fill }]}>
      <Text variant="heading" color={colorName} allowFontScaling={false}>
        {formatChoiceLetter(index)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radius.input,
  },
});
