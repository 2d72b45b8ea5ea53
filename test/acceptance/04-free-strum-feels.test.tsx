import { screen } from '@testing-library/react-native';

import { launchApp, pressButton, pressControl } from '../support/app';
import { buyPlan, queryPaywall } from '../support/paywall';

describe('the strum picker of a free user', () => {
  beforeEach(async () => {
    await launchApp();
    await pressButton('Strum, Up');
  });

  it('locks every feel except Block, Up and Down', () => {
    expect(screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel)).toEqual([
      'Block',
      'Up',
      'Down',
      'Alternate, locked',
      'Slow Up, locked',
      'Slow Down, locked',
      'Flick, locked',
      'Harp, locked',
      'Bass First, locked',
    ]);
  });

  it('selects a free feel', async () => {
    await pressControl('radio', 'Down');
    expect(screen.getByRole('radio', { name: 'Down' })).toBeChecked();
  });

  it('opens the Paywall instead of selecting a locked feel', async () => {
    await pressControl('radio', 'Harp, locked');
    expect(queryPaywall()).toBeOnTheScreen();
    await pressButton('Close');
    expect(screen.getByRole('radio', { name: 'Up' })).toBeChecked();
  });

  it('selects the locked feel after a purchase', async () => {
    await pressControl('radio', 'Harp, locked');
    await buyPlan();
    expect(screen.getByRole('radio', { name: 'Harp' })).toBeChecked();
  });
});
