import {
  buildChord,
  buildMelody,
  buildMidiBytes,
  buildProgression,
  buildTempoEvent,
  buildTrack,
  importSong,
} from '../../../../test/support/importFiles';
import type { ImportedSong } from '../../importedFile';
import type { MidiFile, MidiNote, MidiTrack } from '../../midi/midiFile';

const C_MAJOR = [60, 64, 67];
const G_MAJOR = [55, 59, 62];
/** One tick is 1 ms at 120 BPM. */
const MILLISECOND_TICKS = { division: { ticksPerQuarter: 500 } };

function importTracks(tracks: MidiTrack[], overrides?: Partial<MidiFile>): ImportedSong {
  return importSong(buildMidiBytes(tracks, overrides), 'groupOnsets');
}

function buildStrum(startTicks: number[]): MidiNote[] {
  return startTicks.flatMap((startTick, index) =>
    buildChord([C_MAJOR[index]], 0, 1, { startTick }),
  );
}

function listNotes(song: ImportedSong): number[][] {
  return song.cards.map((card) => card.notes);
}

function listBeats(song: ImportedSong): number[] {
  return song.cards.map((card) => card.beats);
}

describe('groupOnsets', () => {
  it('describes a block chord as one card', () => {
    const song = importTracks([buildTrack(buildChord([57, 60, 64], 2, 3, { velocity: 70 }))]);
    expect(song.cards).toEqual([
      { name: 'Am', root: 9, notes: [57, 60, 64], beats: 3, velocity: 70, sourceTick: 960 },
    ]);
  });

  it('groups notes up to 30 ms after the first', () => {
    const song = importTracks([buildTrack(buildStrum([0, 15, 30]))], MILLISECOND_TICKS);
    expect(listNotes(song)).toEqual([C_MAJOR]);
  });

  it('counts the 30 ms from the first note, not from the previous one', () => {
    const song = importTracks([buildTrack(buildStrum([0, 20, 31]))], MILLISECOND_TICKS);
    expect(listNotes(song)).toEqual([[60, 64], [67]]);
  });

  it('measures the 30 ms at the tempo in force', () => {
    const tempoTrack = buildTrack([], [buildTempoEvent(120), buildTempoEvent(60, 1000)]);
    const song = importTracks(
      [tempoTrack, buildTrack(buildStrum([1000, 1015, 1016]))],
      MILLISECOND_TICKS,
    );
    expect(listNotes(song)).toEqual([[60, 64], [67]]);
  });

  it('converts SMPTE ticks to beats at the first tempo', () => {
    const track = buildTrack(buildChord(C_MAJOR, 0, 0, { durationTicks: 3000 }), [
      buildTempoEvent(80),
    ]);
    const song = importTracks([track], { division: { framesPerSecond: 25, ticksPerFrame: 40 } });
    expect(listBeats(song)).toEqual([4]);
  });

  it('merges the groups of two tracks that start together', () => {
    const song = importTracks([
      buildTrack(buildProgression([C_MAJOR, G_MAJOR], 4)),
      buildTrack(buildMelody([48, 43], 4)),
    ]);
    expect(listNotes(song)).toEqual([
      [48, ...C_MAJOR],
      [43, ...G_MAJOR],
    ]);
  });

  it('puts the tracks of a format 2 file one after another', () => {
    const tracks = [C_MAJOR, G_MAJOR].map((notes) => buildTrack(buildChord(notes, 0, 4)));
    expect(listNotes(importTracks(tracks, { format: 2 }))).toEqual([C_MAJOR, G_MAJOR]);
  });

  it('skips channel 10', () => {
    const notes = [...buildChord(C_MAJOR, 0, 4), ...buildChord([36, 42], 0, 1, { channel: 10 })];
    const song = importTracks([buildTrack(notes)]);
    expect(listNotes(song)).toEqual([C_MAJOR]);
    expect(song.adjustments).toContainEqual({ type: 'drumNotesSkipped', count: 2 });
  });

  it('holds a card until the next onset', () => {
    const notes = [...buildChord(C_MAJOR, 0, 1), ...buildChord(G_MAJOR, 3, 2)];
    expect(listBeats(importTracks([buildTrack(notes)]))).toEqual([3, 2]);
  });

  it('keeps the total length of syncopated chords', () => {
    const notes = buildProgression([C_MAJOR, G_MAJOR, C_MAJOR, G_MAJOR], 1.5);
    expect(listBeats(importTracks([buildTrack(notes)]))).toEqual([2, 1, 2, 1]);
  });

  it('gives every group at least one beat', () => {
    const song = importTracks([buildTrack(buildMelody([60, 62, 64, 65], 0.25))]);
    expect(listBeats(song)).toEqual([1, 1, 1, 1]);
    expect(song.adjustments).toContainEqual({ type: 'shortChordsLengthened', count: 3 });
  });

  it('splits a chord longer than 16 beats', () => {
    const song = importTracks([buildTrack(buildChord(C_MAJOR, 0, 20))]);
    expect(song.cards).toMatchObject([
      { beats: 16, sourceTick: 0 },
      { beats: 4, sourceTick: 7680 },
    ]);
    expect(song.adjustments).toContainEqual({ type: 'longChordsSplit', count: 1 });
  });

  it('reduces a chord of more than 8 notes', () => {
    const song = importTracks([buildTrack(buildChord([36, 48, 55, 58, 62, 64, 66, 69, 72], 0, 4))]);
    expect(listNotes(song)).toEqual([[36, 55, 58, 62, 64, 66, 69, 72]]);
    expect(song.adjustments).toContainEqual({ type: 'largeChordsReduced', count: 1 });
  });
});
