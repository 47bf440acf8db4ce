import { createContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 350;
const DOUBLE_TAP_RADIUS = 28;

/** Provides `blockTouchesAt({ pageX, pageY })`. */
export const DoubleTapContext = createContext(null);

/**
 * A press can bring another control under the finger, such as a dialog's Erase button or
 * the next row. An invisible view briefly covers the pressed point and absorbs a second tap.
 */
export default function DoubleTapGuard({ children }) {
  const [blockedPoint, setBlockedPoint] = useState(null);

  useEffect(() => {
    if (!blockedPoint) {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => setBlockedPoint(null),
      DOUBLE_TAP_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [blockedPoint]);

  return (
    <DoubleTapContext value={setBlockedPoint}>
      {children}
      {blockedPoint && (
        <View
          id="double-tap-guard"
          collapsable={false}
          style={[
            styles.blocker,
            { left: blockedPoint.pageX, top: blockedPoint.pageY },
          ]}
        />
      )}
    </DoubleTapContext>
  );
}

const styles = StyleSheet.create({
  blocker: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP_RADIUS,
    height: 2 * DOUBLE_TAP_RADIUS,
    margin: -DOUBLE_TAP_RADIUS,
  },
});
