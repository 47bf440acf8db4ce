import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import AppText from './AppText';

/** The centered heading and explanation of a dialog or an empty state. */
export default function MessageText({ title, message }) {
  return (
    <View style={styles.text}>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ text: { gap: SPACING.sm } });
