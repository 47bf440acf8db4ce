import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useColors } from '../../hooks/useTheme';

/**
 * Fills its parent with the theme gradient `name`. Horizontal gradients stack
 * without a visible edge.
 */
export default function Gradient({ name, isHorizontal }) {
  const gradientId = useId();
  const [startColor, endColor] = useColors()[name];
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]} aria-hidden>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient
            id={gradientId}
            x1="0"
            y1="0"
            x2="1"
            y2={isHorizontal ? '0' : '1'}
          >
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'none' } });
