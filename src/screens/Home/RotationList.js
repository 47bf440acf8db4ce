import { useImperativeHandle, useMemo } from 'react';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../../constants/motion';
import { useBottomOffsets, useIsCompact } from '../../hooks/useLayout';
import RecommendationPanel from './RecommendationPanel';
import RotationListItem from './RotationListItem';
import { buildListItems } from './sections';
import { useIndexScroller } from './useIndexScroller';

const ROW_TRANSITION = LinearTransition.duration(ANIMATION_DURATION_MS);

/** Every displaced row runs its own transition, which makes an action slow in a longer list. */
const MAX_TRANSITION_ITEM_COUNT = 16;

function renderItem({ item }) {
  return <RotationListItem item={item} />;
}

/** `ref` exposes scrollToSection(section). */
export default function RotationList({ ref, rotation }) {
  const isCompact = useIsCompact();
  const { scrollPadding } = useBottomOffsets();
  const { scrollToIndex, listProps } = useIndexScroller();
  const items = useMemo(
    () => buildListItems(rotation, isCompact),
    [rotation, isCompact],
  );

  useImperativeHandle(ref, () => ({
    scrollToSection: section =>
      scrollToIndex(items.findIndex(item => item.section === section)),
  }));

  return (
    <Animated.FlatList
      data={items}
      renderItem={renderItem}
      strictMode
      ListHeaderComponent={<RecommendationPanel rotation={rotation} />}
      itemLayoutAnimation={
        items.length <= MAX_TRANSITION_ITEM_COUNT ? ROW_TRANSITION : undefined
      }
      skipEnteringExitingAnimations
      initialNumToRender={12}
      windowSize={5}
      contentContainerStyle={{ paddingBottom: scrollPadding }}
      {...listProps}
    />
  );
}
