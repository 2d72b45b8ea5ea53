import type { NoteEvent } from '../../types/arrangement';
import type { Meter } from '../../types/song';
import { getTicksPerBeat } from '../timing';
import type { TimedCard } from './timeline';

interface CompingHit {
  durationBeats: number;
  velocityRatio: number;
}

const LONG_HIT: CompingHit = { durationBeats: 1.25, velocityRatio: 1 };
const SHORT_HIT: CompingHit = { durationBeats: 0.4, velocityRatio: 0.9 };
const SOFT_HIT: CompingHit = { durationBeats: 0.25, velocityRatio: 0.75 };

/**
 * One entry per beat of the bar, keyed by `timeSigNum`; null is a beat without a hit.
 * Null follows every long hit, which would otherwise overlap the next one.
 */
const COMPING_PATTERNS: Record<number, readonly (CompingHit | null)[]> = {
  2: [SHORT_HIT, SOFT_HIT],
  3: [SHORT_HIT, LONG_HIT, null],
  4: [SHORT_HIT, LONG_HIT, null, SOFT_HIT],
  5: [SHORT_HIT, LONG_HIT, null, SHORT_HIT, SOFT_HIT],
  6: [SHORT_HIT, LONG_HIT, null, SOFT_HIT, LONG_HIT, null],
  7: [LONG_HIT, null, SHORT_HIT, SOFT_HIT, SHORT_HIT, LONG_HIT, null],
};

export function arrangeComping(
  { card, startBeat, startTick, durationTicks }: TimedCard,
  notes: readonly number[],
  meter: Meter,
): NoteEvent[] {
  const pattern = COMPING_PATTERNS[meter.timeSigNum];
  const ticksPerBeat = getTicksPerBeat(meter);
  const endTick = startTick + durationTicks;
  const events: NoteEvent[] = [];

  for (let beatIndex = 0; beatIndex < card.beats; beatIndex += 1) {
    // The first beat always has a hit, so that every chord change is audible.
    const fallbackHit = beatIndex === 0 ? SHORT_HIT : null;
    const hit = pattern[(startBeat + beatIndex) % pattern.length] ?? fallbackHit;
    if (!hit) continue;

    const hitTick = startTick + beatIndex * ticksPerBeat + ticksPerBeat / 2;
    const hitTicks = Math.min(Math.round(hit.durationBeats * ticksPerBeat), endTick - hitTick);
    const velocity = Math.round(card.velocity * hit.velocityRatio);
    for (const note of notes) {
      events.push({ note, velocity, startTick: hitTick, durationTicks: hitTicks });
    }
  }
  return events;
}
