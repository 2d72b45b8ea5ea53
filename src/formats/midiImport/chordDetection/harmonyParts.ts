import { findLastIndexAtMost } from '../../../utils/findLastIndexAtMost';
import { groupItems } from '../../../utils/groupItems';
import { getEndTick } from '../../../utils/tickRanges';
import type { MidiEvent, MidiNote } from '../../midi/midiFile';
import type { ImportTimeline } from '../timeline';

/** A pedalled note has decayed after this long, even when the pedal never lifts. */
const MAX_SUSTAIN_QUARTERS = 2;
/** A single line has many notes outside the chord. A part that plays chords has weight 1. */
const MELODY_WEIGHT = 0.3;

type PedalEvent = Extract<MidiEvent, { type: 'sustainPedal' }>;

/** The notes of one channel in one track, each lasting as long as it sounds. */
export interface HarmonyPart {
  notes: MidiNote[];
  /** Scales the part's chroma. Normalized so that the highest weight is 1. */
  weight: number;
}

export function listHarmonyParts({
  noteTracks,
  events,
  ticksPerQuarter,
}: ImportTimeline): HarmonyPart[] {
  const pedalChangesByChannel = groupItems(listPedalChanges(events), (event) => event.channel);
  const maxSustainTicks = MAX_SUSTAIN_QUARTERS * ticksPerQuarter;

  const parts = noteTracks.flatMap((trackNotes) =>
    Array.from(
      groupItems(trackNotes, (note) => note.channel),
      ([channel, channelNotes]) => {
        const pedalChanges = pedalChangesByChannel.get(channel) ?? [];
        const notes = channelNotes.map((note) => sustainNote(note, pedalChanges, maxSustainTicks));
        return { notes, weight: getPartWeight(notes) };
      },
    ),
  );
  // In a choir every part is a single line, and together they are the chords.
  const maxWeight = parts.reduce((maximum, { weight }) => Math.max(maximum, weight), 0);
  return parts.map(({ notes, weight }) => ({ notes, weight: weight / maxWeight }));
}

/** Drops repeated values, so that each channel alternates between down and up. */
function listPedalChanges(events: readonly MidiEvent[]): PedalEvent[] {
  const isDownByChannel = new Map<number, boolean>();
  const pedalChanges: PedalEvent[] = [];
  for (const event of events) {
    if (event.type === 'sustainPedal' && event.isDown !== isDownByChannel.get(event.channel)) {
      isDownByChannel.set(event.channel, event.isDown);
      pedalChanges.push(event);
    }
  }
  return pedalChanges;
}

function sustainNote(
  note: MidiNote,
  pedalChanges: readonly PedalEvent[],
  maxSustainTicks: number,
): MidiNote {
  // A pedal that goes down on the tick of the note-off belongs to the next chord.
  const changeIndex = findLastIndexAtMost(pedalChanges, 'tick', getEndTick(note) - 1);
  const isPedalDown = changeIndex >= 0 && pedalChanges[changeIndex].isDown;
  if (!isPedalDown || note.durationTicks >= maxSustainTicks) return note;

  const releaseTick = pedalChanges.at(changeIndex + 1)?.tick ?? Infinity;
  return { ...note, durationTicks: Math.min(releaseTick - note.startTick, maxSustainTicks) };
}

/** Rises from MELODY_WEIGHT at one sounding note on average to 1 at two or more. */
function getPartWeight(notes: readonly MidiNote[]): number {
  let totalNoteTicks = 0;
  let soundingTicks = 0;
  let soundingEndTick = 0;
  for (const { startTick, durationTicks } of notes) {
    const endTick = Math.max(soundingEndTick, startTick + durationTicks);
    totalNoteTicks += durationTicks;
    soundingTicks += endTick - Math.max(soundingEndTick, startTick);
    soundingEndTick = endTick;
  }
  const meanPolyphony = soundingTicks > 0 ? totalNoteTicks / soundingTicks : 1;
  return MELODY_WEIGHT + (1 - MELODY_WEIGHT) * Math.min(1, meanPolyphony - 1);
}
