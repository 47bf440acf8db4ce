import { useNavigation } from '@react-navigation/native';
import TitledCard from '../../components/cards/TitledCard';
import { listCellDifferences } from '../../domain/queries/charges';
import CellRow from './CellRow';

/**
 * A bar's full length is at least this share of the rated capacity, so small
 * differences look small.
 */
const MIN_SCALE_RATIO = 0.05;

export default function CellsCard({ batterySet, measuredCharge }) {
  const navigation = useNavigation();
  const cells = listCellDifferences(measuredCharge, batterySet.cellCount);
  const scaleMah = Math.max(
    batterySet.ratedMah * MIN_SCALE_RATIO,
    ...cells.map(cell => Math.abs(cell.differenceMah ?? 0)),
  );

  return (
    <TitledCard
      icon="battery-outline"
      title="Cells"
      caption={measuredCharge && 'Difference from average'}
    >
      {cells.map(cell => (
        <CellRow
          key={cell.cellIndex}
          cell={cell}
          scaleMah={scaleMah}
          onPress={() =>
            navigation.navigate('CellHistory', {
              setId: batterySet.id,
              cellIndex: cell.cellIndex,
            })
          }
        />
      ))}
    </TitledCard>
  );
}
