import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  CONTENT_COLUMN,
  HEADER_OVERLAP,
  MAX_CONTENT_WIDTH,
  SPACING,
  TAB_BAR_HEIGHT,
} from '../constants/layout';

const MIN_REGULAR_WIDTH = 340;
const TOAST_CLEARANCE = 68;

/** Whether a narrow window or large text calls for single-column layouts. */
export function useIsCompact(minWidth = MIN_REGULAR_WIDTH) {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, MAX_CONTENT_WIDTH) / fontScale < minWidth;
}

/** Returns distances from the window's bottom edge. */
export function useBottomOffsets() {
  const barOffset = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  const toastOffset = barOffset + TAB_BAR_HEIGHT + SPACING.sm;
  return {
    barOffset,
    toastOffset,
    scrollPadding: toastOffset + TOAST_CLEARANCE,
  };
}

/** Returns the contentContainerStyle of a scrolling page, clear of the header, tab bar and toast. */
export function usePageStyle() {
  const { scrollPadding } = useBottomOffsets();
  return {
    ...CONTENT_COLUMN,
    paddingTop: HEADER_OVERLAP + SPACING.md,
    paddingBottom: scrollPadding,
  };
}
