import { screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import {
  advanceTime,
  launchApp,
  pressButton,
  restartApp,
  runAndSettle,
} from '../../../../test/support/app';
import { pressHardwareBack } from '../../../../test/support/interactions';
import { launchSettings } from '../../../../test/support/settings';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const FIRST_TITLE = 'Tap a pad, play a chord';
/** The second clip plays four chords, each for two beats at 72 BPM. */
const CHORD_DURATION_MS = 1667;

beforeEach(() => {
  jest.mocked(useReducedMotion).mockReturnValue(false);
  jest.mocked(AppState.addEventListener).mockClear();
});

function launchTour() {
  return launchApp({ settings: { isTourCompleted: false } });
}

async function launchVoicingsClip() {
  const services = await launchTour();
  await pressButton('Next');
  return services;
}

async function replayTour(options = {}) {
  await launchSettings(options);
  await pressButton('Replay tour');
}

async function pressNext(pressCount) {
  for (let index = 0; index < pressCount; index += 1) await pressButton('Next');
}

function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}

/** Includes clips and covered routes, which screen readers skip. */
function countMountedTexts(text) {
  return screen.queryAllByText(text, { includeHiddenElements: true }).length;
}

describe('navigation', () => {
  it.each([
    [0, FIRST_TITLE],
    [1, 'Find a chord by ear'],
    [2, 'Arrange a whole song'],
    [3, 'Send it out'],
  ])('after %i presses of Next shows "%s"', async (pressCount, expectedTitle) => {
    await launchTour();

    await pressNext(pressCount);

    expect(queryHeading(expectedTitle)).toBeOnTheScreen();
  });

  it('shows the previous clip on Previous', async () => {
    await launchVoicingsClip();

    await pressButton('Previous');

    expect(queryHeading(FIRST_TITLE)).toBeOnTheScreen();
  });

  it('ends on Jam with an empty palette', async () => {
    await launchTour();
    await pressNext(3);

    await pressButton('Start playing');

    expect(screen.getByRole('button', { name: 'Add chord' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: / pad$/ })).toBeNull();
  });

  it('removes the tour from the stack on Skip', async () => {
    await launchTour();

    await pressButton('Skip');

    expect(countMountedTexts(FIRST_TITLE)).toBe(0);
  });

  it('opens on Jam after Skip and a restart', async () => {
    const services = await launchTour();
    await pressButton('Skip');

    await restartApp(services);

    expect(queryHeading('Jam')).toBeOnTheScreen();
  });
});

describe('replay', () => {
  it('ends on Jam with the existing pads', async () => {
    await replayTour({ padVoicingIds: ['d-major-close'] });

    await pressButton('Skip');

    expect(screen.getByRole('button', { name: 'D pad' })).toBeOnTheScreen();
  });

  it('leaves one Tabs route and no Tour route', async () => {
    await replayTour();

    await pressButton('Skip');

    expect(countMountedTexts('Chord Factory')).toBe(1);
    expect(countMountedTexts(FIRST_TITLE)).toBe(0);
  });
});

describe('animation', () => {
  it('advances to the next chord without sound', async () => {
    const { audio } = await launchVoicingsClip();

    await advanceTime(CHORD_DURATION_MS);

    expect(countMountedTexts('Bluesy')).toBe(1);
    expect(audio.getStartedPlayers()).toEqual([]);
  });

  it('loops to the first chord', async () => {
    await launchVoicingsClip();
    await advanceTime(3 * CHORD_DURATION_MS);
    expect(countMountedTexts('Shimmering')).toBe(1);

    await advanceTime(CHORD_DURATION_MS);

    expect(countMountedTexts('Dreamy')).toBe(1);
  });

  it('follows audio that starts late', async () => {
    const { audio } = await launchVoicingsClip();
    audio.device.startLatencyMs = CHORD_DURATION_MS;
    await pressButton('Hear it');

    await advanceTime(2.5 * CHORD_DURATION_MS);

    expect(countMountedTexts('Bluesy')).toBe(1);
  });

  it('shows a still frame under reduced motion', async () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);
    await launchVoicingsClip();

    await advanceTime(CHORD_DURATION_MS);

    expect(countMountedTexts('Dreamy')).toBe(1);
  });

  it('hides the controls of a clip from screen readers', async () => {
    await launchVoicingsClip();

    const label = 'Play Cmaj7, open';
    expect(screen.getByLabelText(label, { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.queryByLabelText(label)).toBeNull();
  });
});

describe('sound', () => {
  it.each([0, 1, 2, 3])('plays audible samples for clip %i', async (clipIndex) => {
    const { audio } = await launchTour();
    await pressNext(clipIndex);

    await pressButton('Hear it');

    const [player] = audio.getPlayingPlayers();
    expect(player.getPcm().some((sample) => sample > 1000)).toBe(true);
  });

  it.each(['Stop', 'Next', 'Previous', 'Skip'])('stops on %s', async (buttonName) => {
    const { audio } = await launchVoicingsClip();
    await pressButton('Hear it');

    await pressButton(buttonName);

    expect(audio.getPlayingPlayers()).toEqual([]);
  });

  it('stops in the background', async () => {
    const { audio } = await launchTour();
    await pressButton('Hear it');

    const { calls } = jest.mocked(AppState.addEventListener).mock;
    await runAndSettle(() => calls.forEach(([, listener]) => listener('background')));

    expect(audio.getPlayingPlayers()).toEqual([]);
  });

  it('offers "Hear it" again after the audio ends', async () => {
    await launchVoicingsClip();
    await pressButton('Hear it');

    await advanceTime(5 * CHORD_DURATION_MS);

    expect(screen.getByRole('button', { name: 'Hear it' })).toBeOnTheScreen();
  });
});

if (Platform.OS === 'android') {
  describe('Android back button', () => {
    it('shows the previous clip', async () => {
      await launchVoicingsClip();

      await pressHardwareBack();

      expect(queryHeading(FIRST_TITLE)).toBeOnTheScreen();
    });

    it('returns to Settings from the first clip of a replay', async () => {
      await replayTour();

      await pressHardwareBack();

      expect(queryHeading('Settings')).toBeOnTheScreen();
    });
  });
}
