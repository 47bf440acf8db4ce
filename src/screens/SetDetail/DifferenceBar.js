import { View } from 'react-native';
import { createStyleHook } from '../../hooks/useTheme';

/** A bar from the center of a track. `ratio` runs from -1, the left end, to 1, the right end. */
export default function DifferenceBar({ ratio }) {
  const styles = useStyles();
  const barPosition = {
    left: `${50 + Math.min(ratio, 0) * 50}%`,
    width: `${Math.abs(ratio) * 50}%`,
  };
  return (
    <View style={styles.frame}>
      <View style={styles.track} />
      <View style={styles.centerMark} />
      <View style={[styles.bar, barPosition]} />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  frame: { height: 18, justifyContent: 'center' },
  track: { height: 2, backgroundColor: colors.border },
  centerMark: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '50%',
    width: 1,
    backgroundColor: colors.inputBorder,
  },
  bar: {
    position: 'absolute',
    top: 4,
    bottom: 4,
    borderRadius: 3,
    backgroundColor: colors.chartLine,
  },
}));
