import { findLastIndexAtMost } from '../findLastIndexAtMost';

const EVENTS = [{ tick: 10 }, { tick: 20 }, { tick: 20 }, { tick: 30 }];

describe('findLastIndexAtMost', () => {
  it('returns the last of the items that equal maxValue', () => {
    expect(findLastIndexAtMost(EVENTS, 'tick', 20)).toBe(2);
  });

  it('returns the lower item when maxValue lies between two', () => {
    expect(findLastIndexAtMost(EVENTS, 'tick', 19.5)).toBe(0);
  });

  it('returns -1 when every item exceeds maxValue', () => {
    expect(findLastIndexAtMost(EVENTS, 'tick', 9)).toBe(-1);
  });
});
