import { DRUM_PRESETS, getDrumPreset } from '../../../seed/factoryPresets';
import { TIME_SIG_NUM_RANGE } from '../../../types/limits';
import type { Meter } from '../../../types/song';
import { listIntegers } from '../../../utils/numbers';
import { hasDrumHit, listBarStepIndexes, matchesMeter } from '../drumPatterns';

const METERS = listIntegers(TIME_SIG_NUM_RANGE).flatMap((timeSigNum): Meter[] => [
  { timeSigNum, timeSigDen: 4 },
  { timeSigNum, timeSigDen: 8 },
]);

function formatPopSnare(meter: Meter) {
  return listBarStepIndexes(meter)
    .map((stepIndex) => (hasDrumHit(getDrumPreset('pop'), 'snare', stepIndex) ? 'x' : '.'))
    .join('');
}

describe('the steps of a bar', () => {
  it('hold the whole pattern in 4/4', () => {
    expect(formatPopSnare({ timeSigNum: 4, timeSigDen: 4 })).toBe('....x.......x...');
  });

  it('cut the pattern in a shorter bar', () => {
    expect(formatPopSnare({ timeSigNum: 5, timeSigDen: 8 })).toBe('....x.....');
  });

  it('wrap the pattern in a longer bar', () => {
    expect(formatPopSnare({ timeSigNum: 6, timeSigDen: 4 })).toBe('....x.......x.......x...');
  });
});

describe('matchesMeter', () => {
  it.each(METERS)('accepts a factory preset for $timeSigNum/$timeSigDen', (meter) => {
    expect(DRUM_PRESETS.some((drumPreset) => matchesMeter(drumPreset, meter))).toBe(true);
  });
});
