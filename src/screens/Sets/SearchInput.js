import { TextInput, View } from 'react-native';
import Icon from '../../components/base/Icon';
import { MIN_HEIGHTS, RADII, SPACING } from '../../constants/layout';
import { MAX_BAR_FONT_SCALE, TEXT_STYLES } from '../../constants/typography';
import { createStyleHook, useColors } from '../../hooks/useTheme';

export default function SearchInput({ value, onChange }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.frame}>
      <Icon name="magnify" color="accent" />
      <TextInput
        role="searchbox"
        aria-label="Search"
        placeholder="Label, brand or location"
        placeholderTextColor={colors.onHeaderMuted}
        selectionColor={colors.accent}
        value={value}
        onChangeText={onChange}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  frame: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    borderRadius: RADII.round,
    backgroundColor: colors.headerControl,
  },
  input: {
    ...TEXT_STYLES.input,
    flex: 1,
    minHeight: MIN_HEIGHTS.iconButton,
    padding: SPACING.sm,
    color: colors.onHeader,
  },
}));
