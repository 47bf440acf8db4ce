import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useCallback } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  MAX_CONTENT_WIDTH,
  PAGE_MARGIN,
  RADII,
  SPACING,
} from '../../constants/layout';
import { ANIMATION_DURATION_MS } from '../../constants/motion';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useBottomOffsets } from '../../hooks/useLayout';
import { createStyleHook } from '../../hooks/useTheme';
import SheetBackdrop from './SheetBackdrop';

const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS };

// The library's default background and handle are screen reader elements with no function.
function SheetBackground({ style }) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

/** A bottom sheet, shown with openOverlay. `controller` comes from useSheetController. */
export default function Sheet({ controller, title, children }) {
  const { sheetRef, isClosing, closeSheet, handleClosed } = controller;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { barOffset } = useBottomOffsets();
  const marginHorizontal = Math.max(
    0,
    (useWindowDimensions().width - MAX_CONTENT_WIDTH) / 2,
  );
  useBackHandler(closeSheet);
  useAnnouncement(title);

  const renderBackdrop = useCallback(
    props => <SheetBackdrop {...props} onClose={closeSheet} />,
    [closeSheet],
  );

  return (
    <View
      role="dialog"
      aria-label={title}
      accessibilityViewIsModal
      onAccessibilityEscape={closeSheet}
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        animationConfigs={ANIMATION_CONFIG}
        backdropComponent={renderBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enablePanDownToClose
        enableBlurKeyboardOnGesture
        keyboardBlurBehavior="restore"
        onClose={handleClosed}
        topInset={insets.top}
        style={{ marginHorizontal }}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            collapsable={false}
            style={[
              styles.content,
              isClosing && styles.closing,
              { paddingBottom: barOffset },
            ]}
          >
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  background: {
    borderTopLeftRadius: RADII.panel,
    borderTopRightRadius: RADII.panel,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: SPACING.md,
    borderRadius: RADII.round,
    backgroundColor: colors.inputBorder,
    opacity: 0.5,
  },
  content: { gap: SPACING.sm, paddingHorizontal: PAGE_MARGIN },
  closing: { pointerEvents: 'none' },
}));
