import type { StrumFeel } from '../../types/presets';
import { getStrumNotes } from '../strum';

function buildStrumFeel(direction: StrumFeel['direction']): StrumFeel {
  return { id: 'test', name: 'Test', freeTier: true, direction, offsetsMs: [0, 40, 80] };
}

describe('getStrumNotes', () => {
  it.each([
    ['up', 1, [60, 64, 67]],
    ['down', 0, [67, 64, 60]],
    ['alt', 2, [60, 64, 67]],
    ['alt', 3, [67, 64, 60]],
  ] as const)(
    'orders the notes for %s at strumIndex %i',
    (direction, strumIndex, expectedNotes) => {
      const strumNotes = getStrumNotes([60, 64, 67], buildStrumFeel(direction), strumIndex, 2000);
      expect(strumNotes.map(({ note }) => note)).toEqual(expectedNotes);
    },
  );

  it('clamps offsets to 25% of durationMs', () => {
    const strumNotes = getStrumNotes([60, 64, 67], buildStrumFeel('up'), 0, 200);
    expect(strumNotes.map(({ offsetMs }) => offsetMs)).toEqual([0, 40, 50]);
  });
});
