import { arrangeNotes, buildNoteEvent } from '../../../test/support/arrangementBuilders';
import {
  createTestMixer,
  decodeClip,
  detectOnsetsMs,
  getPeak,
  getRms,
  renderSongPcm,
  slicePcm,
} from '../../../test/support/audio';
import { MIDI_NOTE_RANGE } from '../../types/limits';
import { INSTRUMENTS } from '../../types/song';
import { listIntegers } from '../../utils/numbers';
import { type ChordClipRequest, createSilentClip } from '../clips';
import { getVelocityGain } from '../velocity';
import { SAMPLE_RATE_HZ } from '../wav';

const mixer = createTestMixer();

async function renderClipPcm(overrides: Partial<ChordClipRequest>): Promise<Int16Array> {
  const clip = await mixer.renderChordClip({
    notes: [{ note: 60, offsetMs: 0 }],
    instrument: 'piano',
    durationMs: 500,
    ...overrides,
  });
  return decodeClip(clip.chunks);
}

describe('renderChordClip', () => {
  it('starts a note at its strum offset', async () => {
    const [onsetMs] = detectOnsetsMs(await renderClipPcm({ notes: [{ note: 60, offsetMs: 70 }] }));

    expect(Math.abs(onsetMs - 70)).toBeLessThan(1);
  });

  it('pads a short chord to one second', async () => {
    expect(await renderClipPcm({ durationMs: 100 })).toHaveLength(SAMPLE_RATE_HZ);
  });

  it('includes the whole release of a note that starts late', async () => {
    const pcm = await renderClipPcm({
      notes: [{ note: 48, offsetMs: 300 }],
      instrument: 'electricPiano',
      durationMs: 1500,
    });

    expect(getPeak(pcm.subarray(-8))).toBe(0);
  });

  it.each(INSTRUMENTS)('sounds every note from 0 to 127 on %s', async (instrument) => {
    const silentNotes = [];
    for (const note of listIntegers(MIDI_NOTE_RANGE)) {
      const pcm = await renderClipPcm({
        notes: [{ note, offsetMs: 0 }],
        instrument,
        durationMs: 50,
      });
      if (getPeak(slicePcm(pcm, 0, 100)) < 500) silentNotes.push(note);
    }

    expect(silentNotes).toEqual([]);
  });

  it('matches the level of a song note when scaled by getVelocityGain', async () => {
    const clipPcm = await renderClipPcm({});
    const songPcm = await renderSongPcm(
      arrangeNotes(1, { chords: [buildNoteEvent({ velocity: 64 })] }),
      mixer,
    );

    const levelRatio = getRms(slicePcm(songPcm, 0, 500)) / getRms(slicePcm(clipPcm, 0, 500));
    expect(levelRatio).toBeCloseTo(getVelocityGain(64));
  });
});

describe('createSilentClip', () => {
  it('is one second of silence', () => {
    expect(decodeClip(createSilentClip().chunks)).toEqual(new Int16Array(SAMPLE_RATE_HZ));
  });
});
