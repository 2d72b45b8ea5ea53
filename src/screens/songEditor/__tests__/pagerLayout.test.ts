import { getCardColumnCount, getPagerLayout } from '../sections/pagerLayout';

describe('getPagerLayout', () => {
  it.each([
    [1, 360],
    [2, 820],
    [3, 1180],
  ])('shows %i of 5 sections at width %i', (expected, windowWidth) => {
    expect(getPagerLayout(windowWidth, 5).visiblePanelCount).toBe(expected);
  });

  it('gives a single section the width between the margins', () => {
    expect(getPagerLayout(390, 1).panelWidth).toBe(358);
  });
});

describe('getCardColumnCount', () => {
  it.each([
    [2, 324, 1],
    [1, 324, 2],
    [4, 788, 1],
  ])('returns %i for panelWidth %i at fontScale %i', (expected, panelWidth, fontScale) => {
    expect(getCardColumnCount(panelWidth, fontScale)).toBe(expected);
  });
});
