import { assertKnownVoicing, assertUniqueIds, collectIds } from '../../formats/recordIntegrity';
import {
  cardSchema,
  customVoicingSchema,
  parseRecord,
  sectionFieldsSchema,
  songFieldsSchema,
} from '../../formats/recordSchemas';
import { assertSongLimits } from '../../music/song/songLimits';
import { listSongCards } from '../../music/song/songQueries';
import type { Song } from '../../types/song';
import type { Voicing, VoicingsById } from '../../types/voicing';

interface SongChange {
  song: Song;
  /** Its records are known to be valid, and are not checked again. */
  previousSong?: Song;
  newVoicings: readonly Voicing[];
}

/**
 * Throws a RangeError or SongLimitError for a change that the database or the backup reader would
 * reject. Once on screen, such a change would fail every later save of the song.
 */
export function assertStorableSong(change: SongChange, voicingsById: VoicingsById): void {
  const { song, previousSong, newVoicings } = change;
  const previousSections = previousSong?.sections ?? [];

  assertSongLimits(song);
  assertUniqueIds(song.sections);
  assertStorableVoicings(newVoicings, voicingsById);
  parseRecord(songFieldsSchema, song);
  for (const section of listAddedItems(previousSections, song.sections)) {
    parseRecord(sectionFieldsSchema, section);
  }
  if (song.sections.every(({ cards }, index) => cards === previousSections[index]?.cards)) return;

  const cards = listSongCards(song);
  const previousCards = listSongCards({ sections: previousSections });
  const newVoicingIds = collectIds(newVoicings);
  assertUniqueIds(cards);
  for (const card of listAddedItems(previousCards, cards)) {
    parseRecord(cardSchema, card);
    assertKnownVoicing(card, (id) => voicingsById.has(id) || newVoicingIds.has(id));
  }
}

/** Throws a RangeError unless each of `newVoicings` is valid and has an unused ID. */
export function assertStorableVoicings(
  newVoicings: readonly Voicing[],
  voicingsById: VoicingsById,
): void {
  assertUniqueIds(newVoicings);
  for (const voicing of newVoicings) {
    parseRecord(customVoicingSchema, voicing);
    if (voicingsById.has(voicing.id)) {
      throw new RangeError(`A voicing with id "${voicing.id}" already exists`);
    }
  }
}

function listAddedItems<Item>(previousItems: readonly Item[], items: readonly Item[]): Item[] {
  const previousItemSet = new Set(previousItems);
  return items.filter((item) => !previousItemSet.has(item));
}
