import { arrangeSong } from './arrangeSong';
import type { Arrangement } from '../../types/arrangement';
import type { BassPattern, ChordCard, Section, Song } from '../../types/song';
import type { VoicingsById } from '../../types/voicing';
import { type CardFields, createCard, createSection } from '../song/songRecords';
import { getBeatDurationMs, type SongTiming } from '../timing';

/** A `Song` satisfies this type. */
type PreviewSettings = SongTiming & Pick<Song, 'instrument'>;

const MAX_AUDITION_DURATION_MS = 4000;
const MAX_SEQUENCE_DURATION_MS = 16_000;
const PATTERN_PREVIEW_BAR_COUNT = 2;
const DEFAULT_BASS_PREVIEW_VOICING_IDS = ['c-major-close', 'f-major-close'];

/** One card alone, without bass or drums, shortened to at most 4 seconds. */
export function arrangeCardAudition(
  settings: PreviewSettings,
  card: CardFields,
  voicingsById: VoicingsById,
): Arrangement {
  const cards = truncateCards([card], countWholeBeats(MAX_AUDITION_DURATION_MS, settings.tempo));
  return arrangeSection(settings, { cards }, voicingsById);
}

/** The first 16 seconds of a chord sequence, without bass or drums. */
export function arrangeSequencePreview(
  settings: PreviewSettings,
  sequence: readonly CardFields[],
  voicingsById: VoicingsById,
): Arrangement {
  const cards = truncateCards(sequence, countWholeBeats(MAX_SEQUENCE_DURATION_MS, settings.tempo));
  return arrangeSection(settings, { cards }, voicingsById);
}

/** Two bars of drums alone. */
export function arrangeDrumPreview(settings: PreviewSettings, drumPresetId: string): Arrangement {
  const beats = PATTERN_PREVIEW_BAR_COUNT * settings.timeSigNum;
  const cards = [createCard({ voicingId: null, beats })];
  return arrangeSection(settings, { cards, drumPresetId }, new Map());
}

/** Two bars of bass under the first chords of `sectionCards`, or under C and F if it has none. */
export function arrangeBassPreview(
  settings: PreviewSettings,
  bassPattern: BassPattern,
  sectionCards: readonly CardFields[],
  voicingsById: VoicingsById,
): Arrangement {
  const barBeats = settings.timeSigNum;
  const chordCards = sectionCards.filter((card) => card.voicingId !== null);
  const sequence =
    chordCards.length > 0
      ? chordCards
      : DEFAULT_BASS_PREVIEW_VOICING_IDS.map((voicingId) => ({ voicingId, beats: barBeats }));
  const cards = truncateCards(sequence, PATTERN_PREVIEW_BAR_COUNT * barBeats);
  return arrangeSection(settings, { cards, bassEnabled: true, bassPattern }, voicingsById);
}

function arrangeSection(
  settings: PreviewSettings,
  fields: Partial<Section>,
  voicingsById: VoicingsById,
): Arrangement {
  const section = { ...createSection('A', []), ...fields };
  return arrangeSong({ ...settings, sections: [section] }, voicingsById);
}

function countWholeBeats(durationMs: number, tempo: number): number {
  return Math.floor(durationMs / getBeatDurationMs(tempo));
}

function truncateCards(sequence: readonly CardFields[], maxBeats: number): ChordCard[] {
  const cards: ChordCard[] = [];
  let remainingBeats = maxBeats;
  for (const fields of sequence) {
    if (remainingBeats <= 0) break;
    cards.push(createCard({ ...fields, beats: Math.min(fields.beats, remainingBeats) }));
    remainingBeats -= fields.beats;
  }
  return cards;
}
