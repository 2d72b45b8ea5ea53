import { fireEvent, screen, within } from '@testing-library/react-native';

import { advanceTime, launchApp, openTab, pressButton, runAndSettle } from './app';
import { selectSong } from '../../src/database/songRepository';
import type { Song } from '../../src/types/song';

const CARD_LABEL_PATTERN = /^[^,]+, \d+ beats?\b/;
const PLAYER_START_TIMEOUT_MS = 200;

/** Launches the app with `song` stored, opens it in the editor and returns the services. */
export async function launchEditor(song: Song, options = {}) {
  const services = await launchApp({ songs: [song], ...options });
  await openTab('Song');
  await pressButton(song.name);
  return services;
}

export async function playSong() {
  await pressButton('Play song');
  await advanceTime(PLAYER_START_TIMEOUT_MS);
}

export async function readStoredSong({ sqlite }, songId: string): Promise<Song> {
  return (await selectSong(sqlite, songId)).song;
}

export function listCardNames(sectionLabel = 'A'): string[] {
  return within(screen.getByTestId(`section-panel-${sectionLabel}`))
    .queryAllByLabelText(CARD_LABEL_PATTERN)
    .map((card) => card.props.accessibilityLabel.split(',')[0]);
}

export function listSectionLabels(): string[] {
  return screen
    .queryAllByLabelText(/^Section /)
    .map((chip) => chip.props.accessibilityLabel.replace('Section ', ''));
}

export function runAccessibilityAction(label: string, actionName: string) {
  const control = screen.getByLabelText(label);
  return runAndSettle(() =>
    fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}
