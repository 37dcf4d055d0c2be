import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { theme } from "../constants/theme";
import { useDialogStore } from "../stores/dialogStore";
import Dialog from "./Dialog";
import Notice from "./Notice";

function renderToast({ text1, isVisible, hide, props: { tone, action } }) {
  function handleActionPress() {
    hide();
    action.onPress();
  }

  return (
    <View
      aria-hidden={!isVisible}
      style={[
        styles.toastFrame,
        !(action && isVisible) && styles.nonInteractive,
      ]}
    >
      <Notice
        message={text1}
        tone={tone}
        action={
          action && isVisible
            ? { label: action.label, onPress: handleActionPress }
            : undefined
        }
        style={[
          styles.toast,
          { borderColor: theme.colors[theme.tones[tone].colorName] },
        ]}
      />
    </View>
  );
}

// Before the first toast, the library mounts a hidden but focusable toast of type "success".
const toastConfig = { notice: renderToast, success: () => null };

/** Draws dialogs and toasts above `children`. A dialog is a plain view, because iOS cannot present two modals at once. */
export default function OverlayHost({ children }) {
  const dialog = useDialogStore((state) => state.dialog);
  const insets = useSafeAreaInsets();

  return (
    <>
      <View
        aria-hidden={Boolean(dialog)}
        collapsable={false}
        style={styles.content}
      >
        {children}
      </View>
      {dialog && <Dialog {...dialog} />}
      <Toast
        config={toastConfig}
        topOffset={insets.top + theme.sizes.header + theme.spacing.sm}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  toastFrame: { alignSelf: "stretch", marginHorizontal: theme.spacing.sm },
  // A toast without an action lets touches reach the controls under it.
  nonInteractive: { pointerEvents: "none" },
  toast: {
    borderWidth: theme.borderWidth.thin,
    boxShadow: `0 4px 16px ${theme.colors.shadow}`,
  },
});
