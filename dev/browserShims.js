import { AccessibilityInfo, BackHandler, TextInput } from 'react-native';

/** The Escape key stands in for Android's back button, which calls the newest listener first. */
function emulateBackButton() {
  const listeners = new Set();
  BackHandler.addEventListener = (_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  const handleKeyDown = event =>
    event.key === 'Escape' &&
    [...listeners].reverse().some(listener => listener());
  window.addEventListener('keydown', handleKeyDown, { capture: true });
}

/** Fills in the React Native APIs that react-native-web lacks or fakes. */
export function applyBrowserShims() {
  emulateBackButton();
  TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;
  AccessibilityInfo.announceForAccessibilityWithOptions =
    AccessibilityInfo.announceForAccessibility;
  AccessibilityInfo.isScreenReaderEnabled = async () => false;
}
