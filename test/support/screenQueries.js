import { AccessibilityInfo, TextInput } from 'react-native';

/** Returns the label of the input whose focus method was called last. */
export function getFocusedLabel() {
  return TextInput.prototype.focus.mock.contexts.at(-1)?.props['aria-label'];
}

export function listAnnouncements() {
  return AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(
    ([message]) => message,
  );
}
