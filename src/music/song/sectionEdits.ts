import { assertSongLimits, parseOptionalText, parseRequiredText } from './songLimits';
import { getSectionIndex } from './songQueries';
import {
  applyCardChanges,
  copySection,
  createCard,
  createSection,
  getUniqueLabel,
} from './songRecords';
import { isDrumPresetId } from '../../seed/factoryPresets';
import { CARD_BEATS_RANGE, MAX_LYRICS_LENGTH, MAX_SECTION_LABEL_LENGTH } from '../../types/limits';
import type { ChordCard, Section, SectionKind, Song } from '../../types/song';
import { filterItems, mapItems, mergeChanges, moveItem } from '../../utils/immutable';
import { countMissingBeats } from '../timing';

type SectionChanges = Partial<
  Pick<Section, 'drumPresetId' | 'bassEnabled' | 'bassPattern' | 'lyrics'>
>;

/** The new section is the last of the result. */
export function addSection(song: Song, kind: SectionKind, cards: ChordCard[] = []): Song {
  const section = { ...createSection(kind, song.sections), cards };
  return insertSection(song, song.sections.length, section);
}

/** `toIndex` is the index of the copy, which by default follows the original. */
export function duplicateSection(
  song: Song,
  sectionId: string,
  toIndex = getSectionIndex(song, sectionId) + 1,
): Song {
  const section = song.sections[getSectionIndex(song, sectionId)];
  const label = getUniqueLabel(section.label, song.sections);
  return insertSection(song, toIndex, { ...copySection(section), label });
}

/** Idempotent: an unknown `sectionId` changes nothing. */
export function removeSection(song: Song, sectionId: string): Song {
  return mergeChanges(song, { sections: filterItems(song.sections, ({ id }) => id !== sectionId) });
}

/** Reverses `removeSection`, also after later edits. Idempotent. */
export function restoreSection(song: Song, section: Section, sectionIndex: number): Song {
  const isPresent = song.sections.some(({ id }) => id === section.id);
  return isPresent ? song : insertSection(song, sectionIndex, section);
}

export function moveSection(song: Song, sectionId: string, toIndex: number): Song {
  const fromIndex = getSectionIndex(song, sectionId);
  return mergeChanges(song, { sections: moveItem(song.sections, fromIndex, toIndex) });
}

export function renameSection(song: Song, sectionId: string, label: string): Song {
  return editSection(song, sectionId, () => ({
    label: parseRequiredText('label', label, MAX_SECTION_LABEL_LENGTH),
  }));
}

/** Lyrics are stored trimmed. */
export function updateSection(song: Song, sectionId: string, changes: SectionChanges): Song {
  if (typeof changes.drumPresetId === 'string' && !isDrumPresetId(changes.drumPresetId)) {
    throw new RangeError(`Unknown drumPresetId "${changes.drumPresetId}"`);
  }
  const lyrics = changes.lyrics && parseOptionalText('lyrics', changes.lyrics, MAX_LYRICS_LENGTH);
  return editSection(song, sectionId, () => ({ ...changes, lyrics }));
}

/** Extends the last card to the bar line, or repeats it where it would become too long. */
export function fillLastBar(song: Song, sectionId: string): Song {
  return editSection(song, sectionId, (section) => {
    const missingBeats = countMissingBeats(section, song);
    if (missingBeats === 0) return {};
    const lastCard = section.cards[section.cards.length - 1];
    const beats = lastCard.beats + missingBeats;
    if (beats > CARD_BEATS_RANGE.max) {
      return { cards: [...section.cards, createCard({ ...lastCard, beats: missingBeats })] };
    }
    return { cards: [...section.cards.slice(0, -1), { ...lastCard, beats }] };
  });
}

export function applyFeelToSection(
  song: Song,
  sectionId: string,
  { feelMode, strumFeelId }: Pick<ChordCard, 'feelMode' | 'strumFeelId'>,
): Song {
  return editSection(song, sectionId, ({ cards }) => ({
    cards: mapItems(cards, (card) => applyCardChanges(card, { feelMode, strumFeelId })),
  }));
}

/**
 * The basis of section and card edits. The other sections keep their identity, and so does `song`
 * when no field changes. Throws a SongLimitError when the result has too many cards.
 */
export function editSection(
  song: Song,
  sectionId: string,
  getChanges: (section: Section) => Partial<Section>,
): Song {
  const targetSection = song.sections[getSectionIndex(song, sectionId)];
  const sections = mapItems(song.sections, (section) =>
    section === targetSection ? mergeChanges(section, getChanges(section)) : section,
  );
  assertSongLimits({ sections });
  return mergeChanges(song, { sections });
}

function insertSection(song: Song, sectionIndex: number, section: Section): Song {
  const sections = [...song.sections];
  sections.splice(sectionIndex, 0, section);
  assertSongLimits({ sections });
  return { ...song, sections };
}
