import { screen } from '@testing-library/react-native';

import { buildChord, buildMidiBytes, buildTrack } from '../support/importFiles';
import { buildSong } from '../support/songBuilders';
import { importFile, launchSongList, listSongNames } from '../support/songList';

it('refuses a corrupt file and leaves the song list unchanged', async () => {
  const validBytes = buildMidiBytes([buildTrack(buildChord([60, 64, 67], 0, 4))]);
  const services = await launchSongList({
    isPro: true,
    songs: [buildSong({ name: 'Night Drive' })],
  });
  const expectedTables = services.sqlite.dumpTables();

  await importFile(services, 'Corrupt.mid', validBytes.slice(0, -10));

  expect(screen.getByText("Couldn't read this file")).toBeOnTheScreen();
  expect(listSongNames()).toEqual(['Night Drive']);
  expect(services.sqlite.dumpTables()).toEqual(expectedTables);
});
