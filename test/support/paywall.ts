import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from './app';

export function queryPaywall() {
  return screen.queryByRole('heading', { name: 'Chordlark Pro' });
}

/** Buys a plan on the open Paywall. The default, Annual, starts the trial. */
export async function buyPlan(planName: 'Monthly' | 'Annual' | 'Lifetime' = 'Annual') {
  await pressControl('radio', new RegExp(`^${planName},`));
  await pressButton(new RegExp(`^Buy ${planName}`));
}
