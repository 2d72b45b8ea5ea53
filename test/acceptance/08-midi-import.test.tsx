import { pressButton } from '../support/app';
import { buildChord, buildMidiBytes, buildTrack } from '../support/importFiles';
import { importFile, launchSongList, listSongNames, readLatestSong } from '../support/songList';

it('imports a MIDI file as a song with one section "A" whose cards match the file', async () => {
  const track = buildTrack([
    ...buildChord([60, 64, 67], 0, 4),
    ...buildChord([45, 60, 64, 71], 4, 2),
    ...buildChord([55, 59, 62], 6, 2),
  ]);
  const services = await launchSongList({ isPro: true });

  await importFile(services, 'Sketch.mid', buildMidiBytes([track]));
  await pressButton('Close');

  expect(listSongNames()).toEqual(['Sketch']);
  const { song, voicingsById } = await readLatestSong(services);
  expect(song.sections).toMatchObject([{ label: 'A' }]);
  const chords = song.sections[0].cards.map(({ voicingId, beats }) => ({
    notes: voicingsById.get(voicingId).notes,
    beats,
  }));
  expect(chords).toEqual([
    { notes: [60, 64, 67], beats: 4 },
    { notes: [45, 60, 64, 71], beats: 2 },
    { notes: [55, 59, 62], beats: 2 },
  ]);
});
