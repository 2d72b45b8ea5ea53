import { analyzeNotes } from '../../music/chords/analyzeNotes';
import { getNotesKey, normalizeNotes } from '../../music/notes';
import { FACTORY_VOICINGS } from '../../seed/factoryVoicings';
import { CARD_BEATS_RANGE, MAX_CARD_COUNT, MAX_VOICING_NOTE_COUNT } from '../../types/limits';
import type { Voicing } from '../../types/voicing';
import { listIndexes } from '../../utils/numbers';
import {
  type ImportAdjustment,
  type ImportedCard,
  type ImportedSong,
  listCountedAdjustment,
} from '../importedFile';
import { ImportError } from '../importError';
import { reduceNotes } from '../reduceNotes';
import type { ImportTimeline } from './timeline';

/** A chord before the limits of a card apply: any number of notes, in any order, and of beats. */
interface ChordSpan {
  notes: readonly number[];
  beats: number;
  velocity: number;
  sourceTick: number;
}

/** The output of an import mode. */
export interface ChordSequence {
  spans: ChordSpan[];
  adjustments: ImportAdjustment[];
}

export interface SongCandidate {
  cardCount: number;
  /** Null when `cardCount` exceeds MAX_CARD_COUNT. */
  song: ImportedSong | null;
}

export function createSongCandidate(
  name: string,
  timeline: ImportTimeline,
  { spans, adjustments }: ChordSequence,
): SongCandidate {
  const cardCount = spans.reduce((total, span) => total + countCards(span), 0);
  if (cardCount > MAX_CARD_COUNT) return { cardCount, song: null };

  const longSpans = spans.filter((span) => countCards(span) > 1);
  const largeSpans = spans.filter((span) => new Set(span.notes).size > MAX_VOICING_NOTE_COUNT);
  return {
    cardCount,
    song: {
      kind: 'song',
      name,
      ...timeline.timing,
      cards: createCards(spans, timeline.ticksPerBeat),
      adjustments: [
        ...timeline.adjustments,
        ...adjustments,
        ...listCountedAdjustment('longChordsSplit', longSpans.length),
        ...listCountedAdjustment('largeChordsReduced', largeSpans.length),
      ],
    },
  };
}

export function createCardLimitError(cardCount: number): ImportError {
  return new ImportError('tooManyCards', `cardCount ${cardCount} exceeds ${MAX_CARD_COUNT}`);
}

export function countCards({ beats }: Pick<ChordSpan, 'beats'>): number {
  return Math.ceil(beats / CARD_BEATS_RANGE.max);
}

function createCards(spans: readonly ChordSpan[], ticksPerBeat: number): ImportedCard[] {
  // Library voicings keep their names, and any other note set is analyzed only once.
  const chordsByNotesKey = new Map<string, Pick<Voicing, 'name' | 'root'>>(
    FACTORY_VOICINGS.map((voicing) => [getNotesKey(voicing.notes), voicing]),
  );

  return spans.flatMap((span) => {
    const notes = reduceNotes(normalizeNotes(span.notes));
    const notesKey = getNotesKey(notes);
    const chord = chordsByNotesKey.get(notesKey) ?? analyzeNotes(notes);
    chordsByNotesKey.set(notesKey, chord);

    return listIndexes(countCards(span)).map((cardIndex) => {
      const offsetBeats = cardIndex * CARD_BEATS_RANGE.max;
      return {
        name: chord.name,
        root: chord.root,
        notes,
        beats: Math.min(CARD_BEATS_RANGE.max, span.beats - offsetBeats),
        velocity: span.velocity,
        sourceTick: Math.round(span.sourceTick + offsetBeats * ticksPerBeat),
      };
    });
  });
}
