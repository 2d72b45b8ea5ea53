import * as fc from 'fast-check';

import {
  buildMelody,
  buildMidiBytes,
  buildProgression,
  buildTempoEvent,
  buildTrack,
  getImportErrorReason,
} from '../../../test/support/importFiles';
import { TEMPO_RANGE, TIME_SIG_NUM_RANGE } from '../../types/limits';
import { isIntegerInRange, listIndexes } from '../../utils/numbers';
import type { ImportedFile } from '../importedFile';
import { createSongFromImport, createVoicingsFromPreset } from '../importRecords';
import { parseImportFile } from '../parseImportFile';

const MIDI_BYTES = buildMidiBytes([
  buildTrack(
    buildProgression(
      [
        [48, 64, 67],
        [43, 59, 62],
      ],
      4,
    ),
    [
      buildTempoEvent(100),
      { type: 'timeSignature', tick: 0, numerator: 6, denominator: 8 },
      { type: 'sustainPedal', tick: 10, channel: 1, isDown: true },
    ],
  ),
  buildTrack(buildMelody([72, 74], 1), [{ type: 'trackName', tick: 0, text: 'Lead' }]),
]);
const RIPCHORD_BYTES = Buffer.from(
  '<ripchord><chord name="C major" notes="48;60;64;67"/></ripchord>',
);
const SCALER_BYTES = Buffer.from('<CHORDSET><CHORD><NOTE MIDI="60"/></CHORD></CHORDSET>');
const MPC_BYTES = Buffer.from('{"progression":{"chords":[{"name":"C major","notes":[60,64,67]}]}}');

/** The record constructors throw a RangeError for invalid notes, beats or velocities. */
function assertValidImport(importedFile: ImportedFile): void {
  if (importedFile.kind === 'preset') {
    expect(createVoicingsFromPreset(importedFile, new Map(), new Date(0))).not.toEqual([]);
    return;
  }
  const { song } = createSongFromImport(importedFile, new Map(), new Date(0));
  expect(song.sections[0].cards).not.toEqual([]);
  expect(isIntegerInRange(song.tempo, TEMPO_RANGE)).toBe(true);
  expect(isIntegerInRange(song.timeSigNum, TIME_SIG_NUM_RANGE)).toBe(true);
}

describe.each([
  ['MIDI', 'groupOnsets', MIDI_BYTES],
  ['MIDI', 'detectChords', MIDI_BYTES],
  ['Ripchord', 'groupOnsets', RIPCHORD_BYTES],
  ['Scaler', 'groupOnsets', SCALER_BYTES],
  ['MPC', 'groupOnsets', MPC_BYTES],
] as const)('%s import with %s', (_, importMode, bytes) => {
  it('refuses every truncation', () => {
    const acceptedLengths = listIndexes(bytes.length).filter(
      (length) =>
        !getImportErrorReason(() => parseImportFile(bytes.subarray(0, length), 'File', importMode)),
    );
    expect(acceptedLengths).toEqual([]);
  });

  it('gives a valid result or an ImportError for mutated bytes', () => {
    const mutationArbitrary = fc.tuple(fc.nat(bytes.length - 1), fc.nat(255));
    fc.assert(
      fc.property(fc.array(mutationArbitrary, { minLength: 1, maxLength: 3 }), (mutations) => {
        const mutatedBytes = Uint8Array.from(bytes);
        for (const [offset, value] of mutations) mutatedBytes[offset] = value;

        getImportErrorReason(() =>
          assertValidImport(parseImportFile(mutatedBytes, 'File', importMode)),
        );
      }),
      { numRuns: 500, unbiased: true },
    );
  });
});
