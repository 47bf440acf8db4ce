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
const MIN_ROW_WIDTH = 300;
const TOAST_CLEARANCE = 68;

/** Returns the content width in units of the user's text size. */
function useEffectiveWidth() {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, MAX_CONTENT_WIDTH) / fontScale;
}

/** Whether a narrow window or large text calls for single-column layouts. */
export function useIsCompact() {
  return useEffectiveWidth() < MIN_REGULAR_WIDTH;
}

/** Whether even a badge or a small control no longer fits beside a row's text. */
export function useIsRowStacked() {
  return useEffectiveWidth() < MIN_ROW_WIDTH;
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

/**
 * Returns the contentContainerStyle of a scrolling page, clear of the header, tab
 * bar and toast.
 */
export function usePageStyle() {
  const { scrollPadding } = useBottomOffsets();
  return {
    ...CONTENT_COLUMN,
    paddingTop: HEADER_OVERLAP + SPACING.md,
    paddingBottom: scrollPadding,
  };
}
