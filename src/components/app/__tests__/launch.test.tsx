import { screen } from '@testing-library/react-native';

import { launchApp, pressButton } from '../../../../test/support/app';
import { createTestServices } from '../../../../test/support/testServices';

function createServicesThatFailToOpenOnce() {
  const services = createTestServices();
  const openSqlDatabase = jest
    .fn(services.openSqlDatabase)
    .mockRejectedValueOnce(new Error('unable to open database file'));
  return { ...services, openSqlDatabase };
}

describe('app launch', () => {
  it('hides the splash screen once the stores have loaded', async () => {
    const { device } = await launchApp();

    expect(device.hideSplashScreen).toHaveBeenCalled();
  });

  it('does not wait for the app store', async () => {
    const services = createTestServices();
    services.billing.settings.delayMs = 60_000;

    await launchApp({ services });

    expect(screen.getByRole('heading', { name: 'Jam' })).toBeOnTheScreen();
  });

  it('explains a database that fails to open', async () => {
    await launchApp({ services: createServicesThatFailToOpenOnce() });

    expect(screen.getByText("Couldn't open your songs")).toBeOnTheScreen();
  });

  it('opens the app when the retry succeeds', async () => {
    await launchApp({ services: createServicesThatFailToOpenOnce() });

    await pressButton('Try again');

    expect(screen.getByRole('heading', { name: 'Jam' })).toBeOnTheScreen();
  });

  it('asks for an update when the database has a newer version', async () => {
    const services = createTestServices();
    await services.sqlite.execAsync('PRAGMA user_version = 99');

    await launchApp({ services });

    expect(screen.getByText('Update Chordlark')).toBeOnTheScreen();
  });
});
