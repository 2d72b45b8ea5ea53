import { formatDuration } from '../formatDuration';

it.each([
  [0, '0:00'],
  [4500, '0:04'],
  [59_999.9999, '1:00'],
  [80_000, '1:20'],
  [4_000_000, '66:40'],
])('formats %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});
