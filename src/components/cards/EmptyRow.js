import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import AppText from '../base/AppText';

export default function EmptyRow({ message }) {
  return (
    <AppText color="textSecondary" style={styles.message}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({ message: { padding: SPACING.lg } });
