import { StyleSheet, View } from 'react-native';
import AppText from '../base/AppText';

/** A title above an optional subtitle. Only `maxSubtitleLines` truncates text. */
export default function RowText({
  title,
  titleVariant = 'heading',
  titleColor,
  titleRole,
  subtitle,
  maxSubtitleLines,
  isOnHeader,
}) {
  return (
    <View style={styles.column}>
      <AppText
        role={titleRole}
        variant={titleVariant}
        color={isOnHeader ? 'onHeader' : titleColor}
      >
        {title}
      </AppText>
      {subtitle && (
        <AppText
          variant="caption"
          numberOfLines={maxSubtitleLines}
          color={isOnHeader ? 'onHeaderMuted' : 'textSecondary'}
        >
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
