import { createVelocityReader } from '../pads/touchVelocity';

describe('createVelocityReader', () => {
  it.each([
    [1, 127],
    [0.5, 84],
    [0, 40],
    [1.1, 127],
    [-0.1, 40],
  ])('maps heightRatio %d to velocity %d', (heightRatio, expectedVelocity) => {
    expect(createVelocityReader()({ heightRatio, pressure: null })).toBe(expectedVelocity);
  });

  it('ignores a constant pressure', () => {
    const readVelocity = createVelocityReader();
    readVelocity({ heightRatio: 1, pressure: 0.5 });
    expect(readVelocity({ heightRatio: 0, pressure: 0.5 })).toBe(40);
  });

  it('uses pressure once it has varied', () => {
    const readVelocity = createVelocityReader();
    readVelocity({ heightRatio: 0, pressure: 0.5 });
    expect(readVelocity({ heightRatio: 0, pressure: 1 })).toBe(127);
  });
});
