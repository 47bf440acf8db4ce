import { View } from 'react-native';
import { RADII, SPACING } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStyleHook } from '../../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';

/** Displays and announces `message`. Renders nothing without one. */
export default function ErrorMessage({ message, isBanner }) {
  const styles = useStyles();
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View style={[styles.row, isBanner && styles.banner]}>
      <Icon name="alert-circle-outline" size={16} color="danger" />
      <AppText
        role="alert"
        variant={isBanner ? 'label' : 'caption'}
        color="danger"
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  banner: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.input,
    backgroundColor: colors.dangerTint,
  },
  message: { flex: 1 },
}));
