import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { useColors } from '../../hooks/useTheme';
import ChartAxes from './ChartAxes';
import { CHART_HEIGHT, findNearestIndex, PLOT_AREA } from './chartGeometry';

const MAX_DOT_COUNT = 30;
const DRAG_THRESHOLDS = [-8, 8];

/**
 * Draws a chart's geometry. A tap or a sideways drag selects a point; a vertical
 * drag scrolls the page.
 */
export default function ChartPlot({ geometry, selectedIndex, onSelect }) {
  const colors = useColors();
  const { width, positions, linePath, bandPath, ratedY } = geometry;
  const selected = positions[selectedIndex];
  const dots = positions.length <= MAX_DOT_COUNT ? positions : [];
  const dotProps = {
    fill: colors.chartLine,
    stroke: colors.surface,
    strokeWidth: 1.5,
  };
  // A band at a single time has no area, so a wide stroke draws it as a bar.
  const bandStrokeWidth = positions[0].x === positions.at(-1).x ? 16 : 0;

  const handleTouch = touch => onSelect(findNearestIndex(positions, touch));
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX(DRAG_THRESHOLDS)
      .failOffsetY(DRAG_THRESHOLDS)
      .onUpdate(handleTouch),
    Gesture.Tap().runOnJS(true).onStart(handleTouch),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <Svg width={width} height={CHART_HEIGHT}>
          <ChartAxes geometry={geometry} />
          <Path
            d={bandPath}
            fill={colors.chartBand}
            stroke={colors.chartBand}
            strokeWidth={bandStrokeWidth}
          />
          <Line
            x1={PLOT_AREA.left}
            x2={width}
            y1={ratedY}
            y2={ratedY}
            stroke={colors.textSecondary}
            strokeWidth={1.5}
            strokeDasharray="5 4"
          />
          <Line
            x1={selected.x}
            x2={selected.x}
            y1={PLOT_AREA.top}
            y2={PLOT_AREA.bottom}
            stroke={colors.inputBorder}
          />
          <Path
            d={linePath}
            fill="none"
            stroke={colors.chartLine}
            strokeWidth={2.25}
            strokeLinejoin="round"
          />
          {dots.map(({ x, y }, index) => (
            <Circle key={index} cx={x} cy={y} r={3.75} {...dotProps} />
          ))}
          <Circle cx={selected.x} cy={selected.y} r={6} {...dotProps} />
        </Svg>
      </View>
    </GestureDetector>
  );
}
