import { createHash } from 'node:crypto';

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
  renderSongPcm,
  slicePcm,
} from '../../../test/support/audio';
import type { Arrangement } from '../../types/arrangement';
import type { ChordCard, Song } from '../../types/song';
import { createMixerCaches } from '../pcmCache';
import { FRAMES_PER_MS } from '../wav';

const C_MAJOR = { voicingId: 'c-major-close' };
const A_MINOR = { voicingId: 'a-minor-close' };
const G_MAJOR = { voicingId: 'g-major-close' };
const fourBars = arrangeWithBassAndDrums([C_MAJOR, A_MINOR, C_MAJOR, A_MINOR]);
const fourBarRange = getFullRange(fourBars);
/** 101 bars of 6 s. */
const overTenMinutes = arrangeNotes(101, {}, { tempo: 40 });
const mixer = createTestMixer();

/** Jest compares large arrays slowly. */
function hashPcm(pcm: Int16Array): string {
  return createHash('sha256').update(pcm).digest('hex');
}

describe('renderSong', () => {
  it('returns a header, one chunk per bar and the release tails', async () => {
    const clip = await mixer.renderSong(fourBars, fourBarRange);

    expect(clip?.chunks.map((chunk) => chunk.length)).toEqual([
      44, 128_000, 128_000, 128_000, 128_000, 19_200,
    ]);
  });

  it('contains only the notes of a range that starts and ends mid-bar', async () => {
    const chords = [0, 1440, 2400].map((startTick) => buildNoteEvent({ startTick }));
    const clip = await mixer.renderSong(arrangeNotes(2, { chords }), {
      startTick: 960,
      durationTicks: 1440,
    });

    expect(detectOnsetsMs(decodeClip(clip?.chunks ?? [])).map(Math.round)).toEqual([500]);
  });

  it('pads a short range to one second', async () => {
    const clip = await mixer.renderSong(fourBars, { startTick: 0, durationTicks: 480 });

    expect(clip?.durationMs).toBeCloseTo(1000);
  });

  it('ends on the last bar line that fits in 10 minutes', async () => {
    const clip = await mixer.renderSong(overTenMinutes, getFullRange(overTenMinutes));

    expect(clip?.range).toEqual({ startTick: 0, durationTicks: 99 * 1920 });
    expect(clip?.isTruncated).toBe(true);
  });

  it('counts the 10 minutes from the start of the range', async () => {
    const clip = await mixer.renderSong(overTenMinutes, {
      startTick: 99 * 1920,
      durationTicks: 2 * 1920,
    });

    expect(clip?.isTruncated).toBe(false);
  });

  it('reports progress after each bar', async () => {
    const onProgress = jest.fn();
    await mixer.renderSong(fourBars, fourBarRange, { onProgress });

    expect(onProgress.mock.calls.flat()).toEqual([0.2, 0.4, 0.6, 0.8, 1]);
  });

  it('stops and resolves with null when aborted', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());

    expect(
      await mixer.renderSong(fourBars, fourBarRange, { signal: controller.signal, onProgress }),
    ).toBeNull();
    expect(onProgress).toHaveBeenCalledTimes(1);
  });

  it('yields to the UI after about 8 ms of work', async () => {
    let timeMs = 0;
    const yieldTimesMs: number[] = [];
    const yieldToUi = async () => {
      yieldTimesMs.push(timeMs);
    };
    await renderSongPcm(fourBars, createTestMixer({ getTimeMs: () => timeMs++, yieldToUi }));

    expect(yieldTimesMs.slice(0, 3)).toEqual([9, 18, 27]);
  });
});

describe('renderLoop', () => {
  it('repeats an 8 s range 8 times to reach 60 s', async () => {
    const clip = await mixer.renderLoop(fourBars, fourBarRange);

    expect(decodeClip(clip?.chunks ?? []).length).toBe(64_000 * FRAMES_PER_MS);
  });

  it('gives the first pass the same release tails as the second', async () => {
    const clip = await mixer.renderLoop(fourBars, { startTick: 1920, durationTicks: 3840 });
    const pcm = decodeClip(clip?.chunks ?? []);

    expect(hashPcm(slicePcm(pcm, 0, 4000))).toBe(hashPcm(slicePcm(pcm, 4000, 8000)));
  });

  it('omits the release tail of a note before the range', async () => {
    const arrangement = arrangeNotes(2, { chords: [buildNoteEvent({ startTick: 1440 })] });
    const clip = await mixer.renderLoop(arrangement, arrangement.bars[1]);

    expect(getPeak(slicePcm(decodeClip(clip?.chunks ?? []), 0, 100))).toBe(0);
  });

  it('rejects an empty range', async () => {
    await expect(mixer.renderLoop(fourBars, { startTick: 0, durationTicks: 0 })).rejects.toThrow(
      'must be positive',
    );
  });
});

