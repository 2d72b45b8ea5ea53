import { memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { MissingBeatsNotice } from './MissingBeatsNotice';
import { MutedCardsNotice } from './MutedCardsNotice';
import { SectionHeader } from './SectionHeader';
import { SectionMenu } from './SectionMenu';
import type { Section } from '../../../types/song';
import { CardGrid } from '../cards/CardGrid';
import { CardPagination } from '../cards/CardPagination';
import { useCardPage } from '../cards/useCardPage';
import { useCardScroll } from '../cards/useCardScroll';
import { AddCardSheet } from '../cardSheet/AddCardSheet';
import { SectionSuggestions } from '../harmony/SectionSuggestions';
import { LyricsRow } from '../lyrics/LyricsRow';
import { BassRow } from '../rhythm/BassRow';
import { DrumRow } from '../rhythm/DrumRow';
import type { ViewportStore } from '../viewportStore';

/** `LyricsRow` fills the remaining height. */
const CONTENT_STYLE = { flexGrow: 1 };

interface SectionPanelProps {
  section: Section;
  beatsPerBar: number;
  columnCount: number;
  viewportStore: ViewportStore;
  onOpenCard: (cardId: string) => void;
}

export const SectionPanel = memo(function SectionPanel({
  section,
  beatsPerBar,
  columnCount,
  viewportStore,
  onOpenCard,
}: SectionPanelProps): ReactElement {
  const page = useCardPage(section, viewportStore);
  const { scrollRef, scrollViewProps, handleGridLayout, scrollToCard } = useCardScroll({
    sectionId: section.id,
    page,
    columnCount,
    viewportStore,
  });
  const [activeSheet, setActiveSheet] = useState<'addCard' | 'menu' | null>(null);
  const closeSheet = (): void => setActiveSheet(null);

  return (
    <View
      testID={`section-panel-${section.label}`}
      className="flex-1 overflow-hidden rounded-card border border-border bg-surface"
    >
      <SectionHeader
        section={section}
        beatsPerBar={beatsPerBar}
        onAddCard={() => setActiveSheet('addCard')}
        onOpenMenu={() => setActiveSheet('menu')}
      />
      {page.pageCount > 1 && <CardPagination page={page} />}
      <Animated.ScrollView
        ref={scrollRef}
        {...scrollViewProps}
        contentContainerStyle={CONTENT_STYLE}
        directionalLockEnabled
      >
        <View className="grow gap-3 px-3 pb-4 pt-0.5 tablet:gap-5 tablet:px-4">
          <MutedCardsNotice cards={section.cards} />
          {section.cards.length > 0 && (
            <View onLayout={handleGridLayout}>
              <CardGrid
                section={section}
                page={page}
                columnCount={columnCount}
                scrollRef={scrollRef}
                onOpenCard={onOpenCard}
              />
            </View>
          )}
          <MissingBeatsNotice section={section} beatsPerBar={beatsPerBar} />
          <SectionSuggestions section={section} />
          <DrumRow section={section} />
          <BassRow section={section} />
          <LyricsRow section={section} />
        </View>
      </Animated.ScrollView>
      {activeSheet === 'addCard' && (
        <AddCardSheet
          sectionId={section.id}
          onAdded={() => scrollToCard(page.cards.length - 1)}
          onClose={closeSheet}
        />
      )}
      {activeSheet === 'menu' && (
        <SectionMenu
          section={section}
          onSelectSection={viewportStore.getState().selectSection}
          onClose={closeSheet}
        />
      )}
    </View>
  );
});
