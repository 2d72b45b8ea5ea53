import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { getVisibleIndexRange, PAGER_MARGIN_PT, type PagerLayout } from './pagerLayout';
import type { Section } from '../../../types/song';
import { clampToRange, isIntegerInRange } from '../../../utils/numbers';

/** A scroll has ended when no scroll event arrives for this long. */
const SCROLL_END_DEBOUNCE_MS = 120;

interface PagerScroll {
  listRef: RefObject<FlashListRef<Section> | null>;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  handleDragStart: () => void;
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

  const snapIntervalRef = useRef(layout.snapInterval);
  // Mounting a panel can delay scroll events, which must not count as the end of a swipe.
  const isScrollingToActiveRef = useRef(false);

  useEffect(() => {
    const isVisible = isIntegerInRange(
      activeIndex,
      getVisibleIndexRange(layout, scrollOffsetRef.current),
    );
    const hasResized = layout.snapInterval !== snapIntervalRef.current;
    snapIntervalRef.current = layout.snapInterval;
    if (!isVisible || hasResized || isScrollingToActiveRef.current) {
      isScrollingToActiveRef.current = !isVisible;
      void listRef.current?.scrollToIndex({
        index: activeIndex,
        viewOffset: -PAGER_MARGIN_PT,
        animated: !isMotionReduced,
      });
    }
    return () => clearTimeout(scrollEndTimerRef.current);
  }, [activeIndex, layout, isMotionReduced]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    scrollOffsetRef.current = nativeEvent.contentOffset.x;
    clearTimeout(scrollEndTimerRef.current);
    const visibleIndex = clampToRange(
      activeIndex,
      getVisibleIndexRange(layout, scrollOffsetRef.current),
    );
    if (visibleIndex === activeIndex) {
      isScrollingToActiveRef.current = false;
    } else if (!isScrollingToActiveRef.current) {
      scrollEndTimerRef.current = setTimeout(
        () => onSwipeToIndex(visibleIndex),
        SCROLL_END_DEBOUNCE_MS,
      );
    }
  }

  function handleDragStart(): void {
    isScrollingToActiveRef.current = false;
  }

  return { listRef, handleScroll, handleDragStart };
}
