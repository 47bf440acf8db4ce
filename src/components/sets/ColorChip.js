import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { LABEL_PALETTE } from '../../constants/colors';
import { CHIP_SIZES } from '../../constants/layout';
import { createStyleHook } from '../../hooks/useTheme';

const VIEW_BOX_SIZE = 40;
const MAX_DRAWN_CELLS = 4;
const CELL_WIDTH = 6.4;
const CELL_PITCH = 7.8;

/** One cell's outline with its terminal, then its cutout, relative to its top left corner. */
const CELL_PATH =
  'm1 2h.8v-2h2.8v2h.8q1 0 1 1v16q0 1-1 1h-4.4q-1 0-1-1v-16q0-1 1-1zm.5 1.6v3.4h3.4v-3.4z';

function buildCellsPath(cellCount) {
  const drawnCount = Math.min(cellCount, MAX_DRAWN_CELLS);
  const left = (VIEW_BOX_SIZE - CELL_WIDTH - (drawnCount - 1) * CELL_PITCH) / 2;
  return Array.from(
    { length: drawnCount },
    (_, index) => `M${left + index * CELL_PITCH} 10${CELL_PATH}`,
  ).join('');
}

/** A set's label color with up to four of its cells. */
export default function ColorChip({ color, cellCount, size = CHIP_SIZES.row }) {
  const styles = useStyles();
  const { background, foreground } = LABEL_PALETTE[color];
  return (
    <View
      aria-hidden
      style={[
        styles.chip,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: background,
        },
      ]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
      >
        <Path
          d={buildCellsPath(cellCount)}
          fill={foreground}
          fillRule="evenodd"
        />
      </Svg>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  chip: {
    borderWidth: 1,
    borderColor: colors.swatchBorder,
    pointerEvents: 'none',
  },
}));
