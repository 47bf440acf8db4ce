import { G, Line, Text } from 'react-native-svg';
import { AXIS_FONT } from '../../constants/typography';
import { useColors } from '../../hooks/useTheme';
import { CHART_HEIGHT, PLOT_AREA } from './chartGeometry';

const BASELINE_OFFSET = 4;
const TICK_LENGTH = 5;

export default function ChartAxes({ geometry }) {
  const colors = useColors();
  const labelProps = { ...AXIS_FONT, fill: colors.textSecondary };
  return (
    <G>
      {geometry.valueTicks.map(({ mah, y }) => (
        <G key={mah}>
          <Line
            x1={PLOT_AREA.left}
            x2={geometry.width}
            y1={y}
            y2={y}
            stroke={colors.border}
          />
          <Text x={0} y={y + BASELINE_OFFSET} {...labelProps}>
            {String(mah)}
          </Text>
        </G>
      ))}
      {geometry.timeTicks.map(({ label, dateX, x }) => (
        <G key={dateX}>
          <Line
            x1={dateX}
            x2={dateX}
            y1={PLOT_AREA.bottom}
            y2={PLOT_AREA.bottom + TICK_LENGTH}
            stroke={colors.inputBorder}
          />
          <Text
            x={x}
            y={CHART_HEIGHT - 2 * BASELINE_OFFSET}
            textAnchor="middle"
            {...labelProps}
          >
            {label}
          </Text>
        </G>
      ))}
    </G>
  );
}
