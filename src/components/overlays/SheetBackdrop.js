import { BottomSheetBackdrop } from '@gorhom/bottom-sheet';
import { Keyboard, StyleSheet } from 'react-native';
import Touchable from '../controls/Touchable';

/** Replaces the library's tap gesture, which a screen reader cannot activate, with a control. */
export default function SheetBackdrop({ onClose, ...backdropProps }) {
  // A tap outside the sheet to hide the keyboard must not discard the typed text.
  const handlePress = () =>
    Keyboard.isVisible() ? Keyboard.dismiss() : onClose();

  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      pressBehavior="none"
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      accessibilityHint=""
    >
      <Touchable
        label="Close"
        onPress={handlePress}
        onAccessibilityTap={onClose}
        style={StyleSheet.absoluteFill}
      />
    </BottomSheetBackdrop>
  );
}
