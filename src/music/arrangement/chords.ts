import { getStrumFeel } from '../../seed/factoryPresets';
import type { NoteEvent } from '../../types/arrangement';
import { getStrumNotes } from '../strum';
import {
  convertMsToTicks,
  getBeatDurationMs,
  type SongTiming,
  TICKS_PER_EIGHTH,
  TICKS_PER_SIXTEENTH,
} from '../timing';
import { arrangeComping } from './comping';
import type { TimedCard } from './timeline';

const GATE_LENGTH_RATIO = 0.7;
const GATE_DURATION_TICKS = Math.round(TICKS_PER_EIGHTH * GATE_LENGTH_RATIO);

export function arrangeChords(timedCards: readonly TimedCard[], timing: SongTiming): NoteEvent[] {
  const events: NoteEvent[] = [];
  let alternatingStrumCount = 0;

  for (const timedCard of timedCards) {
    const { card, voicing } = timedCard;
    if (!voicing) continue;
    switch (card.feelMode) {
      case 'Strum':
        events.push(...arrangeStrum(timedCard, voicing.notes, timing, alternatingStrumCount));
        if (getStrumFeel(card.strumFeelId).direction === 'alt') alternatingStrumCount += 1;
        break;
      case 'Comping':
        events.push(...arrangeComping(timedCard, voicing.notes, timing));
        break;
      case 'Arp':
        events.push(...arrangeArp(timedCard, voicing.notes));
        break;
      case 'Gate':
        events.push(...arrangeGate(timedCard, voicing.notes));
        break;
    }
  }
  return events;
}

function arrangeStrum(
  { card, startTick, durationTicks }: TimedCard,
  notes: readonly number[],
  timing: SongTiming,
  strumIndex: number,
): NoteEvent[] {
  const strumFeel = getStrumFeel(card.strumFeelId);
  const durationMs = card.beats * getBeatDurationMs(timing.tempo);
  return getStrumNotes(notes, strumFeel, strumIndex, durationMs).map(({ note, offsetMs }) => {
    const offsetTicks = Math.round(convertMsToTicks(offsetMs, timing));
    return {
      note,
      velocity: card.velocity,
      startTick: startTick + offsetTicks,
      durationTicks: durationTicks - offsetTicks,
    };
  });
}

function arrangeArp(
  { card, startTick, durationTicks }: TimedCard,
  notes: readonly number[],
): NoteEvent[] {
  const stepCount = durationTicks / TICKS_PER_SIXTEENTH;
  const events: NoteEvent[] = [];
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    events.push({
      note: notes[stepIndex % notes.length],
      velocity: card.velocity,
      startTick: startTick + stepIndex * TICKS_PER_SIXTEENTH,
      durationTicks: TICKS_PER_SIXTEENTH,
    });
  }
  return events;
}

function arrangeGate(
  { card: { velocity }, startTick, durationTicks }: TimedCard,
  notes: readonly number[],
): NoteEvent[] {
  const events: NoteEvent[] = [];
  for (let tick = startTick; tick < startTick + durationTicks; tick += TICKS_PER_EIGHTH) {
    for (const note of notes) {
      events.push({ note, velocity, startTick: tick, durationTicks: GATE_DURATION_TICKS });
    }
  }
  return events;
}
