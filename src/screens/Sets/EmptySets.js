import { useNavigation } from '@react-navigation/native';
import Button from '../../components/controls/Button';
import MessagePage from '../../components/layout/MessagePage';

export default function EmptySets({ hasSets, onShowAll }) {
  const navigation = useNavigation();

  if (hasSets) {
    return (
      <MessagePage
        icon="magnify"
        title="No matching sets"
        message="Search looks at labels, brands and locations, within the filters above."
        isTopAligned
      >
        <Button label="Show all sets" variant="secondary" onPress={onShowAll} />
      </MessagePage>
    );
  }

  return (
    <MessagePage
      title="No sets yet"
      message="A set is a group of cells that you label, use and charge together."
    >
      <Button
        label="Add a set"
        icon="plus"
        onPress={() => navigation.navigate('SetEditor')}
      />
    </MessagePage>
  );
}
