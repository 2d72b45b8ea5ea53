import { screen } from '@testing-library/react-native';

import { launchApp, openTab, pressButton } from './app';
import { openDataStores } from './dataStores';

const OPTIONS_LABEL_PATTERN = /^Options for /;

export async function launchSongList(launchOptions = {}) {
  const services = await launchApp(launchOptions);
  await openTab('Song');
  return services;
}

/** The names of the mounted rows. */
export function listSongNames() {
  return screen
    .queryAllByRole('button', { name: OPTIONS_LABEL_PATTERN })
    .map((button) => button.props.accessibilityLabel.replace(OPTIONS_LABEL_PATTERN, ''));
}

export async function chooseSongAction(songName, actionName) {
  await pressButton(`Options for ${songName}`);
  await pressButton(actionName);
}

export async function importFile(services, name, bytes) {
  services.files.nextPickedFile = { name, bytes };
  await pressButton('Import');
}

/** Reads the most recently updated song, and every voicing, from the database. */
export async function readLatestSong(services) {
  const stores = await openDataStores(services.sqlite);
  const { summaries, loadSong } = stores.songListStore.getState();
  const { voicingsById } = stores.voicingStore.getState();
  return { song: await loadSong(summaries[0].id), voicingsById };
}
