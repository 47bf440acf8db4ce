import { Platform, StyleSheet } from 'react-native';
import { HEADER_OVERLAP, SPACING } from '../../constants/layout';
import HeaderSurface from './HeaderSurface';

// iOS scroll views bounce, which would reveal the page between the title bar and this panel.
const OVERSCROLL_HEIGHT = Platform.OS === 'ios' ? 500 : 0;

/** Continues the ScreenHeader at the top of a scroll view, and scrolls away under it. */
export default function HeaderPanel({ children }) {
  return <HeaderSurface style={styles.panel}>{children}</HeaderSurface>;
}

const styles = StyleSheet.create({
  panel: {
    marginTop: -OVERSCROLL_HEIGHT,
    paddingTop: OVERSCROLL_HEIGHT + HEADER_OVERLAP,
    paddingBottom: SPACING.lg,
  },
});
