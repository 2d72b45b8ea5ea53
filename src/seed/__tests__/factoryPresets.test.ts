import { TIME_SIG_NUM_RANGE } from '../../types/limits';
import { DRUM_VOICES } from '../../types/presets';
import { listIntegers } from '../../utils/numbers';
import {
  DEFAULT_STRUM_FEEL_ID,
  DRUM_PRESETS,
  getDrumPreset,
  getStrumFeel,
  isDrumPresetId,
  isStrumFeelId,
  STRUM_FEELS,
} from '../factoryPresets';

const METERS = listIntegers(TIME_SIG_NUM_RANGE).flatMap((beats) => [`${beats}/4`, `${beats}/8`]);

describe('strum feels', () => {
  it('keeps the nine IDs that saved songs can refer to', () => {
    expect(STRUM_FEELS.map(({ id }) => id).join(' ')).toBe(
      'block up down alternate slow-up slow-down flick harp bass-first',
    );
  });

  it('marks only Block, Up and Down as free', () => {
    const freeFeels = STRUM_FEELS.filter(({ freeTier }) => freeTier);
    expect(freeFeels.map(({ name }) => name)).toEqual(['Block', 'Up', 'Down']);
  });

  it.each(STRUM_FEELS)('gives $name eight ascending offsets from 0', ({ offsetsMs }) => {
    expect(offsetsMs).toHaveLength(8);
    expect(offsetsMs).toEqual([0, ...offsetsMs.slice(1).sort((left, right) => left - right)]);
  });

  it('gives each feel different offsets', () => {
    expect(new Set(STRUM_FEELS.map(({ offsetsMs }) => offsetsMs.join())).size).toBe(9);
  });

  it('defaults to Up', () => {
    expect(getStrumFeel(DEFAULT_STRUM_FEEL_ID).name).toBe('Up');
  });

  it('recognizes only strum feel IDs', () => {
    expect(['harp', 'pop', 'constructor'].filter(isStrumFeelId)).toEqual(['harp']);
  });

  it('throws on an unknown ID', () => {
    expect(() => getStrumFeel('pop')).toThrow('Unknown strum feel id "pop"');
  });
});

describe('drum presets', () => {
  it('has 20 distinct IDs', () => {
    expect(new Set(DRUM_PRESETS.map(({ id }) => id)).size).toBe(20);
  });

  it('gives each preset a different pattern', () => {
    expect(new Set(DRUM_PRESETS.map(({ steps }) => JSON.stringify(steps))).size).toBe(20);
  });

  it('marks only Pop, Rock and Waltz as free', () => {
    const freePresets = DRUM_PRESETS.filter(({ freeTier }) => freeTier);
    expect(freePresets).toEqual(['pop', 'rock', 'waltz'].map(getDrumPreset));
  });

  it.each(DRUM_PRESETS)('gives $name 16 steps per voice', ({ steps }) => {
    expect(DRUM_VOICES.map((voice) => steps[voice].length)).toEqual([16, 16, 16]);
  });

  it('covers exactly the supported meters', () => {
    expect(new Set(DRUM_PRESETS.flatMap(({ meters }) => meters))).toEqual(new Set(METERS));
  });

  it('recognizes only drum preset IDs', () => {
    expect(['harp', 'pop', 'constructor'].filter(isDrumPresetId)).toEqual(['pop']);
  });

  it('throws on an unknown ID', () => {
    expect(() => getDrumPreset('harp')).toThrow('Unknown drum preset id "harp"');
  });
});
