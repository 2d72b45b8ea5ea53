import { useCallback, useEffect, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from 'react-native';
import { type AnimatedRef, useAnimatedRef, useReducedMotion } from 'react-native-reanimated';

import type { CardPage } from './useCardPage';
import type { ViewportStore } from '../viewportStore';

interface CardScrollOptions {
  sectionId: string;
  page: CardPage;
  columnCount: number;
  viewportStore: ViewportStore;
}

export interface CardScroll {
  scrollRef: AnimatedRef<ScrollView>;
  scrollViewProps: Pick<ScrollViewProps, 'onLayout' | 'onScroll'>;
  handleGridLayout: (event: LayoutChangeEvent) => void;
  /** `cardIndex` is relative to the page. Does nothing when the card is already visible. */
  scrollToCard: (cardIndex: number) => void;
}

/**
 * Keeps the viewport's target card visible in the scroll view that contains the card grid. It
 * scrolls without a render, so that following the playhead costs none.
 */
export function useCardScroll({
  sectionId,
  page,
  columnCount,
  viewportStore,
}: CardScrollOptions): CardScroll {
  const { cards, pageIndex } = page;
  const isMotionReduced = useReducedMotion();
  const scrollRef = useAnimatedRef<ScrollView>();
  const metricsRef = useRef({ scrollOffset: 0, visibleHeight: 0, gridTop: 0, gridHeight: 0 });

  const scrollToCard = useCallback(
    (cardIndex: number) => {
      const { scrollOffset, visibleHeight, gridTop, gridHeight } = metricsRef.current;
      const rowHeight = gridHeight / Math.ceil(cards.length / columnCount);
      const rowTop = gridTop + Math.floor(cardIndex / columnCount) * rowHeight;
      const isVisible =
        rowTop >= scrollOffset && rowTop + rowHeight <= scrollOffset + visibleHeight;
      if (!isVisible) scrollRef.current?.scrollTo({ y: rowTop, animated: !isMotionReduced });
    },
    [scrollRef, cards.length, columnCount, isMotionReduced],
  );

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollRef, pageIndex]);

  useEffect(() => {
    return viewportStore.subscribe(({ target, isFollowingPlayhead }) => {
      if (!isFollowingPlayhead || target?.sectionId !== sectionId) return;
      const cardIndex =
        target.cardId === null ? 0 : cards.findIndex(({ id }) => id === target.cardId);
      if (cardIndex >= 0 && cards.length > 0) scrollToCard(cardIndex);
    });
  }, [viewportStore, sectionId, cards, scrollToCard]);

  return {
    scrollRef,
    scrollToCard,
    scrollViewProps: {
      onLayout({ nativeEvent }) {
        metricsRef.current.visibleHeight = nativeEvent.layout.height;
      },
      onScroll({ nativeEvent }) {
        metricsRef.current.scrollOffset = nativeEvent.contentOffset.y;
      },
    },
    handleGridLayout({ nativeEvent }) {
      metricsRef.current.gridTop = nativeEvent.layout.y;
      metricsRef.current.gridHeight = nativeEvent.layout.height;
    },
  };
}
