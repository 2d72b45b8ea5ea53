import { screen } from '@testing-library/react-native';

import { USB_PORT } from '../../../../test/midi.fake';
import {
  advanceTime,
  allowConsoleErrors,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  remountApp,
  runAndSettle,
} from '../../../../test/support/app';
import { buildSongWithCards } from '../../../../test/support/songBuilders';
import { launchEditor, playSong } from '../../../../test/support/songEditor';
import { createTestServices } from '../../../../test/support/testServices';
import { THEME_PRESETS } from '../../../theme/themes';

const CLOCK_START_TIMEOUT_MS = 500;

function createServicesThatFailToOpenOnce() {
  const services = createTestServices();
  const openSqlDatabase = jest
    .fn(services.openSqlDatabase)
    .mockRejectedValueOnce(new Error('unable to open database file'));
  return { ...services, openSqlDatabase };
}

async function launchPlayingSong() {
  const services = await launchEditor(buildSongWithCards([{ beats: 16 }]));
  await playSong();
  expect(services.audio.getPlayingPlayers()).toHaveLength(1);
  return services;
}

async function launchWithRunningMidiClock() {
  const services = await launchApp();
  await runAndSettle(() => services.midiOut.connectOutput(USB_PORT));
  await pressButton('MIDI, connected');
  await pressControl('switch', /^Clock out/);
  await pressButton('Back');
  await pressButton('Start MIDI clock');
  await advanceTime(CLOCK_START_TIMEOUT_MS);
  return services;
}

function listSentMessageTypes(midiOut) {
  return midiOut.getSentMessages().map(({ type }) => type);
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

describe('recreated Android activity', () => {
  it('reuses the open database', async () => {
    const services = createTestServices();
    jest.spyOn(services, 'openSqlDatabase');
    await launchApp({ services });

    await remountApp(services);

    expect(services.openSqlDatabase).toHaveBeenCalledTimes(1);
  });

  it('stops the MIDI clock', async () => {
    const services = await launchWithRunningMidiClock();

    await remountApp(services);

    expect(listSentMessageTypes(services.midiOut)).toContain('stop');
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
    const { audio, device } = await launchPlayingSong();

    await triggerRenderError(device);

    expect(audio.getPlayingPlayers()).toHaveLength(0);
  });

  it('stops the MIDI clock', async () => {
    const { device, midiOut } = await launchWithRunningMidiClock();

    await triggerRenderError(device);

    expect(listSentMessageTypes(midiOut)).toContain('stop');
  });

  it('returns to Jam on Try again', async () => {
    const { device } = await launchApp();
    await triggerRenderError(device);

    await pressButton('Try again');

    expect(screen.getByRole('heading', { name: 'Jam' })).toBeOnTheScreen();
  });
});
