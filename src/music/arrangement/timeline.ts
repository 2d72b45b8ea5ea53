import type { TickRange } from '../../types/arrangement';
import type { ChordCard, Meter, Section } from '../../types/song';
import type { Voicing, VoicingsById } from '../../types/voicing';
import { getEndTick } from '../../utils/tickRanges';
import { getCardVoicing } from '../song/songQueries';
import { getTicksPerBar, getTicksPerBeat } from '../timing';

export interface TimedCard extends TickRange {
  card: ChordCard;
  section: Section;
  /** Null for a rest. */
  voicing: Voicing | null;
  /** The card's first beat, counted from the start of its section, which is a bar line. */
  startBeat: number;
}

export interface TimedSection extends TickRange {
  section: Section;
  bars: TickRange[];
}

interface Timeline {
  durationTicks: number;
  timedCards: TimedCard[];
  /** Excludes sections without cards. */
  timedSections: TimedSection[];
}

export function buildTimeline(
  sections: readonly Section[],
  meter: Meter,
  voicingsById: VoicingsById,
): Timeline {
  const ticksPerBeat = getTicksPerBeat(meter);
  const timedCards: TimedCard[] = [];
  const timedSections: TimedSection[] = [];
  let tick = 0;

  for (const section of sections) {
    if (section.cards.length === 0) continue;
    const sectionStartTick = tick;
    for (const card of section.cards) {
      const voicing = getCardVoicing(card, voicingsById);
      const startBeat = (tick - sectionStartTick) / ticksPerBeat;
      const durationTicks = card.beats * ticksPerBeat;
      timedCards.push({ card, section, voicing, startBeat, startTick: tick, durationTicks });
      tick += durationTicks;
    }
    const range = { startTick: sectionStartTick, durationTicks: tick - sectionStartTick };
    timedSections.push({ ...range, section, bars: splitIntoBars(range, meter) });
  }
  return { durationTicks: tick, timedCards, timedSections };
}

function splitIntoBars(range: TickRange, meter: Meter): TickRange[] {
  const ticksPerBar = getTicksPerBar(meter);
  const endTick = getEndTick(range);
  const bars: TickRange[] = [];
  for (let startTick = range.startTick; startTick < endTick; startTick += ticksPerBar) {
    bars.push({ startTick, durationTicks: Math.min(ticksPerBar, endTick - startTick) });
  }
  return bars;
}
