import { useImperativeHandle, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import ActionSheet, { ScrollView } from "react-native-actions-sheet";
import { theme } from "../constants/theme";
import { PaletteContext } from "../hooks/usePalette";
import Text from "./Text";

/**
 * A bottom sheet. `ref.current` has `open()` and `close()`, which resolves after the sheet is gone.
 * A sheet covers toasts and dialogs, and iOS cannot present two: await `close()` before showing any of them.
 * `children` mount on each open. Use `titleVariant="subtitle"` for a title that a user typed.
 */
export default function Sheet({
  ref,
  title,
  titleVariant = "title",
  message,
  onClose,
  children,
}) {
  const { t } = useTranslation("common");
  const actionSheetRef = useRef(null);
  const closeResolversRef = useRef([]);
  const isOpenRef = useRef(false);

  useImperativeHandle(ref, () => ({
    open() {
      Keyboard.dismiss();
      isOpenRef.current = true;
      actionSheetRef.current.show();
    },
    async close() {
      if (!isOpenRef.current) return;
      await new Promise((resolve) => {
        closeResolversRef.current.push(resolve);
        actionSheetRef.current.hide();
      });
    },
  }));

  function handleClose() {
    isOpenRef.current = false;
    onClose?.();
    // The library calls `onClose` before its Modal unmounts.
    closeResolversRef.current
      .splice(0)
      .forEach((resolve) => requestAnimationFrame(resolve));
  }

  return (
    <ActionSheet
      ref={actionSheetRef}
      gestureEnabled
      onClose={handleClose}
      overlayColor={theme.colors.backdrop}
      defaultOverlayOpacity={0.6}
      backdropProps={{ role: "button", "aria-label": t("close") }}
      containerStyle={styles.sheet}
      indicatorStyle={styles.indicator}
    >
      <PaletteContext value="light">
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <View style={styles.texts}>
            <Text variant={titleVariant} role="heading" numberOfLines={3}>
              {title}
            </Text>
            {Boolean(message) && <Text color="muted">{message}</Text>}
          </View>
          {children}
        </ScrollView>
      </PaletteContext>
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: theme.radius.sheet,
    borderTopRightRadius: theme.radius.sheet,
    backgroundColor: theme.colors.background,
  },
  indicator: {
    width: 40,
    height: 4,
    marginTop: theme.spacing.md,
    backgroundColor: theme.colors.disabledFill,
  },
  content: { gap: theme.spacing.md, padding: theme.spacing.lg },
  texts: { gap: theme.spacing.xs },
});
