import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';

export default function Badge({
  label,
  icon,
  color = 'accentText',
  backgroundColor = 'surfaceTint',
}) {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[backgroundColor] }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="captionStrong" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.round,
  },
});
