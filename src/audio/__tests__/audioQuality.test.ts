import {
  arrangeNotes,
  arrangeWithBassAndDrums,
  buildNoteEvent,
  getFullRange,
} from '../../../test/support/arrangementBuilders';
import {
  createTestMixer,
  decodeClip,
  detectOnsetsMs,
  getPeak,
  getRms,
  measureCentsOffset,
  renderSongPcm,
  slicePcm,
} from '../../../test/support/audio';
import { DRUM_NOTES } from '../../music/generalMidi';
import { INSTRUMENTS } from '../../types/song';
import { listIndexes } from '../../utils/numbers';
import { PCM_FULL_SCALE } from '../wav';

const mixer = createTestMixer();

/** The largest second difference. A click raises it far above that of a low, sustained note. */
function getMaxCurvature(pcm: Int16Array): number {
  return getPeak(
    Float32Array.from(pcm.subarray(2), (value, frame) => value - 2 * pcm[frame + 1] + pcm[frame]),
  );
}

function getOnsetErrorMs(pcm: Int16Array, expectedMs: number): number {
  const [onsetMs] = detectOnsetsMs(slicePcm(pcm, expectedMs - 50, expectedMs + 50));
  return Math.abs(onsetMs - 50);
}

describe('onsets', () => {
  it.each(INSTRUMENTS)('are within 1 ms on %s', async (instrument) => {
    const chords = [buildNoteEvent({ startTick: 600 })];
    const pcm = await renderSongPcm(arrangeNotes(1, { chords }, { instrument }), mixer);

    expect(getOnsetErrorMs(pcm, 625)).toBeLessThan(1);
  });

  it.each([
    ['bass', 36],
    ['drums', DRUM_NOTES.kick],
    ['drums', DRUM_NOTES.snare],
    ['drums', DRUM_NOTES.hat],
  ])('are within 1 ms on %s note %d', async (part, note) => {
    const pcm = await renderSongPcm(
      arrangeNotes(1, { [part]: [buildNoteEvent({ note, startTick: 600 })] }),
      mixer,
    );

    expect(getOnsetErrorMs(pcm, 625)).toBeLessThan(1);
  });

  it('are within 1 ms after 5 minutes at 237 BPM in 2/4', async () => {
    const barCount = 593;
    const chords = listIndexes(barCount).map((barIndex) =>
      buildNoteEvent({ startTick: barIndex * 960 + 480, durationTicks: 120 }),
    );
    const pcm = await renderSongPcm(
      arrangeNotes(barCount, { chords }, { tempo: 237, timeSigNum: 2 }),
      mixer,
    );

    // The last note is on beat 1185, and 1185 / 237 is exactly 5 minutes.
    expect(getOnsetErrorMs(pcm, 300_000)).toBeLessThan(1);
  });

  it('are distinct for each of 16 legato sixteenth notes', async () => {
    const chords = listIndexes(16).map((index) =>
      buildNoteEvent({ note: [60, 64, 67][index % 3], startTick: index * 120, durationTicks: 120 }),
    );
    const pcm = await renderSongPcm(arrangeNotes(1, { chords }), mixer);

    expect(detectOnsetsMs(pcm).map((onsetMs) => Math.round(onsetMs / 125))).toEqual(
      listIndexes(16),
    );
  });
});

describe('pitch', () => {
  describe.each(INSTRUMENTS)('of %s', (instrument) => {
    it.each([35, 45, 54, 60, 69, 79, 88, 97, 108])('is within 5 cents on note %d', async (note) => {
      const chords = [buildNoteEvent({ note, durationTicks: 960 })];
      const pcm = await renderSongPcm(arrangeNotes(1, { chords }, { instrument }), mixer);

      expect(Math.abs(measureCentsOffset(pcm, note))).toBeLessThan(5);
    });
  });

  it.each([28, 33, 42, 55, 64])('of the bass is within 5 cents on note %d', async (note) => {
    const bass = [buildNoteEvent({ note, durationTicks: 960 })];
    const pcm = await renderSongPcm(arrangeNotes(1, { bass }), mixer);

    expect(Math.abs(measureCentsOffset(pcm, note))).toBeLessThan(5);
  });
});

