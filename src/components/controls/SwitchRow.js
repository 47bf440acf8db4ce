import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { MIN_HEIGHTS, RADII, SPACING } from '../../constants/layout';
import { ANIMATION_DURATION_MS } from '../../constants/motion';
import { createStyleHook } from '../../hooks/useTheme';
import Touchable from './Touchable';

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

/** A switch whose whole row, `children` included, is one touch target. */
export default function SwitchRow({
  label,
  isOn,
  isOnHeader,
  onChange,
  style,
  children,
}) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: ANIMATION_DURATION_MS,
        }),
      },
    ],
  }));

  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={[styles.row, style]}
    >
      {children}
      <View
        style={[
          styles.track,
          isOn && (isOnHeader ? styles.activeHeaderTrack : styles.activeTrack),
        ]}
      >
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  row: {
    minHeight: MIN_HEIGHTS.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADII.round,
    backgroundColor: colors.switchTrack,
  },
  activeTrack: { backgroundColor: colors.primary },
  activeHeaderTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.round,
    backgroundColor: colors.switchThumb,
  },
}));
