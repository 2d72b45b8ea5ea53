import { screen, within } from '@testing-library/react-native';

import { launchApp, PHONE_WINDOW, TABLET_WINDOW } from '../support/app';

function countSlotsPerRow(): number[] {
  return screen.getAllByTestId('pad-row').map((row) => within(row).getAllByRole('button').length);
}

// Jest computes no layout, so test/e2e/jam.spec.ts compares the sizes.
describe('the pad grid', () => {
  it('is 4×4 on a tablet', async () => {
    await launchApp({ window: TABLET_WINDOW, padVoicingIds: ['c-major-close'] });
    expect(countSlotsPerRow()).toEqual([4, 4, 4, 4]);
  });

  it('is 4×2 on a phone', async () => {
    await launchApp({ window: PHONE_WINDOW, padVoicingIds: ['c-major-close'] });
    expect(countSlotsPerRow()).toEqual([4, 4]);
  });
});
