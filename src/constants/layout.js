export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const RADII = { input: 12, button: 16, card: 20, panel: 28, round: 999 };

export const MIN_HEIGHTS = {
  pill: 36,
  iconButton: 44,
  touchTarget: 48,
  control: 52,
  row: 60,
};

export const CHIP_SIZES = { row: 40, card: 52, header: 64 };

export const PAGE_MARGIN = SPACING.lg;
export const MAX_CONTENT_WIDTH = 600;
export const TAB_BAR_HEIGHT = 60;

/** How far a page extends under the header, so that content shows behind its rounded corners. */
export const HEADER_OVERLAP = RADII.panel;

/** Centers content within the page margins and limits its width on tablets. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: PAGE_MARGIN,
};

export const ROW_LAYOUT = {
  minHeight: MIN_HEIGHTS.row,
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACING.md,
  paddingHorizontal: SPACING.md,
  paddingVertical: SPACING.sm,
};
