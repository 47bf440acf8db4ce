import { StyleSheet } from 'react-native';
// This ScrollView cooperates with the bottom sheet's pan gesture.
import { ScrollView } from 'react-native-gesture-handler';
import { PAGE_MARGIN, SPACING } from '../../constants/layout';

/** A row of ChoicePills that scrolls sideways across the page margins. */
export default function PillScroller({ label, children, ...scrollViewProps }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
      {...scrollViewProps}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -PAGE_MARGIN },
  content: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: PAGE_MARGIN },
});
