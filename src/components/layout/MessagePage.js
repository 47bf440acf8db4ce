import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import {
  useBottomOffsets,
  useIsCompact,
  usePageStyle,
} from '../../hooks/useLayout';
import IconTile from '../base/IconTile';
import MessageText from '../base/MessageText';
import RotationIllustration from '../base/RotationIllustration';

/**
 * An empty or error state. It shows the illustration unless given an `icon`, and
 * `children` are its actions. `isTopAligned` keeps it clear of an open keyboard.
 */
export default function MessagePage({
  icon,
  title,
  message,
  isTopAligned,
  children,
}) {
  const pageStyle = usePageStyle();
  const { toastOffset } = useBottomOffsets();
  const illustrationSize = useIsCompact() ? 112 : 192;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        pageStyle,
        styles.page,
        !isTopAligned && styles.centered,
        { paddingBottom: toastOffset },
      ]}
    >
      <View style={styles.content}>
        {icon ? (
          <IconTile name={icon} isLarge />
        ) : (
          <RotationIllustration size={illustrationSize} />
        )}
        <MessageText title={title} message={message} />
        <View style={styles.actions}>{children}</View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center' },
  centered: { flexGrow: 1, justifyContent: 'center' },
  content: {
    width: '100%',
    maxWidth: 320,
    gap: SPACING.xl,
    paddingVertical: SPACING.md,
  },
  actions: { gap: SPACING.sm },
});
