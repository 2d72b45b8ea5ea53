import { findCardLocation, getSectionIndex, listCardsBefore } from '../../music/song/songQueries';
import { countSectionBeats } from '../../music/timing';
import type { Song } from '../../types/song';

export interface SongCursor {
  sectionId: string;
  /** Null for the start of the section. */
  cardId: string | null;
}

export interface SongSelection {
  /** Null for the start of the song. */
  cursor: SongCursor | null;
  loopedSectionId: string | null;
}

export function countBeatsBeforeCursor(song: Song, cursor: SongCursor | null): number {
  if (!cursor) return 0;
  const { cards } = song.sections[getSectionIndex(song, cursor.sectionId)];
  const cardIndex = cursor.cardId === null ? 0 : cards.findIndex(({ id }) => id === cursor.cardId);
  return countSectionBeats({ cards: listCardsBefore(song, cursor.sectionId, cardIndex) });
}

/** The card on which the cursor is drawn. Null in a section without cards. */
export function findCursorCardId(song: Song, cursor: SongCursor | null): string | null {
  const section = song.sections.at(cursor ? getSectionIndex(song, cursor.sectionId) : 0);
  return cursor?.cardId ?? section?.cards.at(0)?.id ?? null;
}

/** Adjusts `selection` after an edit, so that it refers only to records of `song`. */
export function reconcileSelection(selection: SongSelection, song: Song): SongSelection {
  const { cursor, loopedSectionId } = selection;
  return {
    cursor: cursor && reconcileCursor(cursor, song),
    loopedSectionId: hasSection(song, loopedSectionId) ? loopedSectionId : null,
  };
}

function reconcileCursor(cursor: SongCursor, song: Song): SongCursor | null {
  const { sectionId, cardId } = cursor;
  const cardSection = cardId === null ? undefined : findCardLocation(song, cardId)?.section;
  if (cardSection) {
    return cardSection.id === sectionId ? cursor : { sectionId: cardSection.id, cardId };
  }
  if (!hasSection(song, sectionId)) {
    return null;
  }
  return cardId === null ? cursor : { sectionId, cardId: null };
}

function hasSection(song: Song, sectionId: string | null): boolean {
  return song.sections.some((section) => section.id === sectionId);
}
