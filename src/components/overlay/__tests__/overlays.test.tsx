import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  advanceTime,
  enterText,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  runAndSettle,
} from '../../../../test/support/app';
import { listOverlayTitles } from '../../../../test/support/elements';
import { pressHardwareBack } from '../../../../test/support/interactions';
import { queryPaywall } from '../../../../test/support/paywall';
import { buildSong } from '../../../../test/support/songBuilders';
import { chooseSongAction, launchSongList } from '../../../../test/support/songList';

const OPENING_DURATION_MS = 500;

function pressBackdrop() {
  const backdrop = screen.getByTestId('overlay-backdrop', { includeHiddenElements: true });
  return runAndSettle(() => fireEvent.press(backdrop));
}

async function openStrumFeelSheet() {
  const services = await launchApp();
  await pressButton(/^Strum,/);
  return services;
}

async function openRenameDialog() {
  const services = await launchSongList({ songs: [buildSong({ name: 'Night Drive' })] });
  await chooseSongAction('Night Drive', 'Rename');
  return services;
}

async function showAddedToJamToast() {
  await launchApp();
  await openTab('Chord Factory');
  await pressButton('Add C, close');
  await pressButton('Add to Jam');
}

function getFocusedText({ setScreenReaderFocus }) {
  const [element] = setScreenReaderFocus.mock.lastCall;
  return element.props.children;
}

describe('sheet', () => {
  it('moves the screen reader focus to its title', async () => {
    const { device } = await openStrumFeelSheet();
    await advanceTime(OPENING_DURATION_MS);
    expect(getFocusedText(device)).toBe('Strum feel');
  });

  it('hides the screen beneath it from screen readers', async () => {
    await openStrumFeelSheet();
    expect(screen.queryByRole('heading', { name: 'Jam' })).toBeNull();
  });

  it('closes when the backdrop is pressed', async () => {
    await openStrumFeelSheet();
    await pressBackdrop();
    expect(listOverlayTitles()).toEqual([]);
  });

  it('closes when a toast opens another tab', async () => {
    await showAddedToJamToast();
    await pressButton('Add C, close');
    await pressButton('Open');
    expect(listOverlayTitles()).toEqual([]);
  });
});

describe('dialog', () => {
  it('moves the screen reader focus to its title', async () => {
    const { device } = await openRenameDialog();
    await advanceTime(OPENING_DURATION_MS);
    expect(getFocusedText(device)).toBe('Rename song');
  });

  it('keeps typed text when the backdrop is pressed', async () => {
    await openRenameDialog();
    await enterText('Name', 'Morning Drive');
    await pressBackdrop();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Morning Drive');
  });
});

describe('toast', () => {
  it('is dismissed by a press', async () => {
    await showAddedToJamToast();
    await pressControl('alert', /Jam/);
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

if (Platform.OS === 'android') {
  describe('Android back button', () => {
    it('closes only the top overlay', async () => {
      await launchApp({ padVoicingIds: ['c-major-close'] });
      await pressButton('Jam menu');
      await pressButton('Remove all pads');
      await pressHardwareBack();
      expect(listOverlayTitles()).toEqual(['Your pads']);
    });

    it('closes the Paywall and keeps the sheet beneath it', async () => {
      await openStrumFeelSheet();
      await pressControl('radio', 'Alternate, locked');
      await pressHardwareBack();
      expect(queryPaywall()).toBeNull();
      expect(listOverlayTitles()).toEqual(['Strum feel']);
    });
  });
}