describe('streamSong', () => {
  it('writes the same audio as renderSong', async () => {
    const writeChunk = jest.fn();
    await mixer.streamSong(fourBars, writeChunk);

    expect(hashPcm(decodeClip(writeChunk.mock.calls.flat()))).toBe(
      hashPcm(await renderSongPcm(fourBars)),
    );
  });

  it('writes every bar of a song longer than 10 minutes', async () => {
    const writeChunk = jest.fn();
    await mixer.streamSong(overTenMinutes, writeChunk);

    expect(writeChunk.mock.calls.length).toBe(1 + 101 + 1);
  });

  it('rejects when a write fails', async () => {
    const writeChunk = jest
      .fn()
      .mockResolvedValueOnce(undefined)
      .mockRejectedValue(new Error('ENOSPC'));

    await expect(mixer.streamSong(fourBars, writeChunk)).rejects.toThrow('ENOSPC');
  });
});

describe('bar cache', () => {
  const disabledCache = { get: () => undefined, set: () => {}, calculatedSize: 0 };
  const uncachedMixer = createTestMixer(
    {},
    { barCache: disabledCache, drumBarCache: disabledCache, noteCache: disabledCache },
  );
  const cards = [C_MAJOR, { ...A_MINOR, beats: 6 }, { ...G_MAJOR, beats: 2 }, C_MAJOR, C_MAJOR];

  it.each<[string, Partial<ChordCard>, Partial<Song>]>([
    ['nothing', {}, {}],
    ['a voicing', G_MAJOR, {}],
    ['a velocity', { velocity: 127 }, {}],
    ['a strum feel', { strumFeelId: 'harp' }, {}],
    ['a feel mode', { feelMode: 'Gate' }, {}],
    ['the tempo', {}, { tempo: 236 }],
    ['the meter', {}, { timeSigNum: 3 }],
    ['the instrument', {}, { instrument: 'guitar' }],
  ])('gives the uncached audio after a change of %s', async (_, cardChange, songChange) => {
    await renderSongPcm(arrangeWithBassAndDrums(cards, { tempo: 237 }), mixer);
    const edited = arrangeWithBassAndDrums([{ ...cards[0], ...cardChange }, ...cards.slice(1)], {
      tempo: 237,
      ...songChange,
    });

    expect(hashPcm(await renderSongPcm(edited, mixer))).toBe(
      hashPcm(await renderSongPcm(edited, uncachedMixer)),
    );
  });

  it('does not mix the drums again for new chords', async () => {
    const caches = createMixerCaches();
    const cachingMixer = createTestMixer({}, caches);
    await renderSongPcm(arrangeWithBassAndDrums([C_MAJOR]), cachingMixer);
    const setEntry = jest.spyOn(caches.drumBarCache, 'set');
    await renderSongPcm(arrangeWithBassAndDrums([G_MAJOR]), cachingMixer);

    expect(setEntry).not.toHaveBeenCalled();
  });

  describe('after prefillCache', () => {
    async function measureMixedDurationMs(arrangement: Arrangement): Promise<number> {
      const caches = createMixerCaches();
      const prefilledMixer = createTestMixer({}, caches);
      await prefilledMixer.prefillCache(fourBars, fourBarRange);
      const setEntry = jest.spyOn(caches.barCache, 'set');
      await renderSongPcm(arrangement, prefilledMixer);
      return setEntry.mock.calls.reduce((sum, [, pcm]) => sum + pcm.length / FRAMES_PER_MS, 0);
    }

    it('mixes nothing for the same song', async () => {
      expect(await measureMixedDurationMs(fourBars)).toBe(0);
    });

    it('mixes only an edited 2 s bar and its release tails', async () => {
      const edited = arrangeWithBassAndDrums([C_MAJOR, G_MAJOR, C_MAJOR, A_MINOR]);

      expect(await measureMixedDurationMs(edited)).toBeLessThan(2400);
    });
  });
});
