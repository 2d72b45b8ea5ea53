import { pressButton } from '../support/app';
import { filterEventsByType, parseMidiTracks } from '../support/parsedMidi';
import { buildCard, buildSection, buildSong } from '../support/songBuilders';
import { chooseSongAction, launchSongList } from '../support/songList';

function buildSectionWithRhythm(kind, voicingIds) {
  const cards = voicingIds.map((voicingId) => buildCard({ voicingId }));
  return buildSection({ kind, cards, drumPresetId: 'pop', bassEnabled: true });
}

function listNoteChannels(track) {
  return [...new Set(filterEventsByType(track, 'noteOn').map((event) => event.channel + 1))];
}

it('exports tempo, chord, bass and drum tracks with a marker for each section', async () => {
  const sections = [
    buildSectionWithRhythm('A', ['c-major-close', 'g-major-close']),
    buildSectionWithRhythm('Chorus', ['a-minor-close', 'f-major-close']),
  ];
  const songs = [buildSong({ name: 'Night Drive', sections })];
  const { files } = await launchSongList({ isPro: true, songs });

  await chooseSongAction('Night Drive', 'Export');
  await pressButton('MIDI file');

  expect(files.sharedFiles).toMatchObject([{ name: 'Night Drive.mid', mimeType: 'audio/midi' }]);
  const tracks = parseMidiTracks(files.sharedFiles[0].bytes);
  expect(tracks.map(listNoteChannels)).toEqual([[], [1], [2], [10]]);
  expect(filterEventsByType(tracks[0], 'setTempo')).toMatchObject([
    { microsecondsPerBeat: 500_000 },
  ]);
  expect(filterEventsByType(tracks[0], 'marker')).toMatchObject([
    { text: 'A' },
    { text: 'Chorus' },
  ]);
});
