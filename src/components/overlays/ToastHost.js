import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Toast from 'react-native-toast-message';
import { SPACING } from '../../constants/layout';
import { ANIMATION_DURATION_MS } from '../../constants/motion';
import { useIsScreenReaderEnabled } from '../../hooks/useIsScreenReaderEnabled';
import { useBottomOffsets } from '../../hooks/useLayout';
import ToastCard from './ToastCard';

const VISIBILITY_TIMEOUT_MS = 8000;
const SCREEN_READER_TIMEOUT_MS = 30000;

// The library keeps a hidden toast mounted, where a screen reader could still reach its Undo.
const TOAST_CONFIG = {
  card: ({ isVisible, props }) => isVisible && <ToastCard {...props} />,
};

/** Displays the toasts of utils/toast above the tab bar. */
export default function ToastHost() {
  const { toastOffset } = useBottomOffsets();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const duration = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.clipArea,
        { bottom: toastOffset - SPACING.sm },
      ]}
    >
      <Toast
        config={TOAST_CONFIG}
        type="card"
        position="bottom"
        bottomOffset={SPACING.sm}
        animationConfig={{ type: 'timing', duration }}
        visibilityTime={
          isScreenReaderEnabled
            ? SCREEN_READER_TIMEOUT_MS
            : VISIBILITY_TIMEOUT_MS
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps a toast that is sliding in from intercepting taps on the tab bar.
  clipArea: { overflow: 'hidden', pointerEvents: 'box-none' },
});
