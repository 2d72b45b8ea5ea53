import { screen } from '@testing-library/react-native';

import { launchApp, openTab, pressButton, TABLET_WINDOW } from '../support/app';
import { createTestServices } from '../support/testServices';

it('restores on a new tablet a Lifetime purchase that was made on a phone', async () => {
  const services = createTestServices();
  services.billing.settings.restoresLifetime = true;
  await launchApp({ services, window: TABLET_WINDOW });
  await openTab('Settings');
  expect(screen.getByText('Free plan')).toBeOnTheScreen();

  await pressButton('Restore purchases');

  expect(screen.getByText('Pro · Lifetime')).toBeOnTheScreen();
});
