import type { MidiEvent, MidiNote } from '../../midi/midiFile';
import type { ImportTimeline } from '../timeline';

/** A0, the lowest piano key. Sample libraries use lower notes as silent keyswitches. */
const LOWEST_TONAL_NOTE = 21;
/** Zero-based. From Woodblock on, General MIDI programs are percussion and sound effects. */
const FIRST_UNPITCHED_PROGRAM = 115;

/** Omits the notes that are no part of the harmony, unless the file has no others. */
export function listTonalTracks({ noteTracks, events }: ImportTimeline): MidiNote[][] {
  const unpitchedChannels = findUnpitchedChannels(events);
  const tonalTracks = noteTracks
    .map((notes) =>
      notes.filter(
        ({ note, channel }) => note >= LOWEST_TONAL_NOTE && !unpitchedChannels.has(channel),
      ),
    )
    .filter((notes) => notes.length > 0);
  return tonalTracks.length > 0 ? tonalTracks : noteTracks;
}

/** Returns the channels on which every program is unpitched. */
function findUnpitchedChannels(events: readonly MidiEvent[]): Set<number> {
  const programChanges = events.filter((event) => event.type === 'programChange');
  const channels = new Set(programChanges.map(({ channel }) => channel));
  for (const { channel, program } of programChanges) {
    if (program < FIRST_UNPITCHED_PROGRAM) channels.delete(channel);
  }
  return channels;
}
