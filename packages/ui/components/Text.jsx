import { Text as NativeText } from "react-native";
import { theme } from "../constants/theme";
import { useColor } from "../hooks/usePalette";

const DEFAULT_COLORS = {
  hero: "primary",
  figure: "primary",
  title: "primary",
  heading: "primary",
  overline: "primary",
  code: "primary",
  prompt: "strong",
  subtitle: "strong",
  strong: "strong",
  label: "strong",
  smallStrong: "strong",
  body: "text",
  caption: "muted",
  small: "muted",
};

// System text scaling stops at this size, so body text doubles while large headings still fit.
const MAX_SCALED_FONT_SIZE = 36;

/** `variant` is a key of `theme.typography`; `color` is a key of the current palette or of `theme.colors`. */
export default function Text({
  variant = "body",
  color,
  align,
  style,
  ...textProps
}) {
  const typography = theme.typography[variant];
  const textColor = useColor(color ?? DEFAULT_COLORS[variant]);

  return (
    <NativeText
      maxFontSizeMultiplier={Math.max(
        1,
        MAX_SCALED_FONT_SIZE / typography.fontSize,
      )}
      style={[
        typography,
        { color: textColor, textAlign: align ?? "left" },
        style,
      ]}
      {...textProps}
    />
  );
}
