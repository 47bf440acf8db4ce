import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionRegionContext } from '../../hooks/useActionRegion';
import { showActionErrorToast } from '../../utils/toast';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Encloses one-tap actions. A failed action shows a toast. A successful one can move
 * another row or Undo under the finger, so the region ignores the second tap of a double tap.
 */
export default function ActionRegion({ children }) {
  const [isLocked, setIsLocked] = useState(false);

  const trackAction = useCallback(async actionPromise => {
    try {
      await actionPromise;
      setIsLocked(true);
      setTimeout(() => setIsLocked(false), DOUBLE_TAP_INTERVAL_MS);
    } catch (error) {
      showActionErrorToast(error);
    }
  }, []);

  return (
    <ActionRegionContext value={trackAction}>
      <View
        collapsable={false}
        style={[styles.region, isLocked && styles.locked]}
      >
        {children}
      </View>
    </ActionRegionContext>
  );
}

const styles = StyleSheet.create({
  region: { flex: 1 },
  locked: { pointerEvents: 'none' },
});
