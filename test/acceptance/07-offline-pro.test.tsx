import { screen } from '@testing-library/react-native';

import { launchApp, openTab, pressButton, pressControl, restartApp } from '../support/app';
import { buyPlan } from '../support/paywall';

it('keeps a Pro feature unlocked for a subscriber who restarts the app offline', async () => {
  const services = await launchApp();
  await openTab('Settings');
  await pressButton('See Pro plans');
  await buyPlan('Monthly');

  services.billing.settings.outcome = 'offline';
  await restartApp(services);
  await pressButton('Strum, Up');
  await pressControl('radio', 'Harp');

  expect(screen.getByRole('radio', { name: 'Harp' })).toBeChecked();
});
