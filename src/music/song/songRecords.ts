import { assertIntegerInRange, parseRequiredText } from './songLimits';
import { DEFAULT_STRUM_FEEL_ID, isStrumFeelId } from '../../seed/factoryPresets';
import {
  CARD_BEATS_RANGE,
  MAX_SECTION_LABEL_LENGTH,
  MAX_SONG_NAME_LENGTH,
  VELOCITY_RANGE,
} from '../../types/limits';
import type { ChordCard, Meter, Section, SectionKind, Song } from '../../types/song';
import { appendCopySuffix, appendSuffix } from '../../utils/appendSuffix';
import { createId } from '../../utils/createId';
import { mergeChanges } from '../../utils/immutable';

/** The settings that a new card inherits from the card before it. */
export type CardSettings = Pick<ChordCard, 'feelMode' | 'strumFeelId' | 'velocity'>;
export type CardFields = Pick<ChordCard, 'voicingId' | 'beats'> & Partial<CardSettings>;
export type CardChanges = Partial<CardFields>;

export const DEFAULT_TEMPO = 120;
export const DEFAULT_METER: Meter = { timeSigNum: 4, timeSigDen: 4 };
export const DEFAULT_CARD_SETTINGS: CardSettings = {
  feelMode: 'Strum',
  strumFeelId: DEFAULT_STRUM_FEEL_ID,
  velocity: 90,
};

const NUMBER_SUFFIX_PATTERN = / \d+$/;

export function createSong(name: string, now: Date): Song {
  return {
    id: createId(),
    name: parseRequiredText('name', name, MAX_SONG_NAME_LENGTH),
    tempo: DEFAULT_TEMPO,
    ...DEFAULT_METER,
    instrument: 'piano',
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    sections: [createSection('A', [])],
  };
}

export function createSection(kind: SectionKind, existingSections: readonly Section[]): Section {
  return {
    id: createId(),
    kind,
    label: getUniqueLabel(kind, existingSections),
    lyrics: '',
    drumPresetId: null,
    bassEnabled: false,
    bassPattern: 'root',
    cards: [],
  };
}

export function createCard({
  voicingId,
  beats,
  feelMode = DEFAULT_CARD_SETTINGS.feelMode,
  strumFeelId = DEFAULT_CARD_SETTINGS.strumFeelId,
  velocity = DEFAULT_CARD_SETTINGS.velocity,
}: CardFields): ChordCard {
  const card = { id: createId(), voicingId, beats, feelMode, strumFeelId, velocity };
  assertValidCard(card);
  return card;
}

/** Returns `card` itself when no field changes. */
export function applyCardChanges(card: ChordCard, changes: CardChanges): ChordCard {
  const changedCard = mergeChanges(card, changes);
  assertValidCard(changedCard);
  return changedCard;
}

function assertValidCard(card: ChordCard): void {
  assertIntegerInRange('beats', card.beats, CARD_BEATS_RANGE);
  assertIntegerInRange('velocity', card.velocity, VELOCITY_RANGE);
  if (!isStrumFeelId(card.strumFeelId)) {
    throw new RangeError(`Unknown strumFeelId "${card.strumFeelId}"`);
  }
}

/** Returns a copy named "<name> copy" in which the song, sections and cards have new IDs. */
export function duplicateSong(song: Song, now: Date): Song {
  return {
    ...song,
    id: createId(),
    name: appendCopySuffix(song.name, MAX_SONG_NAME_LENGTH),
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    sections: song.sections.map(copySection),
  };
}

/** Returns a copy in which the section and its cards have new IDs. */
export function copySection(section: Section): Section {
  return { ...section, id: createId(), cards: section.cards.map(createCard) };
}

/** Returns `label` when no section has it, else the first unused "<label> 2", "<label> 3", etc. */
export function getUniqueLabel(label: string, existingSections: readonly Section[]): string {
  const usedLabels = new Set(existingSections.map((section) => section.label));
  const baseLabel = label.replace(NUMBER_SUFFIX_PATTERN, '');
  let uniqueLabel = label;
  for (let ordinal = 2; usedLabels.has(uniqueLabel); ordinal += 1) {
    uniqueLabel = appendSuffix(baseLabel, ` ${ordinal}`, MAX_SECTION_LABEL_LENGTH);
  }
  return uniqueLabel;
}
