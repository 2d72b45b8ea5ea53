import { pressButton, pressControl } from '../support/app';
import { detectOnsetsMs } from '../support/audio';
import { buildSongWithCards } from '../support/songBuilders';
import { launchEditor, playSong } from '../support/songEditor';

const SIXTEENTH_DURATION_MS = 125;
/** The accuracy of `detectOnsetsMs` while earlier notes still sound. */
const ONSET_TOLERANCE_MS = 10;

it('plays a 4-beat Arp card at 120 BPM as 16 sixteenth notes over 2 seconds', async () => {
  const song = buildSongWithCards([{ beats: 4 }], { tempo: 120, instrument: 'piano' });
  const { audio } = await launchEditor(song, { isPro: true });
  await pressButton('C, 4 beats, Strum');
  await pressControl('radio', 'Arp');
  await pressButton('Close');

  await playSong();

  const [player] = audio
    .getPlayingPlayers()
    .filter(({ lockScreenTitle }) => lockScreenTitle === song.name);
  const onsetsMs = detectOnsetsMs(player.getPcm());
  expect(onsetsMs).toHaveLength(16);
  onsetsMs.forEach((onsetMs, index) => {
    expect(Math.abs(onsetMs - index * SIXTEENTH_DURATION_MS)).toBeLessThanOrEqual(
      ONSET_TOLERANCE_MS,
    );
  });
});
