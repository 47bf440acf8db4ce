import { useNavigation } from '@react-navigation/native';
import MenuRow from '../../components/cards/MenuRow';
import { formatDate } from '../../utils/formatDates';
import { formatMah } from '../../utils/formatNumbers';

export default function ChargeRow({ charge }) {
  const navigation = useNavigation();
  const { id, setId, chargedAt, note, stats } = charge;
  const readingsText = stats
    ? `Average ${formatMah(stats.averageMah)}`
    : 'No readings';
  return (
    <MenuRow
      icon={stats ? 'gauge' : 'lightning-bolt-outline'}
      title={formatDate(chargedAt)}
      subtitle={note ? `${readingsText} · ${note}` : readingsText}
      maxSubtitleLines={2}
      hasChevron
      onPress={() =>
        navigation.navigate('EditCharge', { setId, chargeEventId: id })
      }
    />
  );
}
