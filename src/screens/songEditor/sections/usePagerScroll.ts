import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { getVisibleIndexRange, PAGER_MARGIN, type PagerLayout } from './pagerLayout';
import type { Section } from '../../../types/song';
import { clampToRange, isIntegerInRange } from '../../../utils/numbers';

/** A scroll has ended when no scroll event arrives for this long. */
const SCROLL_END_DEBOUNCE_MS = 120;

interface PagerScroll {
  listRef: RefObject<FlashListRef<Section> | null>;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Scrolls the panel at `activeIndex` into view, and reports a swipe that moves it out of view. */
export function usePagerScroll(
  layout: PagerLayout,
  activeIndex: number,
  onSwipeToIndex: (index: number) => void,
): PagerScroll {
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<Section>>(null);
  const scrollOffsetRef = useRef(0);
  const scrollEndTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    if (!isIntegerInRange(activeIndex, getVisibleIndexRange(layout, scrollOffsetRef.current))) {
      void listRef.current?.scrollToIndex({
        index: activeIndex,
        viewOffset: -PAGER_MARGIN,
        animated: !isMotionReduced,
      });
    }
    return () => clearTimeout(scrollEndTimerRef.current);
  }, [activeIndex, layout, isMotionReduced]);

  function handleScrollEnd(): void {
    const visibleIndex = clampToRange(
      activeIndex,
      getVisibleIndexRange(layout, scrollOffsetRef.current),
    );
    if (visibleIndex !== activeIndex) onSwipeToIndex(visibleIndex);
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    scrollOffsetRef.current = nativeEvent.contentOffset.x;
    clearTimeout(scrollEndTimerRef.current);
    scrollEndTimerRef.current = setTimeout(handleScrollEnd, SCROLL_END_DEBOUNCE_MS);
  }

  return { listRef, handleScroll };
}
