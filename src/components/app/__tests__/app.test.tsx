import { screen } from '@testing-library/react-native';

import { allowConsoleErrors, launchApp, openTab, pressButton } from '../../../../test/support/app';
import { buildSongWithCards } from '../../../../test/support/songBuilders';
import { launchEditor, playSong } from '../../../../test/support/songEditor';
import { createTestServices } from '../../../../test/support/testServices';
import { THEME_PRESETS } from '../../../theme/themes';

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

  it('applies the stored theme to the system UI', async () => {
    const { device } = await launchApp({ settings: { themePresetId: 'light' } });

    expect(device.setSystemTheme).toHaveBeenLastCalledWith(THEME_PRESETS.light);
  });

  it('does not wait for the app store', async () => {
    const services = createTestServices();
    services.billing.settings.delayMs = 60_000;

    await launchApp({ services });

    expect(screen.getByRole('heading', { name: 'Jam' })).toBeOnTheScreen();
  });
});

describe('failed app launch', () => {
  beforeEach(allowConsoleErrors);

  it('logs the error', async () => {
    await launchApp({ services: createServicesThatFailToOpenOnce() });

    expect(console.error).toHaveBeenCalledWith(
      'Loading the stores failed:',
      expect.objectContaining({ message: 'unable to open database file' }),
    );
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

describe('error boundary', () => {
  /** Settings reads `appVersion` while it renders. */
  function triggerRenderError(device) {
    allowConsoleErrors();
    Object.defineProperty(device, 'appVersion', {
      get() {
        throw new Error('appVersion is unavailable');
      },
    });
    return openTab('Settings');
  }

  it('stops the song that is playing', async () => {
    const { audio, device } = await launchEditor(buildSongWithCards([{ beats: 16 }]));
    await playSong();
    expect(audio.getPlayingPlayers()).toHaveLength(1);

    await triggerRenderError(device);

    expect(audio.getPlayingPlayers()).toHaveLength(0);
  });

  it('returns to Jam on Try again', async () => {
    const { device } = await launchApp();
    await triggerRenderError(device);

    await pressButton('Try again');

    expect(screen.getByRole('heading', { name: 'Jam' })).toBeOnTheScreen();
  });
});
