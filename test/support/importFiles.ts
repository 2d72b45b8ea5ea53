import type { ImportedPreset, ImportedSong, ImportMode } from '../../src/formats/importedFile';
import { ImportError, type ImportErrorReason } from '../../src/formats/importError';
import type { MidiEvent, MidiFile, MidiNote, MidiTrack } from '../../src/formats/midi/midiFile';
import { writeMidiFile } from '../../src/formats/midi/writeMidiFile';
import { parseImportFile } from '../../src/formats/parseImportFile';

const TICKS_PER_QUARTER = 480;

/** Times are in quarter notes at 480 PPQ. */
export function buildChord(
  notes: number[],
  startQuarters: number,
  durationQuarters: number,
  overrides: Partial<MidiNote> = {},
): MidiNote[] {
  const startTick = Math.round(startQuarters * TICKS_PER_QUARTER);
  const durationTicks = Math.round(durationQuarters * TICKS_PER_QUARTER);
  return notes.map((note) => ({
    startTick,
    durationTicks,
    note,
    velocity: 90,
    channel: 1,
    ...overrides,
  }));
}

/** Chords of equal length, back to back. */
export function buildProgression(
  chords: number[][],
  durationQuarters: number,
  startQuarters = 0,
): MidiNote[] {
  return chords.flatMap((notes, index) =>
    buildChord(notes, startQuarters + index * durationQuarters, durationQuarters),
  );
}

export function buildMelody(notes: number[], durationQuarters: number): MidiNote[] {
  return buildProgression(
    notes.map((note) => [note]),
    durationQuarters,
  );
}

export function buildTrack(notes: MidiNote[], events: MidiEvent[] = []): MidiTrack {
  const ticks = [
    ...notes.map((note) => note.startTick + note.durationTicks),
    ...events.map((event) => event.tick),
  ];
  return { notes, events, endTick: ticks.reduce((maximum, tick) => Math.max(maximum, tick), 0) };
}

export function buildTempoEvent(quarterNoteTempo: number, tick = 0): MidiEvent {
  return { type: 'tempo', tick, microsecondsPerQuarter: Math.round(60_000_000 / quarterNoteTempo) };
}

export function buildMidiBytes(tracks: MidiTrack[], overrides: Partial<MidiFile> = {}): Uint8Array {
  return writeMidiFile({
    format: 1,
    division: { ticksPerQuarter: TICKS_PER_QUARTER },
    tracks,
    ...overrides,
  });
}

export function importSong(bytes: Uint8Array, importMode: ImportMode): ImportedSong {
  const importedFile = parseImportFile(bytes, 'Song.mid', importMode);
  if (importedFile.kind !== 'song') throw new Error(`Expected a song, got ${importedFile.kind}`);
  return importedFile;
}

export function importPreset(text: string, fileName = 'Preset.rpc'): ImportedPreset {
  const importedFile = parseImportFile(new TextEncoder().encode(text), fileName, 'groupOnsets');
  if (importedFile.kind !== 'preset')
    throw new Error(`Expected a preset, got ${importedFile.kind}`);
  return importedFile;
}

/** Returns null when `read` succeeds. Rethrows any error that is not an ImportError. */
export function getImportErrorReason(read: () => unknown): ImportErrorReason | null {
  try {
    read();
    return null;
  } catch (error) {
    if (error instanceof ImportError) return error.reason;
    throw error;
  }
}
