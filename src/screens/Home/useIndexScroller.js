import { useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { HEADER_OVERLAP } from '../../constants/layout';

const RETRY_DELAY_MS = 80;
const SETTLE_TIMEOUT_MS = 600;

/**
 * Scrolls a FlatList of variable-height items to an index. The list can scroll only as far
 * as it has rendered, so the scroll is repeated while its content grows.
 */
export function useIndexScroller() {
  const isMotionReduced = useReducedMotion();
  const listRef = useRef(null);
  const targetIndexRef = useRef(null);
  const timeoutIdRef = useRef(null);

  function restartTimer(callback, delayMs) {
    clearTimeout(timeoutIdRef.current);
    timeoutIdRef.current = setTimeout(callback, delayMs);
  }

  function clearTarget() {
    targetIndexRef.current = null;
  }

  function scrollToTarget() {
    const index = targetIndexRef.current;
    // The list can shrink or unmount between attempts.
    if (index !== null && index < listRef.current?.props.data.length) {
      restartTimer(clearTarget, SETTLE_TIMEOUT_MS);
      listRef.current.scrollToIndex({
        index,
        viewOffset: HEADER_OVERLAP,
        animated: !isMotionReduced,
      });
    }
  }

  function handleScrollToIndexFailed({ index, averageItemLength }) {
    listRef.current.scrollToOffset({
      offset: index * averageItemLength,
      animated: false,
    });
    restartTimer(scrollToTarget, RETRY_DELAY_MS);
  }

  function scrollToIndex(index) {
    targetIndexRef.current = index;
    scrollToTarget();
  }

  const listProps = {
    ref: listRef,
    onContentSizeChange: scrollToTarget,
    onScrollBeginDrag: clearTarget,
    onScrollToIndexFailed: handleScrollToIndexFailed,
  };
  return { scrollToIndex, listProps };
}
