import { getBassLine } from './bassLines';
import type { TimedCard } from './timeline';
import type { NoteEvent } from '../../types/arrangement';
import type { IntegerRange } from '../../types/limits';
import type { Meter } from '../../types/song';
import { clampToRange } from '../../utils/numbers';
import { getEndTick } from '../../utils/tickRanges';
import { convertMsToTicks, getTicksPerBeat, type SongTiming } from '../timing';

const NOTE_GAP_MS = 5;
const VELOCITY_STEP_RANGE: IntegerRange = { min: -10, max: 10 };

/** The first beat of each group in x/8, keyed by `timeSigNum`: 2, 3, 2+2, 3+2, 3+3 and 2+2+3. */
const GROUP_START_BEATS: Record<number, readonly number[]> = {
  2: [0],
  3: [0],
  4: [0, 2],
  5: [0, 3],
  6: [0, 3],
  7: [0, 2, 4],
};

export function arrangeBass(timedCards: readonly TimedCard[], timing: SongTiming): NoteEvent[] {
  const gapTicks = Math.ceil(convertMsToTicks(NOTE_GAP_MS, timing));
  const events: NoteEvent[] = [];
  let velocity: number | null = null;

  timedCards.forEach((timedCard, cardIndex) => {
    const { card, section, voicing } = timedCard;
    if (!section.bassEnabled || !voicing) return;

    const hitTicks = getHitTicks(timedCard, timing);
    const cardEndTick = getEndTick(timedCard);
    const nextVoicing = timedCards[cardIndex + 1]?.voicing ?? null;
    const line = getBassLine(section.bassPattern, voicing, nextVoicing, hitTicks.length);
    hitTicks.forEach((startTick, hitIndex) => {
      const endTick = (hitTicks[hitIndex + 1] ?? cardEndTick) - gapTicks;
      velocity = smoothVelocity(velocity, card.velocity);
      events.push({
        note: line[hitIndex],
        velocity,
        startTick,
        durationTicks: endTick - startTick,
      });
    });
  });
  return events;
}

/** A card has a hit on its first beat even when it starts inside a beat group. */
function getHitTicks({ card, startBeat, startTick }: TimedCard, meter: Meter): number[] {
  const ticksPerBeat = getTicksPerBeat(meter);
  const hitTicks = [startTick];
  for (let beatIndex = 1; beatIndex < card.beats; beatIndex += 1) {
    if (isHitBeat(startBeat + beatIndex, meter))
      hitTicks.push(startTick + beatIndex * ticksPerBeat);
  }
  return hitTicks;
}

function isHitBeat(sectionBeat: number, { timeSigNum, timeSigDen }: Meter): boolean {
  return timeSigDen === 4 || GROUP_START_BEATS[timeSigNum].includes(sectionBeat % timeSigNum);
}

function smoothVelocity(previousVelocity: number | null, targetVelocity: number): number {
  if (previousVelocity === null) return targetVelocity;
  return previousVelocity + clampToRange(targetVelocity - previousVelocity, VELOCITY_STEP_RANGE);
}
