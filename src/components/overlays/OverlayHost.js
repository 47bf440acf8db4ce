import { Fragment, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { OverlayContext } from '../../hooks/useOverlay';

/** Draws one sheet or dialog above `children`, and meanwhile hides them from screen readers. */
export default function OverlayHost({ children }) {
  const [overlay, setOverlay] = useState(null);

  const controls = useMemo(
    () => ({
      openOverlay(element) {
        Keyboard.dismiss();
        // A new key keeps an overlay from inheriting the state of the one it replaces.
        setOverlay(previous => ({ element, key: (previous?.key ?? 0) + 1 }));
      },
      closeOverlay: () => setOverlay(null),
    }),
    [],
  );

  return (
    <OverlayContext value={controls}>
      {/* collapsable={false} keeps the native screens mounted when aria-hidden changes. */}
      <View
        style={styles.content}
        aria-hidden={overlay !== null}
        collapsable={false}
      >
        {children}
      </View>
      {overlay && <Fragment key={overlay.key}>{overlay.element}</Fragment>}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
