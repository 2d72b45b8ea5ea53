import { screen, within } from '@testing-library/react-native';

import { advanceTime, pressButton } from './app';
import { openDataStores } from './dataStores';
import { launchSongList } from './songList';
import { getCardVoicing } from '../../src/music/song/songQueries';
import type { Song } from '../../src/types/song';

const CARD_LABEL_PATTERN = /^[^,]+, \d+ beats?\b/;
const PLAYER_START_TIMEOUT_MS = 200;

/** Launches the app with `song` stored, opens it in the editor and returns the services. */
export async function launchEditor(song: Song, options = {}) {
  const services = await launchSongList({ songs: [song], ...options });
  await pressButton(song.name);
  return services;
}

/** Opens `song` in the editor. The result reads its first section as it would be after a restart. */
export async function launchSectionEditor(song: Song, options = {}) {
  const services = await launchEditor(song, options);

  async function readSection() {
    const { songListStore, voicingStore } = await openDataStores(services.sqlite);
    const [section] = (await songListStore.getState().loadSong(song.id)).sections;
    const { voicingsById } = voicingStore.getState();
    const voicings = section.cards.map((card) => getCardVoicing(card, voicingsById));
    const chordNames = voicings.map((voicing) => voicing?.name ?? 'Rest').join(' ');
    return { ...section, chordNames };
  }

  return { ...services, readSection };
}

export async function playSong() {
  await pressButton('Play song');
  await advanceTime(PLAYER_START_TIMEOUT_MS);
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
