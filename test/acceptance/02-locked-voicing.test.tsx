import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/app';
import { launchChordFactory } from '../support/chordFactory';
import { queryPaywall } from '../support/paywall';

describe('a free user who taps a locked voicing in Chord Factory', () => {
  beforeEach(async () => {
    await launchChordFactory();
    await pressButton('Cmaj7, Dreamy · open, locked');
  });

  it('sees the Paywall', () => {
    expect(queryPaywall()).toBeOnTheScreen();
  });

  it('is back in Chord Factory after closing the Paywall', async () => {
    await pressButton('Close');

    expect(queryPaywall()).toBeNull();
    expect(screen.getByRole('heading', { name: 'Chord Factory' })).toBeOnTheScreen();
  });
});
