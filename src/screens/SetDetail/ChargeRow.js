import { useNavigation } from '@react-navigation/native';
import MenuRow from '../../components/cards/MenuRow';
import { formatDate } from '../../utils/formatDates';

export default function ChargeRow({ charge }) {
  const navigation = useNavigation();
  const { id, setId, chargedAt, note, stats } = charge;
  const readingsText = stats
    ? `Average ${stats.averageMah} mAh`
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
