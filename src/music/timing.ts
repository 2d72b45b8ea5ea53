import type { Meter, Section, Song } from '../types/song';
import { MS_PER_MINUTE } from '../utils/time';

export const TICKS_PER_QUARTER = 480;
export const TICKS_PER_EIGHTH = TICKS_PER_QUARTER / 2;
export const TICKS_PER_SIXTEENTH = TICKS_PER_QUARTER / 4;

const QUARTERS_PER_WHOLE_NOTE = 4;

export type SongTiming = Pick<Song, 'tempo' | 'timeSigNum' | 'timeSigDen'>;
type BeatTempo = Pick<Song, 'tempo' | 'timeSigDen'>;

/** A beat is one `timeSigDen` note. */
export function getTicksPerBeat({ timeSigDen }: Pick<Meter, 'timeSigDen'>): number {
  return (TICKS_PER_QUARTER * QUARTERS_PER_WHOLE_NOTE) / timeSigDen;
}

export function getTicksPerBar(meter: Meter): number {
  return meter.timeSigNum * getTicksPerBeat(meter);
}

export function getBeatDurationMs(tempo: number): number {
  return MS_PER_MINUTE / tempo;
}

export function getMsPerTick(beatTempo: BeatTempo): number {
  return getBeatDurationMs(beatTempo.tempo) / getTicksPerBeat(beatTempo);
}

/** Unrounded. Divides last, so a result that is a whole number of ticks is exact. */
export function convertMsToTicks(durationMs: number, beatTempo: BeatTempo): number {
  return (durationMs * beatTempo.tempo * getTicksPerBeat(beatTempo)) / MS_PER_MINUTE;
}

/** Quarter notes per minute, the BPM that a MIDI host displays. It can be fractional in x/8. */
export function getQuarterNoteTempo({ tempo, timeSigDen }: BeatTempo): number {
  return (tempo * QUARTERS_PER_WHOLE_NOTE) / timeSigDen;
}

export function formatMeter({ timeSigNum, timeSigDen }: Meter): string {
  return `${timeSigNum}/${timeSigDen}`;
}

export function countSectionBeats(section: Pick<Section, 'cards'>): number {
  return section.cards.reduce((beatCount, card) => beatCount + card.beats, 0);
}

/** The number of beats that the last bar of `section` lacks; 0 when it ends on a bar line. */
export function countMissingBeats(
  section: Section,
  { timeSigNum }: Pick<Meter, 'timeSigNum'>,
): number {
  return (timeSigNum - (countSectionBeats(section) % timeSigNum)) % timeSigNum;
}

export function getSongDurationMs(song: Song): number {
  const beatCount = song.sections.reduce((sum, section) => sum + countSectionBeats(section), 0);
  return beatCount * getBeatDurationMs(song.tempo);
}
