import { Note } from 'tonal';

import type { ImportedCard } from '../../src/formats/importedFile';
import { getMicrosecondsAtTick } from '../../src/formats/midiImport/tempoMap';
import type { ImportTimeline } from '../../src/formats/midiImport/timeline';
import { getPitchClass } from '../../src/music/notes';

/** The major and minor triads, with the sixth and seventh chords built on them. */
const TRIADS_BY_HARTE_QUALITY: Partial<Record<string, string>> = {
  maj: 'major',
  maj6: 'major',
  maj7: 'major',
  '7': 'major',
  min: 'minor',
  min6: 'minor',
  min7: 'minor',
  minmaj7: 'minor',
};

interface TimedChord {
  startSeconds: number;
  endSeconds: number;
  root: number;
  triad: string;
}

/**
 * Of the time that `labelText` labels as a major or minor chord, returns the fraction for which the
 * card has the same root and triad. Each line of `labelText` is "<start> <end> <Harte symbol>".
 */
export function measureChordAgreement(
  cards: readonly ImportedCard[],
  timeline: ImportTimeline,
  labelText: string,
): number {
  const detectedChords = cards.map((card, index) => {
    const endTick =
      cards.at(index + 1)?.sourceTick ?? card.sourceTick + card.beats * timeline.ticksPerBeat;
    return getTimedChord(card, endTick, timeline);
  });
  let labelledSeconds = 0;
  let agreedSeconds = 0;
  for (const label of parseLabels(labelText)) {
    labelledSeconds += label.endSeconds - label.startSeconds;
    for (const chord of detectedChords) {
      if (chord.root === label.root && chord.triad === label.triad) {
        agreedSeconds += getOverlapSeconds(chord, label);
      }
    }
  }
  return agreedSeconds / labelledSeconds;
}

function parseLabels(labelText: string): TimedChord[] {
  return labelText
    .trim()
    .split('\n')
    .flatMap((line) => {
      const [start, end, symbol] = line.split(/\s+/);
      const [rootName, quality] = symbol.split(/[:/]/);
      const triad = TRIADS_BY_HARTE_QUALITY[quality];
      if (!triad) return [];
      return [
        {
          startSeconds: Number(start),
          endSeconds: Number(end),
          root: Note.chroma(rootName),
          triad,
        },
      ];
    });
}

function getTimedChord(
  card: ImportedCard,
  endTick: number,
  { tempoMap }: ImportTimeline,
): TimedChord {
  const [startSeconds, endSeconds] = [card.sourceTick, endTick].map(
    (tick) => getMicrosecondsAtTick(tempoMap, tick) / 1e6,
  );
  return { startSeconds, endSeconds, root: card.root, triad: getTriad(card) };
}

function getTriad({ root, notes }: ImportedCard): string {
  const intervals = notes.map((note) => getPitchClass(note - root));
  if (intervals.includes(7) && intervals.includes(4)) return 'major';
  return intervals.includes(7) && intervals.includes(3) ? 'minor' : 'other';
}

function getOverlapSeconds(first: TimedChord, second: TimedChord): number {
  const startSeconds = Math.max(first.startSeconds, second.startSeconds);
  return Math.max(0, Math.min(first.endSeconds, second.endSeconds) - startSeconds);
}
