import { type ReactElement, useCallback } from 'react';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';

import { ChordCardCell } from './ChordCardCell';
import type { CardPage } from './useCardPage';
import type { CardScroll } from './useCardScroll';
import { useSongEdit } from '../../../hooks/useSongEdit';
import { useSettings } from '../../../hooks/useStores';
import { moveCard } from '../../../music/song/cardEdits';
import type { ChordCard, Section } from '../../../types/song';
import { DRAG_PROPS } from '../reordering';

const CARD_GAP_PT = 8;

interface CardGridProps {
  section: Section;
  page: CardPage;
  columnCount: number;
  scrollRef: CardScroll['scrollRef'];
  onOpenCard: (cardId: string) => void;
}

export function CardGrid({
  section,
  page,
  columnCount,
  scrollRef,
  onOpenCard,
}: CardGridProps): ReactElement {
  const { cards, startIndex } = page;
  const lastCardId = section.cards.at(-1)?.id;
  const editSong = useSongEdit();
  const isHapticsEnabled = useSettings((state) => state.isHapticsEnabled);

  const renderCard = useCallback<SortableGridRenderItem<ChordCard>>(
    ({ item, index }) => (
      <ChordCardCell
        card={item}
        sectionId={section.id}
        cardIndex={startIndex + index}
        isLast={item.id === lastCardId}
        onOpen={onOpenCard}
      />
    ),
    [section.id, startIndex, lastCardId, onOpenCard],
  );

  return (
    <Sortable.Grid
      key={startIndex}
      {...DRAG_PROPS}
      data={cards}
      renderItem={renderCard}
      columns={columnCount}
      rowGap={CARD_GAP_PT}
      columnGap={CARD_GAP_PT}
      scrollableRef={scrollRef}
      hapticsEnabled={isHapticsEnabled}
      onDragEnd={({ key, toIndex }) =>
        editSong((song) => moveCard(song, key, startIndex + toIndex))
      }
    />
  );
}
