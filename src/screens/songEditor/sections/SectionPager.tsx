import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { getCardColumnCount, getPagerLayout, PAGER_MARGIN_PT, PANEL_GAP_PT } from './pagerLayout';
import { SectionPanel } from './SectionPanel';
import { usePagerScroll } from './usePagerScroll';
import type { Section } from '../../../types/song';
import type { ViewportStore } from '../viewportStore';

/** The last cell holds the trailing margin, because `scrollToIndex` ignores trailing padding. */
const CONTENT_STYLE = { paddingLeft: PAGER_MARGIN_PT };

interface SectionPagerProps {
  sections: Section[];
  beatsPerBar: number;
  activeIndex: number;
  viewportStore: ViewportStore;
  onOpenCard: (cardId: string) => void;
}

export function SectionPager({
  sections,
  beatsPerBar,
  activeIndex,
  viewportStore,
  onOpenCard,
}: SectionPagerProps): ReactElement {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [height, setHeight] = useState<number>();
  const layout = useMemo(
    () => getPagerLayout(windowWidth, sections.length),
    [windowWidth, sections.length],
  );
  const { listRef, handleScroll, handleDragStart } = usePagerScroll(layout, activeIndex, (index) =>
    viewportStore.getState().showSection(sections[index].id),
  );

  const renderPanel = useCallback<ListRenderItem<Section>>(
    ({ item, index }) => {
      const paddingRight = index === sections.length - 1 ? PAGER_MARGIN_PT : PANEL_GAP_PT;
      return (
        <View style={{ width: layout.panelWidth + paddingRight, height, paddingRight }}>
          {/* The key keeps a recycled cell from inheriting a page, a scroll offset or a sheet. */}
          <SectionPanel
            key={item.id}
            section={item}
            beatsPerBar={beatsPerBar}
            columnCount={getCardColumnCount(layout.panelWidth, fontScale)}
            viewportStore={viewportStore}
            onOpenCard={onOpenCard}
          />
        </View>
      );
    },
    [sections.length, layout, height, beatsPerBar, fontScale, viewportStore, onOpenCard],
  );

  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <FlashList
        ref={listRef}
        testID="section-pager"
        horizontal
        data={sections}
        keyExtractor={(section) => section.id}
        renderItem={renderPanel}
        drawDistance={PAGER_MARGIN_PT}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={CONTENT_STYLE}
        showsHorizontalScrollIndicator={false}
        snapToInterval={layout.snapInterval}
        decelerationRate="fast"
        disableIntervalMomentum
        onScroll={handleScroll}
        onScrollBeginDrag={handleDragStart}
      />
    </View>
  );
}
