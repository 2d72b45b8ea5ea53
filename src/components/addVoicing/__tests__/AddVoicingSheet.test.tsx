import { screen } from '@testing-library/react-native';

import { pressButton, TABLET_WINDOW } from '../../../../test/support/app';
import { launchChordFactory } from '../../../../test/support/chordFactory';
import { openDataStores, readUserData } from '../../../../test/support/dataStores';
import { buildSection, buildSong, buildSongWithCards } from '../../../../test/support/songBuilders';
import { MAX_CARD_COUNT } from '../../../types/limits';

const C_MAJOR = 'c-major-close';
const C_MINOR = 'c-minor-close';

async function addCMinor(destination: 'Jam' | 'Song', launchOptions = {}) {
  const services = await launchChordFactory(launchOptions);
  await pressButton('Add Cm, close');
  await pressButton(`Add to ${destination}`);
  return services;
}

async function readPadVoicingIds({ sqlite }) {
  const { pads } = await readUserData(await openDataStores(sqlite));
  return pads.map((pad) => pad.voicingId);
}

async function readVoicingIdsBySection({ sqlite }) {
  const { songs } = await readUserData(await openDataStores(sqlite));
  return songs[0].sections.map(({ cards }) => cards.map((card) => card.voicingId));
}

describe('Add to Jam', () => {
  it('fills the first free slot', async () => {
    const services = await addCMinor('Jam', { padVoicingIds: [C_MAJOR] });

    expect(await readPadVoicingIds(services)).toEqual([C_MAJOR, C_MINOR]);
  });

  it('opens Jam from the toast', async () => {
    await addCMinor('Jam');
    await pressButton('Open');

    expect(screen.getByRole('button', { name: 'Cm pad' })).toBeOnTheScreen();
  });

  it("replaces the chosen pad when a phone's 8 slots are occupied", async () => {
    const services = await addCMinor('Jam', { padVoicingIds: Array(8).fill(C_MAJOR) });
    await pressButton('Replace pad 2, C');

    expect(await readPadVoicingIds(services)).toEqual([
      C_MAJOR,
      C_MINOR,
      ...Array(6).fill(C_MAJOR),
    ]);
  });

  it('adds a ninth pad on a tablet', async () => {
    const padVoicingIds = Array(8).fill(C_MAJOR);
    const services = await addCMinor('Jam', { padVoicingIds, window: TABLET_WINDOW });

    expect(await readPadVoicingIds(services)).toEqual([...padVoicingIds, C_MINOR]);
  });

  it("offers all 16 pads for replacement when a tablet's slots are occupied", async () => {
    await addCMinor('Jam', { padVoicingIds: Array(16).fill(C_MAJOR), window: TABLET_WINDOW });

    expect(screen.getAllByRole('button', { name: /^Replace pad/ })).toHaveLength(16);
  });

  it('reports a failed write and keeps the sheet open', async () => {
    const { sqlite } = await launchChordFactory();
    sqlite.isDiskFull = true;
    await pressButton('Add Cm, close');
    await pressButton('Add to Jam');

    expect(screen.getByText("Couldn't add to Jam")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add to Jam' })).toBeOnTheScreen();
  });
});

describe('Add to Song', () => {
  it('creates a new song with the voicing', async () => {
    const services = await addCMinor('Song');
    await pressButton('New song');

    expect(await readVoicingIdsBySection(services)).toEqual([[C_MINOR]]);
  });

  it('appends to the chosen section', async () => {
    const song = buildSong({ sections: [buildSection(), buildSection({ kind: 'Chorus' })] });
    const services = await addCMinor('Song', { songs: [song] });
    await pressButton('Test song');
    await pressButton('Chorus');

    expect(await readVoicingIdsBySection(services)).toEqual([[C_MAJOR], [C_MAJOR, C_MINOR]]);
  });

  it('appends to the only section without asking', async () => {
    const services = await addCMinor('Song', { songs: [buildSong()] });
    await pressButton('Test song');

    expect(await readVoicingIdsBySection(services)).toEqual([[C_MAJOR, C_MINOR]]);
  });

  it('creates a section in a song that has none', async () => {
    const services = await addCMinor('Song', { songs: [buildSong({ sections: [] })] });
    await pressButton('Test song');

    expect(await readVoicingIdsBySection(services)).toEqual([[C_MINOR]]);
  });

  it('opens the song from the toast', async () => {
    await addCMinor('Song');
    await pressButton('New song');
    await pressButton('Open');

    expect(screen.getByRole('button', { name: 'Cm, 4 beats, Strum' })).toBeOnTheScreen();
  });

  it('names the limit when the song is full', async () => {
    await addCMinor('Song', { songs: [buildSongWithCards(Array(MAX_CARD_COUNT).fill({}))] });
    await pressButton('Test song');

    expect(screen.getByText('A song can have up to 2,000 chords.')).toBeOnTheScreen();
  });

  it('mounts only the visible rows of 200 songs', async () => {
    await addCMinor('Song', { songs: Array.from({ length: 200 }, () => buildSong()) });

    expect(screen.getAllByRole('button', { name: 'Test song' }).length).toBeLessThan(25);
  });
});
