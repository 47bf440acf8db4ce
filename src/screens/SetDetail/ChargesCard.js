import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import EmptyRow from '../../components/cards/EmptyRow';
import TitledCard from '../../components/cards/TitledCard';
import Pill from '../../components/controls/Pill';
import ChargeRow from './ChargeRow';

const MAX_ROW_COUNT = 3;

export default function ChargesCard({ setId, charges }) {
  const navigation = useNavigation();
  const showAllLabel = `Show all ${charges.length}`;
  return (
    <TitledCard icon="history" title="Charges" count={charges.length}>
      {charges.length === 0 && <EmptyRow message="No charges yet" />}
      {charges.slice(0, MAX_ROW_COUNT).map(charge => (
        <ChargeRow key={charge.id} charge={charge} />
      ))}
      <View style={styles.links}>
        <Pill
          label="Add past charge"
          variant="link"
          onPress={() => navigation.navigate('AddPastCharge', { setId })}
        />
        {charges.length > MAX_ROW_COUNT && (
          <Pill
            label={showAllLabel}
            accessibleName={`${showAllLabel} charges`}
            variant="link"
            onPress={() => navigation.navigate('ChargeHistory', { setId })}
          />
        )}
      </View>
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
