import { StyleSheet } from 'react-native';
import Pill from '../../components/controls/Pill';

/** The number of rows that a card shows before it needs this link. */
export const MAX_CARD_ROW_COUNT = 3;

export default function ShowAllLink({ count, pluralNoun, onPress }) {
  const label = `Show all ${count}`;
  return (
    <Pill
      label={label}
      accessibleName={`${label} ${pluralNoun}`}
      variant="link"
      onPress={onPress}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-end' } });
