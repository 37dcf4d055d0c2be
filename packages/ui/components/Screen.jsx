import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { theme } from "../constants/theme";
import { useIsOnline } from "../hooks/useIsOnline";
import { PaletteContext } from "../hooks/usePalette";
import OfflineBanner from "./OfflineBanner";

/**
 * The frame of every screen: safe areas, keyboard avoidance, the offline banner and a pinned `footer`.
 * `background` is "background", "brand" or "camera". `isDisconnected` shows the banner while the device is online;
 * `offlineMessage={null}` hides it.
 */
export default function Screen({
  header,
  footer,
  background = "background",
  offlineMessage,
  isDisconnected = false,
  children,
}) {
  const { t } = useTranslation("common");
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const isLight = background === "background";
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const hasBanner = (!isOnline || isDisconnected) && offlineMessage !== null;

  return (
    <PaletteContext value={isLight ? "light" : "brand"}>
      {/* An edge-to-edge Android window does not resize for the keyboard, so both platforms use padding. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={[styles.fill, { backgroundColor: theme.colors[background] }]}
      >
        <View style={[styles.statusBar, { height: insets.top }]} />
        {header}
        {hasBanner && (
          <OfflineBanner message={offlineMessage ?? t("offlineBanner")} />
        )}
        <View style={styles.fill}>{children}</View>
        {footer && (
          <View style={[styles.footer, isLight && styles.footerDivider]}>
            {footer}
          </View>
        )}
        <View style={{ height: bottomInset }} />
      </KeyboardAvoidingView>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  statusBar: { backgroundColor: theme.colors.brand },
  footer: {
    gap: theme.spacing.sm,
    padding: theme.spacing.lg,
    paddingTop: theme.spacing.md,
  },
  footerDivider: {
    borderTopWidth: theme.borderWidth.thin,
    borderTopColor: theme.colors.divider,
  },
});
