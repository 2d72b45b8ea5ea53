import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../../../../test/support/app';
import { buyPlan, queryPaywall } from '../../../../../test/support/paywall';
import { buildSong, buildSongWithCards } from '../../../../../test/support/songBuilders';
import { launchSectionEditor } from '../../../../../test/support/songEditor';
import type { Section } from '../../../../types/song';

function launchWithSection(section: Partial<Section>, options = {}) {
  return launchSectionEditor(buildSongWithCards([{ beats: 16 }], {}, section), options);
}

describe('drum row', () => {
  it('adds a pattern for the meter in one tap', async () => {
    const { readSection } = await launchSectionEditor(buildSong({ timeSigNum: 3 }));
    await pressButton('Add Waltz drums');
    expect((await readSection()).drumPresetId).toBe('waltz');
  });

  it('offers a free pattern when every pattern for the meter is locked', async () => {
    await launchSectionEditor(buildSong({ timeSigNum: 6, timeSigDen: 8 }));
    expect(screen.getByRole('button', { name: 'Add Pop drums' })).toBeOnTheScreen();
  });

  it('auditions two bars of the chosen pattern', async () => {
    const { audio } = await launchSectionEditor(buildSong({ tempo: 120 }));
    await pressButton('Add Pop drums');
    expect(audio.getPlayingPlayers()[0].durationMs).toBeGreaterThanOrEqual(4000);
  });

  it('reports why a locked pattern is muted', async () => {
    await launchWithSection({ drumPresetId: 'funk' });
    expect(screen.getByText('Muted: this pattern needs Pro.')).toBeOnTheScreen();
  });

  it('restores a muted pattern after a purchase', async () => {
    await launchWithSection({ drumPresetId: 'funk' });
    await pressButton('Unlock this pattern');
    await buyPlan();
    expect(screen.getByRole('button', { name: 'Drums: Funk' })).toBeOnTheScreen();
  });
});

describe('drum picker', () => {
  it('lists the patterns for the meter first', async () => {
    await launchSectionEditor(buildSong({ timeSigNum: 6, timeSigDen: 8 }), { isPro: true });
    await pressButton('Browse drums');
    expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('6/8 Ballad');
  });

  it('saves the chosen pattern', async () => {
    const { readSection } = await launchWithSection({ drumPresetId: 'pop' });
    await pressButton('Drums: Pop');
    await pressControl('radio', 'Rock');
    expect((await readSection()).drumPresetId).toBe('rock');
  });

  it('removes the drums', async () => {
    const { readSection } = await launchWithSection({ drumPresetId: 'pop' });
    await pressButton('Drums: Pop');
    await pressButton('No drums');
    expect((await readSection()).drumPresetId).toBeNull();
  });

  it('previews a locked pattern', async () => {
    const { audio } = await launchWithSection({});
    await pressButton('Browse drums');
    await pressButton('Play Ballad');
    expect(audio.getPlayingPlayers()).toHaveLength(1);
  });

  it('stops the preview when it closes', async () => {
    const { audio } = await launchWithSection({});
    await pressButton('Browse drums');
    await pressButton('Play Pop');
    await pressButton('Done');
    expect(audio.getPlayingPlayers()).toEqual([]);
  });

  it('stops the song for a preview', async () => {
    await launchWithSection({});
    await pressButton('Play song');
    await pressButton('Browse drums');
    await pressButton('Play Pop');
    await pressButton('Done');
    expect(screen.getByRole('button', { name: 'Play song' })).toBeOnTheScreen();
  });

  it('keeps the song playing when a pattern is chosen', async () => {
    await launchWithSection({});
    await pressButton('Play song');
    await pressButton('Browse drums');
    await pressControl('radio', 'Rock');
    await pressButton('Done');
    expect(screen.getByRole('button', { name: 'Stop song' })).toBeOnTheScreen();
  });

  it('selects a locked pattern after a purchase', async () => {
    await launchWithSection({});
    await pressButton('Browse drums');
    await pressControl('radio', 'Ballad, locked');
    await buyPlan();
    expect(screen.getByRole('radio', { name: 'Ballad' })).toBeChecked();
  });
});

describe('bass row', () => {
  it('enables the chosen pattern', async () => {
    const { readSection } = await launchWithSection({}, { isPro: true });
    await pressControl('radio', 'Bass: Fifth');
    expect(await readSection()).toMatchObject({ bassEnabled: true, bassPattern: 'rootFifth' });
  });

  it('auditions the chosen pattern', async () => {
    const { audio } = await launchWithSection({}, { isPro: true });
    await pressControl('radio', 'Bass: Walk');
    expect(audio.getPlayingPlayers()).toHaveLength(1);
  });

  it('opens the Paywall for a free user', async () => {
    await launchWithSection({});
    await pressControl('radio', 'Bass: Root, locked');
    expect(queryPaywall()).toBeOnTheScreen();
  });

  it('reports why locked bass is muted', async () => {
    await launchWithSection({ bassEnabled: true });
    expect(screen.getByText('Muted: bass needs Pro.')).toBeOnTheScreen();
  });

  it('lets a free user turn muted bass off', async () => {
    const { readSection } = await launchWithSection({ bassEnabled: true });
    await pressControl('radio', 'Bass: Off');
    expect((await readSection()).bassEnabled).toBe(false);
  });
});
