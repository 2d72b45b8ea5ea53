import { useEffect, useMemo, useState } from 'react';

import type { SongCursor } from '../../../store/data/songSelection';
import type { ChordCard, Section } from '../../../types/song';
import type { ViewportStore } from '../viewportStore';

/** The sortable grid mounts every item, so a long section is split into pages. */
const CARDS_PER_PAGE = 48;

export interface CardPage {
  cards: ChordCard[];
  /** The index in the section of the page's first card. */
  startIndex: number;
  pageIndex: number;
  pageCount: number;
  setPageIndex: (pageIndex: number) => void;
}

function getPageIndex(cardIndex: number): number {
  return Math.floor(cardIndex / CARDS_PER_PAGE);
}

function findTargetPageIndex(section: Section, target: SongCursor | null): number | null {
  if (target?.sectionId !== section.id) return null;
  const cardIndex = section.cards.findIndex(({ id }) => id === target.cardId);
  return getPageIndex(Math.max(cardIndex, 0));
}

/** `pageIndex` follows the viewport's target and a newly added card. */
export function useCardPage(section: Section, viewportStore: ViewportStore): CardPage {
  const [requestedPageIndex, setPageIndex] = useState(
    () => findTargetPageIndex(section, viewportStore.getState().target) ?? 0,
  );
  const [previousCards, setPreviousCards] = useState(section.cards);
  if (section.cards !== previousCards) {
    setPreviousCards(section.cards);
    if (section.cards.length > previousCards.length) {
      const addedIndex = section.cards.findIndex(
        ({ id }, index) => id !== previousCards.at(index)?.id,
      );
      setPageIndex(getPageIndex(addedIndex));
    }
  }

  useEffect(
    () =>
      viewportStore.subscribe(({ target }, previous) => {
        if (target === previous.target) return;
        const targetPageIndex = findTargetPageIndex(section, target);
        if (targetPageIndex !== null) setPageIndex(targetPageIndex);
      }),
    [viewportStore, section],
  );

  const pageCount = Math.max(Math.ceil(section.cards.length / CARDS_PER_PAGE), 1);
  const pageIndex = Math.min(requestedPageIndex, pageCount - 1);
  const startIndex = pageIndex * CARDS_PER_PAGE;
  const cards = useMemo(
    () => section.cards.slice(startIndex, startIndex + CARDS_PER_PAGE),
    [section.cards, startIndex],
  );
  return { cards, startIndex, pageIndex, pageCount, setPageIndex };
}
