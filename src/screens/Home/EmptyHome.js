import { useNavigation } from '@react-navigation/native';
import { useBackupImport } from '../../components/backup/useBackupImport';
import Button from '../../components/controls/Button';
import Pill from '../../components/controls/Pill';
import MessagePage from '../../components/layout/MessagePage';

export default function EmptyHome({ hasRetiredSets }) {
  const navigation = useNavigation();
  const startImport = useBackupImport();
  const handleAdd = () => navigation.navigate('SetEditor');

  if (hasRetiredSets) {
    return (
      <MessagePage
        title="All your sets are retired"
        message="Add a new set, or turn on Show retired in Sets to restore one."
      >
        <Button label="Add a set" icon="plus" onPress={handleAdd} />
      </MessagePage>
    );
  }

  return (
    <MessagePage
      title="Keep your sets in rotation"
      message="Add each labeled set once. Rotacell shows which to use next, where the others are and what is waiting to charge."
    >
      <Button label="Add your first set" icon="plus" onPress={handleAdd} />
      <Pill label="Import a backup" variant="link" onPress={startImport} />
    </MessagePage>
  );
}
