import CardList from '../../components/cards/CardList';
import IconButton from '../../components/controls/IconButton';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import { useSetHistory } from '../../hooks/useSetHistory';
import ChargeRow from './ChargeRow';

export default function ChargeHistoryScreen({ route, navigation }) {
  const { setId } = route.params;
  const { batterySet, charges } = useSetHistory(setId);
  return (
    <Screen>
      <ScreenHeader
        title={batterySet.label}
        hasBackButton
        actions={
          <IconButton
            icon="plus"
            label="Add past charge"
            onPress={() => navigation.navigate('AddPastCharge', { setId })}
          />
        }
      />
      <CardList
        icon="history"
        title="Charges"
        items={charges}
        renderRow={charge => <ChargeRow charge={charge} />}
        emptyMessage="No charges yet"
      />
    </Screen>
  );
}
