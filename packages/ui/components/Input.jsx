import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";
import { theme } from "../constants/theme";
import { PaletteContext } from "../hooks/usePalette";
import Icon from "./Icon";
import Row from "./Row";

/**
 * An outlined `TextInput`. `label` is the accessible name; `isCode` shows large, centered characters;
 * `isCompact` starts a multiline input at one line.
 */
export default function Input({
  label,
  icon,
  trailing,
  isInvalid = false,
  isCode = false,
  isCompact = false,
  onBlur,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <PaletteContext value="light">
      <Row
        style={[
          styles.box,
          isFocused && styles.focused,
          isInvalid && styles.invalid,
          trailing && styles.withTrailing,
        ]}
      >
        {icon && <Icon icon={icon} color="muted" size={20} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={theme.colors.textMuted}
          selectionColor={theme.colors.accent}
          cursorColor={theme.colors.brand}
          maxFontSizeMultiplier={isCode ? 1.2 : 2}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            inputProps.multiline && (isCompact ? styles.compact : styles.tall),
            isCode && styles.code,
          ]}
          {...inputProps}
        />
        {trailing}
      </Row>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: theme.spacing.md,
    borderWidth: theme.borderWidth.outline,
    borderColor: theme.colors.brand,
    borderRadius: theme.radius.input,
    backgroundColor: theme.colors.surface,
  },
  withTrailing: { paddingRight: 0 },
  focused: {
    outlineWidth: theme.borderWidth.outline,
    outlineStyle: "solid",
    outlineColor: theme.colors.accent,
  },
  invalid: { borderColor: theme.colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: theme.sizes.control - 2 * theme.borderWidth.outline,
    paddingHorizontal: 0,
    paddingVertical: theme.spacing.sm,
    fontFamily: theme.fonts.regular,
    fontSize: theme.typography.body.fontSize,
    color: theme.colors.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: {
    // Centers one line in the minimum height.
    paddingVertical: theme.spacing.md,
    lineHeight: theme.typography.body.lineHeight,
    textAlignVertical: "top",
  },
  compact: { maxHeight: 140 },
  tall: { minHeight: 96 },
  code: {
    minHeight: 64,
    fontFamily: theme.fonts.bold,
    fontSize: theme.typography.code.fontSize,
    letterSpacing: 6,
    textAlign: "center",
    color: theme.colors.brand,
  },
});
