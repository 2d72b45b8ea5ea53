import { type MidiEvent, writeMidi } from 'midi-file';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { FRAMES_PER_MS, SAMPLE_RATE_HZ } from '../../src/audio/wav';
import { DRUM_CHANNEL } from '../../src/music/generalMidi';

/** One tick is 1 ms at MIDI's default tempo of 120 BPM. */
const TICKS_PER_BEAT = 500;
const VELOCITY = 96;
const LEAD_IN_MS = 100;
const NOTE_DURATION_MS = 8000;
const SLOT_DURATION_MS = 12_000;

function createMidiFile(program: number | null, notes: readonly number[]): Uint8Array {
  const channel = program === null ? DRUM_CHANNEL - 1 : 0;
  const gapMs = SLOT_DURATION_MS - NOTE_DURATION_MS;
  const events: MidiEvent[] = [
    { type: 'programChange', deltaTime: 0, channel, programNumber: program ?? 0 },
    ...notes.flatMap((noteNumber, index): MidiEvent[] => [
      {
        type: 'noteOn',
        deltaTime: index === 0 ? LEAD_IN_MS : gapMs,
        channel,
        noteNumber,
        velocity: VELOCITY,
      },
      { type: 'noteOff', deltaTime: NOTE_DURATION_MS, channel, noteNumber, velocity: 0 },
    ]),
    { type: 'endOfTrack', deltaTime: gapMs },
  ];
  const header = { format: 0, numTracks: 1, ticksPerBeat: TICKS_PER_BEAT } as const;
  return Uint8Array.from(writeMidi({ header, tracks: [events] }));
}

/** Renders each note with FluidSynth, without reverb or chorus, to mono with leading silence. */
export function renderNotes(
  soundfontPath: string,
  program: number | null,
  notes: readonly number[],
): Float32Array[] {
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'chordlark-samples-'));
  const midiPath = join(temporaryDirectory, 'notes.mid');
  const audioPath = join(temporaryDirectory, 'notes.raw');
  try {
    writeFileSync(midiPath, createMidiFile(program, notes));
    const options = `-ni -q -R0 -C0 -g 0.5 -r ${SAMPLE_RATE_HZ} -O float -T raw`.split(' ');
    execFileSync('fluidsynth', [...options, '-F', audioPath, soundfontPath, midiPath]);

    const stereo = new Float32Array(new Uint8Array(readFileSync(audioPath)).buffer);
    const mono = new Float32Array(stereo.length / 2).map(
      (_, frame) => stereo[2 * frame] + stereo[2 * frame + 1],
    );
    const slotFrameCount = SLOT_DURATION_MS * FRAMES_PER_MS;
    return notes.map((_, index) =>
      mono.subarray(index * slotFrameCount, (index + 1) * slotFrameCount),
    );
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}
