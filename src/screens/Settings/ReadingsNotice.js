import { View } from 'react-native';
import AppText from '../../components/base/AppText';
import Icon from '../../components/base/Icon';
import Card from '../../components/cards/Card';
import { SPACING } from '../../constants/layout';
import { createStyleHook } from '../../hooks/useTheme';

export default function ReadingsNotice() {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Icon name="information-outline" color="accentText" />
      <View style={styles.text}>
        <AppText role="heading" variant="label">
          About readings
        </AppText>
        <AppText color="textSecondary">
          Readings are observations only, not a verdict on a battery’s safety or
          health. Follow the manufacturer’s guidance.
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(colors => ({
  card: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: 14,
    backgroundColor: colors.surfaceTint,
  },
  text: { flex: 1, gap: 2 },
}));
