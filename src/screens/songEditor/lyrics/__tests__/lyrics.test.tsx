import { screen } from '@testing-library/react-native';

import { enterText, pressButton } from '../../../../../test/support/app';
import { buildSongWithCards } from '../../../../../test/support/songBuilders';
import { launchSectionEditor } from '../../../../../test/support/songEditor';

const OVERLONG_LYRICS = 'a'.repeat(2001);

async function openLyricsSheet() {
  const editor = await launchSectionEditor(buildSongWithCards([{}], {}, { lyrics: 'First draft' }));
  await pressButton('Edit lyrics: First draft');
  return editor;
}

describe('lyrics', () => {
  it('saves the text before the sheet closes', async () => {
    const { readSection } = await openLyricsSheet();
    await enterText('Lyrics', "Headlights\nDon't look back");
    expect((await readSection()).lyrics).toBe("Headlights\nDon't look back");
  });

  it('keeps a trailing line break in the field', async () => {
    await openLyricsSheet();
    await enterText('Lyrics', 'Headlights\n');
    expect(screen.getByLabelText('Lyrics')).toHaveProp('value', 'Headlights\n');
  });

  it('undoes all keystrokes of one opening in one step', async () => {
    const { readSection } = await openLyricsSheet();
    await enterText('Lyrics', 'Head');
    await enterText('Lyrics', 'Headlights');
    await pressButton('Done');
    await pressButton('Undo');
    expect((await readSection()).lyrics).toBe('First draft');
  });

  it('saves 2,000 code points', async () => {
    const { readSection } = await openLyricsSheet();
    await enterText('Lyrics', '🎵'.repeat(2000));
    expect((await readSection()).lyrics).toBe('🎵'.repeat(2000));
  });

  it('names the limit beside overlong text', async () => {
    await openLyricsSheet();
    await enterText('Lyrics', OVERLONG_LYRICS);
    expect(screen.getByRole('alert')).toHaveTextContent('Use 2,000 characters or fewer');
  });

  it('keeps overlong text when closing is cancelled', async () => {
    await openLyricsSheet();
    await enterText('Lyrics', OVERLONG_LYRICS);
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Lyrics')).toHaveDisplayValue(OVERLONG_LYRICS);
  });

  it('shows the saved lyrics after overlong text is discarded', async () => {
    await openLyricsSheet();
    await enterText('Lyrics', OVERLONG_LYRICS);
    await pressButton('Done');
    await pressButton('Discard changes');
    expect(screen.getByText('First draft')).toBeOnTheScreen();
  });
});
