import { launchApp, openTab, pressButton } from '../../../test/support/app';
import { listOverlayTitles } from '../../../test/support/elements';
import { runAccessibilityAction } from '../../../test/support/interactions';
import { filterEventsByType, parseMidiTracks } from '../../../test/support/parsedMidi';
import { buildSection, buildSong } from '../../../test/support/songBuilders';

it('lets a screen reader user play a pad, open its sheet, reorder sections and export', async () => {
  const sections = [buildSection({ kind: 'A' }), buildSection({ kind: 'Chorus' })];
  const { audio, files } = await launchApp({
    isPro: true,
    padVoicingIds: ['c-major-close'],
    songs: [buildSong({ name: 'Night Drive', sections })],
  });

  await runAccessibilityAction('C pad', 'activate');
  expect(audio.getStartedPlayers()).toHaveLength(1);

  await runAccessibilityAction('C pad', 'longpress');
  expect(listOverlayTitles()).toEqual(['C']);

  await pressButton('Close');
  await openTab('Song');
  await pressButton('Night Drive');
  await runAccessibilityAction('Section A', 'moveLater');
  await pressButton('Export');
  await pressButton('MIDI file');

  const [tempoTrack] = parseMidiTracks(files.sharedFiles[0].bytes);
  expect(filterEventsByType(tempoTrack, 'marker')).toMatchObject([
    { text: 'Chorus' },
    { text: 'A' },
  ]);
});
