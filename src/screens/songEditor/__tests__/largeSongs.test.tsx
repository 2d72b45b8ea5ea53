import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton } from '../../../../test/support/app';
import { runAccessibilityAction } from '../../../../test/support/interactions';
import { buildSection, buildSong, buildSongWithCards } from '../../../../test/support/songBuilders';
import { launchEditor, listCardNames, playSong } from '../../../../test/support/songEditor';
import { ChordCardFace } from '../../../components/song/ChordCardFace';
import { listIndexes } from '../../../utils/numbers';

const BEAT_DURATION_MS = 500;

/** One-beat cards of C, with Dm last on the first page. */
function buildLongSong(cardCount: number) {
  return buildSongWithCards(
    listIndexes(cardCount).map((index) => ({
      beats: 1,
      voicingId: index === 47 ? 'd-minor-close' : 'c-major-close',
    })),
  );
}

/** A card that renders gives its face a new props object. */
async function listRenderedCardIndexes(action: () => Promise<unknown>) {
  const listFaceProps = () => screen.UNSAFE_getAllByType(ChordCardFace).map(({ props }) => props);
  const previousProps = listFaceProps();
  await action();
  return listFaceProps().flatMap((props, index) => (props === previousProps[index] ? [] : [index]));
}

describe('a section of 2,000 cards', () => {
  it('mounts one page of 48 cards', async () => {
    await launchEditor(buildLongSong(2000));
    expect(screen.UNSAFE_getAllByType(ChordCardFace)).toHaveLength(48);
  });

  it('shows the remaining 32 cards on the last page', async () => {
    await launchEditor(buildLongSong(2000));
    await pressButton('Last page');
    expect(listCardNames()).toHaveLength(32);
  });

  it('renders only the cards that the playhead leaves and enters', async () => {
    await launchEditor(buildLongSong(2000));
    await playSong();
    expect(await listRenderedCardIndexes(() => advanceTime(BEAT_DURATION_MS))).toEqual([0, 1]);
  });
});

describe('a section of two pages', () => {
  it('shows the page that the playhead enters', async () => {
    await launchEditor(buildLongSong(52));
    await pressButton('Dm, 1 beat, Strum');
    await pressButton('Close');
    await playSong();
    await advanceTime(BEAT_DURATION_MS);
    expect(screen.getByText('Page 2 of 2')).toBeOnTheScreen();
  });

  it('shows the page of a card added after a full page', async () => {
    await launchEditor(buildLongSong(48));
    await pressButton('Dm, 1 beat, Strum');
    await pressButton('Duplicate');
    expect(listCardNames()).toEqual(['Dm']);
  });

  it('moves a card across the page boundary', async () => {
    await launchEditor(buildLongSong(50));
    await runAccessibilityAction('Dm, 1 beat, Strum', 'moveLater');
    await pressButton('Next page');
    expect(listCardNames()).toEqual(['Dm', 'C']);
  });
});

it('mounts only the visible panels of 100 sections', async () => {
  const sections = listIndexes(100).map((index) => buildSection({ label: `A ${index + 1}` }));
  await launchEditor(buildSong({ sections }));
  expect(screen.getAllByTestId(/^section-panel-/)).toHaveLength(2);
});
