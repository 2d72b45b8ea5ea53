import * as fc from 'fast-check';

import {
  buildChord,
  buildMelody,
  buildMidiBytes,
  buildProgression,
  buildTrack,
  getImportErrorReason,
  importSong,
} from '../../../test/support/importFiles';
import { songArbitrary } from '../../../test/support/songArbitrary';
import { buildCard, buildSection } from '../../../test/support/songBuilders';
import { FACTORY_VOICINGS, FACTORY_VOICINGS_BY_ID } from '../../seed/factoryVoicings';
import { CARD_BEATS_RANGE, MAX_IMPORT_BYTE_COUNT } from '../../types/limits';
import { exportSongMidi } from '../midi/exportSongMidi';
import type { MidiNote } from '../midi/midiFile';
import { analyzeImportFile, parseImportFile } from '../parseImportFile';

const C_MAJOR = [60, 64, 67];
const G_MAJOR = [55, 59, 62];
const BLOCK_CHORDS = buildProgression([C_MAJOR, G_MAJOR], 4);

function buildFile(...noteTracks: MidiNote[][]): Uint8Array {
  return buildMidiBytes(noteTracks.map((notes) => buildTrack(notes)));
}

function buildRepeatedNotes(noteCount: number): Uint8Array {
  return buildFile(buildMelody(Array(noteCount).fill(60), 0.25));
}

function analyzeBytes(bytes: Uint8Array) {
  return analyzeImportFile(bytes, 'Song.mid', () => Promise.resolve());
}

describe('parseImportFile', () => {
  it.each([
    ['Verse v1.2.MID', 'Verse v1.2'],
    ['.mid', 'Imported song'],
    [`${'a'.repeat(61)}.midi`, 'a'.repeat(60)],
  ])('names the song from file name %s', (fileName, name) => {
    expect(parseImportFile(buildFile(BLOCK_CHORDS), fileName, 'groupOnsets')).toMatchObject({
      name,
    });
  });

  it('accepts 2,000 cards', () => {
    expect(importSong(buildRepeatedNotes(2000), 'groupOnsets').cards).toHaveLength(2000);
  });

  it('refuses 2,001 cards with code limitExceeded', () => {
    expect(() => importSong(buildRepeatedNotes(2001), 'groupOnsets')).toThrow(
      expect.objectContaining({ code: 'limitExceeded', reason: 'tooManyCards' }),
    );
  });

  describe.each(['groupOnsets', 'detectChords'] as const)('with %s', (importMode) => {
    it.each([
      ['a file without notes', 'noNotes', buildFile([])],
      ['a drum-only file', 'onlyDrums', buildFile(buildChord([36], 0, 1, { channel: 10 }))],
      ['a file over 5 MB', 'fileTooLarge', new Uint8Array(MAX_IMPORT_BYTE_COUNT + 1)],
      [
        'one note of 268 million beats',
        'tooManyCards',
        buildMidiBytes([buildTrack(buildChord([60], 0, 0, { durationTicks: 0x0fffffff }))], {
          division: { ticksPerQuarter: 1 },
        }),
      ],
    ])('refuses %s as %s', (_, expectedReason, bytes) => {
      expect(getImportErrorReason(() => importSong(bytes, importMode))).toBe(expectedReason);
    });
  });

  it('recovers the notes, beats, tempo and meter of an exported song of Block strums', () => {
    const chordArbitrary = fc.record({
      voicing: fc.constantFrom(...FACTORY_VOICINGS),
      beats: fc.integer(CARD_BEATS_RANGE),
    });
    // Seven cards fill the first bar of any meter, whose time signature is the one imported.
    const chordsArbitrary = fc.array(chordArbitrary, { minLength: 7 });
    fc.assert(
      fc.property(songArbitrary, chordsArbitrary, (song, chords) => {
        const cards = chords.map(({ voicing, beats }) =>
          buildCard({ voicingId: voicing.id, beats }),
        );
        const bytes = exportSongMidi(
          { ...song, sections: [buildSection({ cards })] },
          FACTORY_VOICINGS_BY_ID,
        );

        expect(importSong(bytes, 'groupOnsets')).toMatchObject({
          tempo: song.tempo,
          timeSigNum: song.timeSigNum,
          timeSigDen: song.timeSigDen,
          cards: chords.map(({ voicing, beats }) => ({ notes: voicing.notes, beats })),
        });
      }),
    );
  });
});

describe('analyzeImportFile', () => {
  it('resolves a chord file with its groupOnsets song', async () => {
    const bytes = buildFile(BLOCK_CHORDS);
    expect(await analyzeBytes(bytes)).toEqual(importSong(bytes, 'groupOnsets'));
  });

  it('resolves a preset with its chords', async () => {
    const bytes = Buffer.from('<ripchord><chord name="C" notes="60;64;67"/></ripchord>');
    expect(await analyzeBytes(bytes)).toMatchObject({ chords: [{ name: 'C', notes: C_MAJOR }] });
  });

  it.each([
    ['single notes', buildFile(buildMelody(C_MAJOR, 1))],
    ['two tracks', buildFile(BLOCK_CHORDS, BLOCK_CHORDS)],
    ['chords under a beat apart', buildFile(buildProgression([C_MAJOR, G_MAJOR], 0.25))],
  ])('offers a choice of modes for a file with %s', async (_, bytes) => {
    expect((await analyzeBytes(bytes)).kind).toBe('modeChoice');
  });

  it('reports a groupOnsets count over the card limit without a song', async () => {
    expect(await analyzeBytes(buildRepeatedNotes(2048))).toMatchObject({
      candidates: {
        groupOnsets: { cardCount: 2048, song: null },
        detectChords: { cardCount: 32, song: { kind: 'song' } },
      },
    });
  });

  it('reports rising progress between steps', async () => {
    const reportProgress = jest.fn().mockResolvedValue(undefined);
    await analyzeImportFile(buildRepeatedNotes(4), 'Song.mid', reportProgress);
    expect(reportProgress.mock.calls.flat()).toEqual([0, 0.2, 0.4, 0.6]);
  });
});
