import { parseMidi } from 'midi-file';

import {
  buildChord,
  buildMelody,
  buildMidiBytes,
  buildTrack,
} from '../../../../test/support/importFiles';
import type { MidiTrack } from '../midiFile';
import { readMidiFile } from '../readMidiFile';

function parseIndependently(track: MidiTrack) {
  return parseMidi(buildMidiBytes([track])).tracks[0];
}

describe('writeMidiFile', () => {
  it('orders one tick as note-off, other events, note-on', () => {
    const track = buildTrack(buildMelody([60, 60], 1), [{ type: 'marker', tick: 480, text: 'B' }]);
    const types = parseIndependently(track).map((event) => event.type);
    expect(types).toEqual(['noteOn', 'noteOff', 'marker', 'noteOn', 'noteOff', 'endOfTrack']);
  });

  it('ends a short note inside a long one first', () => {
    const track = buildTrack([...buildChord([48], 0, 4), ...buildChord([60], 1, 1)]);
    expect(parseIndependently(track).slice(2, 4)).toMatchObject([
      { type: 'noteOff', noteNumber: 60, deltaTime: 480 },
      { type: 'noteOff', noteNumber: 48, deltaTime: 960 },
    ]);
  });

  it.each([127, 128, 16_383, 16_384, 2_097_152, 268_435_455])(
    'encodes delta time %i',
    (endTick) => {
      expect(parseIndependently({ notes: [], events: [], endTick })[0].deltaTime).toBe(endTick);
    },
  );

  it('writes every event type so that it reads back', () => {
    const track = buildTrack(buildChord([60, 64], 0, 1, { channel: 16 }), [
      { type: 'trackName', tick: 0, text: 'Café 🎹' },
      { type: 'tempo', tick: 0, microsecondsPerQuarter: 750_000 },
      { type: 'timeSignature', tick: 0, numerator: 7, denominator: 8 },
      { type: 'programChange', tick: 0, channel: 16, program: 24 },
      { type: 'sustainPedal', tick: 10, channel: 16, isDown: true },
      { type: 'marker', tick: 960, text: 'サビ'.repeat(30) },
    ]);
    expect(readMidiFile(buildMidiBytes([track])).tracks).toEqual([track]);
  });

  it('throws when notes are out of order', () => {
    const track = buildTrack([...buildChord([60], 1, 1), ...buildChord([62], 0, 1)]);
    expect(() => buildMidiBytes([track])).toThrow('tick 0 precedes previousTick 480');
  });
});
