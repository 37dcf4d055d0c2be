import { useCallback, useEffect, useImperativeHandle, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import ActionSheet, { ScrollView } from "react-native-actions-sheet";
import { theme } from "../constants/theme";
import { PaletteContext } from "../hooks/usePalette";
import { hideToast } from "../utils/toasts";
import Text from "./Text";

// The library calls `onClose` before its Modal unmounts, and iOS dismisses a modal asynchronously.
const MODAL_DISMISSAL_MS = 100;

// iOS cannot present two modals, so opening a sheet closes the open one first.
const closeFunctionsBySheet = new Map();

/**
 * A bottom sheet. `ref.current` has `open()` and `close()`, which resolves after its modal is dismissed.
 * A sheet covers toasts and dialogs: await `close()` before showing either.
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

  const close = useCallback(async () => {
    if (!closeFunctionsBySheet.has(actionSheetRef)) return;
    await new Promise((resolve) => {
      closeResolversRef.current.push(resolve);
      actionSheetRef.current.hide();
    });
  }, []);

  useImperativeHandle(ref, () => ({
    close,
    async open() {
      Keyboard.dismiss();
      hideToast();
      await Promise.all(
        [...closeFunctionsBySheet.values()].map((closeSheet) => closeSheet()),
      );
      if (!actionSheetRef.current) return;
      closeFunctionsBySheet.set(actionSheetRef, close);
      actionSheetRef.current.show();
    },
  }));

  const markClosed = useCallback(() => {
    closeFunctionsBySheet.delete(actionSheetRef);
    closeResolversRef.current
      .splice(0)
      .forEach((resolve) => setTimeout(resolve, MODAL_DISMISSAL_MS));
  }, []);

  useEffect(() => markClosed, [markClosed]);

  function handleClose() {
    markClosed();
    onClose?.();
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
