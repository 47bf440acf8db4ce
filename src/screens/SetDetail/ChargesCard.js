import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import EmptyRow from '../../components/cards/EmptyRow';
import TitledCard from '../../components/cards/TitledCard';
import Pill from '../../components/controls/Pill';
import ChargeRow from './ChargeRow';
import ShowAllLink, { MAX_CARD_ROW_COUNT } from './ShowAllLink';

export default function ChargesCard({ setId, charges }) {
  const navigation = useNavigation();
  return (
    <TitledCard icon="history" title="Charges" count={charges.length}>
      {charges.length === 0 && <EmptyRow message="No charges yet" />}
      {charges.slice(0, MAX_CARD_ROW_COUNT).map(charge => (
        <ChargeRow key={charge.id} charge={charge} />
      ))}
      <View style={styles.links}>
        <Pill
          label="Add past charge"
          variant="link"
          onPress={() => navigation.navigate('AddPastCharge', { setId })}
        />
        {charges.length > MAX_CARD_ROW_COUNT && (
          <ShowAllLink
            count={charges.length}
            pluralNoun="charges"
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
