import { getPeak } from '../../../test/support/audio';
import { limitPeaks } from '../limiter';
import { PCM_FULL_SCALE } from '../wav';

const LEVEL = 10_000;
const SPIKE_FRAME = 1000;

function limitSpike(spikeValue: number): Float32Array {
  const mix = new Float32Array(32_000).fill(LEVEL);
  mix[SPIKE_FRAME] = spikeValue;
  limitPeaks(mix);
  return mix;
}

describe('limitPeaks', () => {
  it('leaves a peak under the ceiling unchanged', () => {
    expect(limitSpike(29_000)[SPIKE_FRAME]).toBe(29_000);
  });

  it.each([200_000, -200_000])('brings a spike of %d under full scale', (spikeValue) => {
    expect(getPeak(limitSpike(spikeValue))).toBeLessThan(PCM_FULL_SCALE);
  });

  it('lowers the gain by less than 1% per frame ahead of a spike', () => {
    const attack = limitSpike(200_000).subarray(0, SPIKE_FRAME);
    const steps = attack.subarray(1).map((value, frame) => value - attack[frame]);

    expect(getPeak(steps)).toBeLessThan(LEVEL / 100);
  });

  it('returns to unity gain after a spike', () => {
    expect(limitSpike(200_000).at(-1)).toBe(LEVEL);
  });
});
