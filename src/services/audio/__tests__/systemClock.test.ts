import { systemClock } from '../systemClock';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('systemClock', () => {
  it('limits a frame loop to 125 callbacks per second without a display', () => {
    const handleFrame = jest.fn((): void => void systemClock.requestFrame(handleFrame));
    systemClock.requestFrame(handleFrame);
    jest.advanceTimersByTime(1000);
    expect(handleFrame).toHaveBeenCalledTimes(125);
  });
});
