import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';
import AppText from '../base/AppText';
import Gradient from '../base/Gradient';
import Icon from '../base/Icon';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surfaceTint', foreground: 'text' },
  danger: { background: 'danger', foreground: 'onDanger' },
  link: { background: 'transparent', foreground: 'accentText' },
  dangerLink: { background: 'transparent', foreground: 'danger' },
  plain: { background: 'transparent', foreground: 'text' },
  muted: { background: 'transparent', foreground: 'textSecondary' },
  // For dark surfaces.
  accent: {
    background: 'accent',
    foreground: 'onAccent',
    gradient: 'accentGradient',
  },
  header: { background: 'headerControl', foreground: 'onHeader' },
  headerIcon: {
    background: 'headerControl',
    foreground: 'accent',
    border: 'accentBorder',
  },
  headerMuted: { background: 'transparent', foreground: 'onHeaderMuted' },
};

/** The visible part of a button, pill or tab: a background with an icon, a label or both. */
export default function ControlSurface({
  variant,
  icon,
  iconSize,
  label,
  textVariant = 'label',
  maxFontScale,
  style,
}) {
  const colors = useColors();
  const { background, foreground, gradient, border } = VARIANTS[variant];
  return (
    <View
      style={[
        styles.surface,
        { backgroundColor: colors[background] },
        border && [styles.bordered, { borderColor: colors[border] }],
        style,
      ]}
    >
      {gradient && <Gradient name={gradient} />}
      {icon && <Icon name={icon} size={iconSize} color={foreground} />}
      {label && (
        <AppText
          variant={textVariant}
          color={foreground}
          maxFontSizeMultiplier={maxFontScale}
          isCentered
          style={styles.label}
        >
          {label}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADII.round,
    overflow: 'hidden',
  },
  bordered: { borderWidth: 1 },
  label: { flexShrink: 1 },
});
