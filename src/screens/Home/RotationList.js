import { useImperativeHandle, useMemo, useRef } from 'react';
import Animated, {
  LinearTransition,
  useReducedMotion,
} from 'react-native-reanimated';
import { HEADER_OVERLAP } from '../../constants/layout';
import { ANIMATION_DURATION_MS } from '../../constants/motion';
import { useBottomOffsets, useIsCompact } from '../../hooks/useLayout';
import RecommendationPanel from './RecommendationPanel';
import RotationListItem from './RotationListItem';
import { buildListItems } from './sections';

const ROW_TRANSITION = LinearTransition.duration(ANIMATION_DURATION_MS);
const SCROLL_RETRY_DELAY_MS = 80;

/** `ref` exposes scrollToSection(section). */
export default function RotationList({ ref, rotation }) {
  const listRef = useRef(null);
  const isCompact = useIsCompact();
  const isMotionReduced = useReducedMotion();
  const { scrollPadding } = useBottomOffsets();
  const items = useMemo(
    () => buildListItems(rotation, isCompact),
    [rotation, isCompact],
  );

  function scrollToIndex(index) {
    listRef.current?.scrollToIndex({
      index,
      viewOffset: HEADER_OVERLAP,
      animated: !isMotionReduced,
    });
  }

  // An item that has not rendered has no measured offset; scrolling to an estimate renders it.
  function handleScrollToIndexFailed({ index, averageItemLength }) {
    listRef.current.scrollToOffset({
      offset: index * averageItemLength,
      animated: false,
    });
    setTimeout(() => scrollToIndex(index), SCROLL_RETRY_DELAY_MS);
  }

  useImperativeHandle(ref, () => ({
    scrollToSection: section =>
      scrollToIndex(items.findIndex(item => item.section === section)),
  }));

  return (
    <Animated.FlatList
      ref={listRef}
      data={items}
      renderItem={({ item }) => <RotationListItem item={item} />}
      ListHeaderComponent={<RecommendationPanel rotation={rotation} />}
      itemLayoutAnimation={ROW_TRANSITION}
      skipEnteringExitingAnimations
      onScrollToIndexFailed={handleScrollToIndexFailed}
      windowSize={5}
      contentContainerStyle={{ paddingBottom: scrollPadding }}
    />
  );
}
