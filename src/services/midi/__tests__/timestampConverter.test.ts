import { createTimestampConverter } from '../timestampConverter';

function createConverter() {
  const nativeClock = { offsetMs: 1000 };
  const getNativeTimeMs = jest.fn(() => performance.now() + nativeClock.offsetMs);
  return {
    nativeClock,
    getNativeTimeMs,
    convertTimestamp: createTimestampConverter(getNativeTimeMs),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('createTimestampConverter', () => {
  it('discards a sample that a stall delayed', () => {
    const delaysMs = [40, 0, 15];
    const convertTimestamp = createTimestampConverter(() => {
      const nativeTimeMs = performance.now() + 1000;
      jest.advanceTimersByTime(delaysMs.shift() ?? 0);
      return nativeTimeMs;
    });
    expect(convertTimestamp(500)).toBe(1500);
  });

  it('keeps the offset when a later measurement differs by less than the tolerance', () => {
    const { nativeClock, convertTimestamp } = createConverter();
    nativeClock.offsetMs = 1000.3;
    jest.advanceTimersByTime(60_000);
    expect(convertTimestamp(500)).toBe(1500);
  });

  it('adopts a new offset after the clocks diverge', () => {
    const { nativeClock, convertTimestamp } = createConverter();
    nativeClock.offsetMs = 9000;
    jest.advanceTimersByTime(60_000);
    expect(convertTimestamp(500)).toBe(9500);
  });

  it('does not read the native clock for each timestamp', () => {
    const { getNativeTimeMs, convertTimestamp } = createConverter();
    getNativeTimeMs.mockClear();
    convertTimestamp(500);
    expect(getNativeTimeMs).not.toHaveBeenCalled();
  });
});
