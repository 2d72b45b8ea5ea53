import { DRUM_CHANNEL } from '../../music/generalMidi';
import { type SongTiming } from '../../music/timing';
import { type ImportAdjustment, listCountedAdjustment } from '../importedFile';
import { ImportError } from '../importError';
import { adaptSongTiming } from './songTiming';
import { createTempoMap, getTicksPerQuarter, type TempoMap } from './tempoMap';
import type { MidiEvent, MidiFile, MidiNote, MidiTrack } from '../midi/midiFile';

/** A MIDI file's pitched notes on one time axis, in the file's ticks. Both import modes read it. */
export interface ImportTimeline {
  /** The notes of each track that has any, ascending by `startTick`. Never empty. */
  noteTracks: MidiNote[][];
  /** The events of all tracks other than text, ascending by `tick`. */
  events: MidiEvent[];
  tempoMap: TempoMap;
  timing: SongTiming;
  ticksPerQuarter: number;
  /** Ticks in one beat of the imported song. It can be fractional. */
  ticksPerBeat: number;
  adjustments: ImportAdjustment[];
}

/** Throws ImportError when the file has no pitched notes. */
export function createImportTimeline({ format, division, tracks }: MidiFile): ImportTimeline {
  const alignedTracks = format === 2 ? concatenateTracks(tracks) : tracks;
  const noteTracks = alignedTracks
    .map((track) => track.notes.filter((note) => note.channel !== DRUM_CHANNEL))
    .filter((notes) => notes.length > 0);
  const drumNoteCount = countNotes(tracks.map((track) => track.notes)) - countNotes(noteTracks);
  if (noteTracks.length === 0) {
    throw new ImportError(
      drumNoteCount > 0 ? 'onlyDrums' : 'noNotes',
      `File has no pitched notes; drumNoteCount is ${drumNoteCount}`,
    );
  }

  const events = alignedTracks
    .flatMap((track) => track.events.filter((event) => !('text' in event)))
    .sort((first, second) => first.tick - second.tick);
  const { timing, adjustments } = adaptSongTiming(events);
  const ticksPerQuarter = getTicksPerQuarter(division, events);
  return {
    noteTracks,
    events,
    tempoMap: createTempoMap(division, events),
    timing,
    ticksPerQuarter,
    ticksPerBeat: timing.timeSigDen === 8 ? ticksPerQuarter / 2 : ticksPerQuarter,
    adjustments: [...adjustments, ...listCountedAdjustment('drumNotesSkipped', drumNoteCount)],
  };
}

/** Shifts each track to start where the one before it ends. */
function concatenateTracks(tracks: readonly MidiTrack[]): MidiTrack[] {
  let endTick = 0;
  return tracks.map((track) => {
    const offsetTicks = endTick;
    endTick += track.endTick;
    return {
      notes: track.notes.map((note) => ({ ...note, startTick: note.startTick + offsetTicks })),
      events: track.events.map((event) => ({ ...event, tick: event.tick + offsetTicks })),
      endTick,
    };
  });
}

function countNotes(noteTracks: readonly MidiNote[][]): number {
  return noteTracks.reduce((noteCount, notes) => noteCount + notes.length, 0);
}
