import { Keyboard } from "react-native";
import { create } from "zustand";

export const useDialogStore = create(() => ({ dialog: null }));

export function closeDialog(isConfirmed) {
  useDialogStore.getState().dialog?.resolve(isConfirmed);
  useDialogStore.setState({ dialog: null });
}

/**
 * Shows a dialog and resolves with the user's decision. With `requiredText`, the user must type it to confirm.
 *
 * @param {{ title: string, message: string, confirmLabel: string, cancelLabel?: string, isDestructive?: boolean, requiredText?: string }} options
 * @returns {Promise<boolean>}
 */
export function confirmAction(options) {
  closeDialog(false);
  Keyboard.dismiss();
  return new Promise((resolve) =>
    useDialogStore.setState({ dialog: { ...options, resolve } }),
  );
}
