import type { PadPress } from '../../types/jam';
import { CARD_BEATS_RANGE } from '../../types/limits';
import { type ChordCard, SECTION_KINDS, type Song } from '../../types/song';
import { addSection, editSection } from '../song/sectionEdits';
import { createCard } from '../song/songRecords';
import { getBeatDurationMs } from '../timing';

const MAX_PAD_PRESS_COUNT = 16;

type PlayedCard = Pick<ChordCard, 'voicingId' | 'beats' | 'velocity'>;

/** Oldest first. Keeps the last 16 presses. */
export function appendPadPress(history: readonly PadPress[], padPress: PadPress): PadPress[] {
  return [...history, padPress].slice(-MAX_PAD_PRESS_COUNT);
}

/**
 * Returns the card fields of each press. `tempo` is the Jam tempo and `timeSigNum` that of the
 * target song. A card lasts until the next press, and the last one ends on a bar line, as does one
 * followed by a pause longer than any card. Intervals are rounded one by one, because playing
 * without a metronome drifts off any fixed grid.
 */
export function convertPadPressesToCards(
  history: readonly PadPress[],
  { tempo, timeSigNum }: Pick<Song, 'tempo' | 'timeSigNum'>,
): PlayedCard[] {
  let startBeat = 0;
  return history.map(({ voicingId, velocity, timestampMs }, index) => {
    const endMs = index + 1 < history.length ? history[index + 1].timestampMs : Infinity;
    const playedBeats = Math.round((endMs - timestampMs) / getBeatDurationMs(tempo));
    const beatsToBarLine = timeSigNum - (startBeat % timeSigNum);
    const beats =
      playedBeats > CARD_BEATS_RANGE.max
        ? beatsToBarLine
        : Math.max(CARD_BEATS_RANGE.min, playedBeats);
    startBeat += beats;
    return { voicingId, beats, velocity };
  });
}

/** Fills the last section of `song` if it is empty. Otherwise appends one of the first unused kind. */
export function addPadPressesToSong(
  song: Song,
  history: readonly PadPress[],
  { tempo, strumFeelId }: { tempo: number; strumFeelId: string },
): Song {
  const playedCards = convertPadPressesToCards(history, { tempo, timeSigNum: song.timeSigNum });
  const cards = playedCards.map((fields) => createCard({ ...fields, strumFeelId }));
  const lastSection = song.sections.at(-1);
  if (lastSection?.cards.length === 0) return editSection(song, lastSection.id, () => ({ cards }));

  const unusedKind = SECTION_KINDS.find((kind) =>
    song.sections.every((section) => section.kind !== kind),
  );
  return addSection(song, unusedKind ?? 'A', cards);
}
