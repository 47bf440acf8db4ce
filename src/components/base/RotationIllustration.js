import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { DARK_COLORS, LABEL_PALETTE } from '../../constants/colors';
import { useColors } from '../../hooks/useTheme';

const CELL_COLORS = ['red', 'yellow', 'green', 'blue'];
const ARROW_PATH = 'M20 86A81 81 0 0 1 168 56M169 40V57H152';

/** With `isLogo` it omits the disc and suits a dark background, like the app icon. */
export default function RotationIllustration({ size, isLogo }) {
  const themeColors = useColors();
  const colors = isLogo ? DARK_COLORS : themeColors;
  return (
    <View style={styles.frame} aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        {!isLogo && (
          <Circle cx="100" cy="100" r="100" fill={colors.surfaceTint} />
        )}
        <G
          fill="none"
          stroke={colors.accent}
          strokeWidth={isLogo ? 8 : 4.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={ARROW_PATH} />
          <Path d={ARROW_PATH} transform="rotate(180 100 100)" />
        </G>
        {CELL_COLORS.map((color, index) => (
          <G key={color} transform={`translate(${51 + index * 26} 60)`}>
            <Rect x="5.5" width="9" height="8" rx="2" fill={colors.accent} />
            <Rect y="5" width="20" height="75" rx="5" fill={colors.text} />
            <Rect
              y="27"
              width="20"
              height="23"
              fill={LABEL_PALETTE[color].background}
            />
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignSelf: 'center' } });
