import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '../../constants/layout';
import { ANIMATION_DURATION_MS } from '../../constants/motion';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useOverlay } from '../../hooks/useOverlay';
import { createStyleHook } from '../../hooks/useTheme';
import IconTile from '../base/IconTile';
import MessageText from '../base/MessageText';
import Touchable from '../controls/Touchable';

/**
 * A centered overlay, shown with openOverlay. Unless `isBusy`, the backdrop and
 * the back button dismiss it.
 */
export default function Dialog({
  icon,
  title,
  message,
  isDestructive,
  isBusy,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { closeOverlay } = useOverlay();
  const handleDismiss = () => !isBusy && closeOverlay();
  useBackHandler(handleDismiss);
  useAnnouncement(`${title} ${message}`);

  return (
    <Animated.View
      entering={FadeIn.duration(ANIMATION_DURATION_MS)}
      onAccessibilityEscape={handleDismiss}
      style={[
        StyleSheet.absoluteFill,
        styles.backdrop,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <Touchable
        style={StyleSheet.absoluteFill}
        onPress={handleDismiss}
        accessible={false}
        focusable={false}
        aria-hidden
      />
      <View
        role="alertdialog"
        aria-label={title}
        accessibilityViewIsModal
        style={styles.dialog}
      >
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <IconTile name={icon} isLarge isDestructive={isDestructive} />
          <MessageText title={title} message={message} />
          {children}
        </ScrollView>
      </View>
    </Animated.View>
  );
}

const useStyles = createStyleHook(colors => ({
  backdrop: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 336,
    marginVertical: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.panel,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  content: { gap: SPACING.lg, padding: 20 },
}));
