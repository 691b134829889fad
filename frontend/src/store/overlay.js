import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

// One sheet at a time, in one modal: iOS drops a modal that opens while another is closing.
export const useOverlay = create(() => ({ sheet: null, toast: null }));

let lastId = 0;

export function closeSheet() {
  const { sheet } = useOverlay.getState();
  useOverlay.setState({ sheet: null });
  sheet?.onClose?.();
}

/** `{ title, content }` for any content; `groupId` ties the sheet to that group being active. */
export function openSheet(sheet) {
  closeSheet();
  useOverlay.setState({ sheet: { ...sheet, id: ++lastId } });
}

/**
 * Asks `{ title, message, confirmLabel, cancelLabel?, destructive? }`; resolves to true or false. An
 * `alternative` of `{ label, onPress }` is a third answer, which counts as false.
 */
export const confirm = (question) =>
  new Promise((resolve) => {
    const onConfirm = () => {
      resolve(true);
      closeSheet();
    };
    openSheet({
      title: question.title,
      question: { ...question, onConfirm },
      onClose: () => resolve(false),
    });
  });

export const showAlert = (title, message) =>
  confirm({ title, message, confirmLabel: 'OK', cancelLabel: null });

/** Opens a sheet of `options`, each ListItem's props with an `onPress` and perhaps `isChosen`. */
export const showActionSheet = (title, options) =>
  openSheet({ title, options: options.filter(Boolean) });

/** An action sheet whose `options` each have a `value`. Resolves to one, or to null if dismissed. */
export const choose = ({ options, ...sheet }) =>
  new Promise((resolve) => {
    openSheet({
      ...sheet,
      options: options.map(({ value, ...item }) => ({ ...item, onPress: () => resolve(value) })),
      // A sheet closes just before its option is pressed.
      onClose: () => queueMicrotask(() => resolve(null)),
    });
  });

let toastTimer;

export function hideToast() {
  clearTimeout(toastTimer);
  useOverlay.setState({ toast: null });
}

/** A passing line at the foot of the screen, with an optional `{ label, onPress }`. */
export function showToast(text, action) {
  clearTimeout(toastTimer);
  toastTimer = setTimeout(hideToast, action ? 8000 : 3500);
  useOverlay.setState({ toast: { text, action } });
  AccessibilityInfo.announceForAccessibility(text);
}