describe.each(INSTRUMENTS)('level of %s', (instrument) => {
  it('stays under full scale with 8 notes, bass and drums at velocity 127', async () => {
    const buildEvents = (notes: number[]) =>
      notes.map((note) => buildNoteEvent({ note, velocity: 127 }));
    const parts = {
      chords: buildEvents([48, 52, 55, 60, 64, 67, 72, 76]),
      bass: buildEvents([36]),
      drums: buildEvents(Object.values(DRUM_NOTES)),
    };
    const pcm = await renderSongPcm(arrangeNotes(1, parts, { instrument }), mixer);

    expect(getPeak(pcm)).toBeLessThan(0.9 * PCM_FULL_SCALE);
  });

  it('is between -19 and -14 dBFS RMS for a triad with bass and drums at velocity 90', async () => {
    const pcm = await renderSongPcm(
      arrangeWithBassAndDrums([{ velocity: 90 }], { instrument }),
      mixer,
    );

    const levelDbfs = 20 * Math.log10(getRms(pcm) / PCM_FULL_SCALE);
    expect(levelDbfs).toBeGreaterThan(-19);
    expect(levelDbfs).toBeLessThan(-14);
  });
});

describe('continuity', () => {
  // A bar is 16202.53 frames, so adjacent bars round the start of a mid-bar note differently.
  const song = { instrument: 'electricPiano', tempo: 237, timeSigNum: 2 } as const;
  const barDurationMs = (2 * 60_000) / song.tempo;

  it.each([1, 2, 3, 4])('has no click where a held note crosses bar line %d', async (barIndex) => {
    const chords = [buildNoteEvent({ velocity: 127, startTick: 480, durationTicks: 4 * 960 })];
    const pcm = await renderSongPcm(arrangeNotes(5, { chords }, song), mixer);

    const joinMs = barIndex * barDurationMs;
    const referenceCurvature = getMaxCurvature(slicePcm(pcm, joinMs - 40, joinMs - 10));
    expect(getMaxCurvature(slicePcm(pcm, joinMs - 10, joinMs + 10))).toBeLessThan(
      1.5 * referenceCurvature,
    );
  });

  it('has no click while the limiter holds down a loud chord', async () => {
    const chords = [48, 52, 55, 60, 64, 67, 72, 76].map((note) =>
      buildNoteEvent({ note, velocity: 127, durationTicks: 3 * 960 }),
    );
    const pcm = await renderSongPcm(arrangeNotes(3, { chords }, song), mixer);

    const referenceCurvature = getMaxCurvature(slicePcm(pcm, 100, 250));
    expect(getMaxCurvature(slicePcm(pcm, 250, 1800))).toBeLessThan(1.5 * referenceCurvature);
  });

  it('has no click where a release tail wraps from the end of a loop to its start', async () => {
    const chords = [buildNoteEvent({ velocity: 127, startTick: 240, durationTicks: 720 })];
    const arrangement = arrangeNotes(1, { chords }, song);
    const clip = await mixer.renderLoop(arrangement, getFullRange(arrangement));
    const pcm = decodeClip(clip?.chunks ?? []);

    const join = Int16Array.of(...pcm.subarray(-320), ...pcm.subarray(0, 320));
    expect(getMaxCurvature(join)).toBeLessThan(1.5 * getMaxCurvature(pcm.subarray(-1280, -320)));
  });

  it.each(INSTRUMENTS)('fades 16 beats at 40 BPM to silence on %s', async (instrument) => {
    const chords = [buildNoteEvent({ note: 50, velocity: 127, durationTicks: 16 * 480 })];
    const pcm = await renderSongPcm(arrangeNotes(4, { chords }, { instrument, tempo: 40 }), mixer);

    const lastAudibleFrame = pcm.findLastIndex((value) => value !== 0);
    expect(getPeak(pcm.subarray(lastAudibleFrame - 640, lastAudibleFrame))).toBeLessThan(10);
  });
});
