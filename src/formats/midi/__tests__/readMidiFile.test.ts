import { getImportErrorReason } from '../../../../test/support/importFiles';
import type { MidiTrack } from '../midiFile';
import { readMidiFile } from '../readMidiFile';

const MIDDLE_C_EVENTS = '00 90 3c 64  60 80 3c 40  00 ff 2f 00';
const MIDDLE_C = { startTick: 0, durationTicks: 96, note: 60, velocity: 100, channel: 1 };

function parseHex(hex: string): Buffer {
  return Buffer.from(hex.replace(/ /g, ''), 'hex');
}

function buildChunk(id: string, bodyHex: string): Buffer {
  const body = parseHex(bodyHex);
  const length = Buffer.alloc(4);
  length.writeUInt32BE(body.length);
  return Buffer.concat([Buffer.from(id), length, body]);
}

const HEADER = buildChunk('MThd', '0000 0001 0060');
const TRACK = buildChunk('MTrk', MIDDLE_C_EVENTS);

function readChunks(...chunks: Buffer[]) {
  return readMidiFile(Buffer.concat(chunks));
}

function readTrack(eventsHex: string): MidiTrack {
  return readChunks(HEADER, buildChunk('MTrk', eventsHex)).tracks[0];
}

describe('readMidiFile', () => {
  it('pairs a note-on with its note-off', () => {
    expect(readChunks(HEADER, TRACK)).toEqual({
      format: 0,
      division: { ticksPerQuarter: 96 },
      tracks: [{ notes: [MIDDLE_C], events: [], endTick: 96 }],
    });
  });

  it.each([
    ['a note-on with velocity 0 as the note-off', '00 90 3c 64  60 90 3c 00  10 ff 2f 00'],
    ['running status across a meta event', '00 90 3c 64  00 ff 01 01 41  60 3c 00'],
    ['running status across a sysex event', '00 90 3c 64  00 f0 02 7e f7  60 3c 00'],
    ['a real-time byte', '00 90 3c 64  00 f8  60 3c 00'],
    ['system common messages', '00 90 3c 64  00 f1 01  00 f2 01 02  00 f6  60 3c 00'],
    ['channel pressure and pitch bend', '00 d0 40  00 e0 00 40  00 90 3c 64  60 3c 00'],
    ['a four-byte delta time', '00 90 3c 64  80 80 80 60 3c 00'],
    ['no note-off', '00 90 3c 64  60 ff 2f 00'],
    ['a second note-off', '00 90 3c 64  60 80 3c 40  60 3c 40'],
    ['a note-off on another channel', '00 90 3c 64  30 81 3c 40  30 80 3c 40'],
    ['padding after End of Track', `${MIDDLE_C_EVENTS} 00 00`],
  ])('reads a track with %s', (_, eventsHex) => {
    expect(readTrack(eventsHex).notes).toEqual([MIDDLE_C]);
  });

  it('keeps the length of a repeated note whose note-on precedes the earlier note-off', () => {
    const { notes } = readTrack('00 90 3c 64  60 3c 64  00 3c 00  60 3c 00');
    expect(notes).toEqual([MIDDLE_C, { ...MIDDLE_C, startTick: 96 }]);
  });

  it('reads tempo and time signature events at their ticks', () => {
    expect(readTrack('00 ff 58 04 06 03 18 08  60 ff 51 03 07 a1 20').events).toEqual([
      { type: 'timeSignature', tick: 0, numerator: 6, denominator: 8 },
      { type: 'tempo', tick: 96, microsecondsPerQuarter: 500_000 },
    ]);
  });

  it('ignores a tempo of 0', () => {
    expect(readTrack('00 ff 51 03 00 00 00').events).toEqual([]);
  });

  it('reads an SMPTE division', () => {
    const { division } = readChunks(buildChunk('MThd', '0000 0001 e728'), TRACK);
    expect(division).toEqual({ framesPerSecond: 25, ticksPerFrame: 40 });
  });

  it('skips an unknown chunk by its length, even one that contains "MTrk"', () => {
    const unknownChunk = buildChunk('XFIH', '4d 54 72 6b');
    expect(readChunks(HEADER, unknownChunk, TRACK)).toEqual(readChunks(HEADER, TRACK));
  });

  it('ignores bytes after the last track', () => {
    expect(readChunks(HEADER, TRACK, parseHex('1a 1a'))).toEqual(readChunks(HEADER, TRACK));
  });

  it('unwraps a RIFF file whose data follows a chunk of odd length', () => {
    const riffPrefix = Buffer.from('RIFF\x38\0\0\0RMIDDISP\x01\0\0\0x\0data\x22\0\0\0');
    expect(readChunks(riffPrefix, HEADER, TRACK)).toEqual(readChunks(HEADER, TRACK));
  });

  it('refuses a track that declares 4 GB', () => {
    const oversizedTrack = parseHex('4d 54 72 6b  ff ff ff ff  00');
    expect(getImportErrorReason(() => readChunks(HEADER, oversizedTrack))).toBe('truncatedMidi');
  });

  it.each([
    ['65,535 tracks', '0001 ffff 0060', 'truncatedMidi'],
    ['format 3', '0003 0001 0060', 'damagedMidi'],
    ['division 0', '0000 0001 0000', 'damagedMidi'],
    ['no division', '0000 0001', 'damagedMidi'],
  ])('refuses a header with %s', (_, headerHex, expectedReason) => {
    const header = buildChunk('MThd', headerHex);
    expect(getImportErrorReason(() => readChunks(header, TRACK))).toBe(expectedReason);
  });

  it.each([
    ['a data byte before any status', '00 3c 64'],
    ['a note number above 127', '00 90 bc 64'],
    ['a five-byte delta time', 'ff ff ff ff 7f 90 3c 64'],
    ['a meta event that declares 256 MB', '00 ff 01 ff ff ff 7f'],
    ['an incomplete last event', '00 90 3c'],
    ['an undefined status', '00 f4'],
  ])('refuses a track with %s', (_, eventsHex) => {
    expect(getImportErrorReason(() => readTrack(eventsHex))).toBe('damagedMidi');
  });

  it.each([
    [100_000, null],
    [100_001, 'tooManyNotes'],
  ])('gives two tracks of %i notes the error reason %s', (noteCount, expectedReason) => {
    const header = buildChunk('MThd', '0001 0002 0060');
    const track = buildChunk('MTrk', '00903c64'.repeat(noteCount));
    expect(getImportErrorReason(() => readChunks(header, track, track))).toBe(expectedReason);
  });
});
