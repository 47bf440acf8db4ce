import { MAX_BAR_FONT_SCALE } from '../../constants/typography';
import Pill from './Pill';

const PAGE_VARIANTS = { selected: 'primary', unselected: 'secondary' };
const HEADER_VARIANTS = { selected: 'accent', unselected: 'header' };

/** One of several mutually exclusive options. */
export default function ChoicePill({ isSelected, isOnHeader, ...pillProps }) {
  const variants = isOnHeader ? HEADER_VARIANTS : PAGE_VARIANTS;
  return (
    <Pill
      role="radio"
      aria-checked={isSelected}
      variant={isSelected ? variants.selected : variants.unselected}
      maxFontScale={isOnHeader ? MAX_BAR_FONT_SCALE : undefined}
      {...pillProps}
    />
  );
}
