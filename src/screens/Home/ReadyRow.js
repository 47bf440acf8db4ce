import { View } from 'react-native';
import Touchable from '../../components/controls/Touchable';
import SetSummary from '../../components/sets/SetSummary';
import UseSheet from '../../components/sets/UseSheet';
import { ROW_LAYOUT, SPACING } from '../../constants/layout';
import { useOverlay } from '../../hooks/useOverlay';
import { createStyleHook } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import { formatAge, formatAgePhrase } from '../../utils/formatDuration';
import { formatSetSize } from '../../utils/formatNumbers';
import RowEntrance from './RowEntrance';

export default function ReadyRow({ sets, columnCount }) {
  const styles = useStyles();
  const today = useToday();
  const { openOverlay } = useOverlay();

  return (
    <View style={styles.row}>
      {sets.map((batterySet, columnIndex) => (
        <Touchable
          key={batterySet.id}
          label={`${batterySet.label}, ${formatSetSize(batterySet)}, ready ${formatAgePhrase(batterySet.stateChangedAt, today)}`}
          onPress={() =>
            openOverlay(<UseSheet batterySet={batterySet} hasDetailsLink />)
          }
          style={[
            styles.column,
            { width: `${100 / columnCount}%` },
            columnIndex < columnCount - 1 && styles.leadingColumn,
          ]}
        >
          <RowEntrance>
            <SetSummary
              batterySet={batterySet}
              subtitle={`${formatSetSize(batterySet)} · ${formatAge(batterySet.stateChangedAt, today)}`}
              style={styles.summary}
            />
          </RowEntrance>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  row: { flexDirection: 'row' },
  column: { justifyContent: 'center' },
  leadingColumn: { borderRightWidth: 1, borderColor: colors.border },
  summary: { ...ROW_LAYOUT, paddingRight: SPACING.xs },
}));
