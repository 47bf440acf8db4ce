import Toast from 'react-native-toast-message';
import { formatActionError } from './formatActionError';

/** With `isUndoable`, the toast offers Undo for as long as the store does. */
export function showToast(
  message,
  { isError = false, isUndoable = false } = {},
) {
  Toast.show({ props: { message, isError, isUndoable } });
}

export function showUndoToast(message) {
  showToast(message, { isUndoable: true });
}

export function showActionErrorToast(error) {
  showToast(formatActionError(error), { isError: true });
}

export function hideToast() {
  Toast.hide();
}
