import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from '../../../../test/support/app';
import { launchSettings } from '../../../../test/support/settings';
import { buildSong } from '../../../../test/support/songBuilders';
import { listSongNames } from '../../../../test/support/songList';
import { readBackup } from '../../../formats/backup/readBackup';
import { writeBackup } from '../../../formats/backup/writeBackup';

const SONG = buildSong({ name: 'Night Drive' });
const BACKUP_BYTES = writeBackup({ songs: [SONG], voicings: [], pads: [] });

async function restoreFile({ files }, bytes) {
  files.nextPickedFile = { name: 'Backup.json', bytes };
  await pressButton('Restore from backup');
}

describe('backup', () => {
  it('shares the stored songs', async () => {
    const { files } = await launchSettings({ songs: [SONG] });
    await pressButton('Back up');
    expect(readBackup(files.sharedFiles[0].bytes).songs).toEqual([SONG]);
  });

  it('names the file after the local date', async () => {
    jest.setSystemTime(new Date(2027, 0, 8, 23, 30));
    const { files } = await launchSettings();
    await pressButton('Back up');
    expect(files.sharedFiles[0].name).toBe('Chordlark backup 2027-01-08.json');
  });

  it('is busy until the share sheet closes', async () => {
    const { files } = await launchSettings();
    jest.spyOn(files, 'shareFile').mockReturnValue(new Promise(() => {}));
    await pressButton('Back up');
    expect(screen.getByRole('button', { name: 'Back up' })).toBeBusy();
  });

  it('reports a failed share', async () => {
    const { files } = await launchSettings({ songs: [SONG] });
    jest.spyOn(files, 'shareFile').mockRejectedValue(new Error('Share sheet is unavailable'));
    await pressButton('Back up');
    expect(screen.getByText("Couldn't back up")).toBeOnTheScreen();
  });

  it('reports a failed read and shares nothing', async () => {
    const { files, sqlite } = await launchSettings({ songs: [SONG] });
    sqlite.failStatement();
    await pressButton('Back up');
    expect(screen.getByText("Couldn't back up")).toBeOnTheScreen();
    expect(files.sharedFiles).toEqual([]);
  });
});

describe('restore', () => {
  it('adds the songs to the song list', async () => {
    await restoreFile(await launchSettings(), BACKUP_BYTES);
    await pressButton('Done');
    await openTab('Song');
    expect(listSongNames()).toEqual(['Night Drive']);
  });

  it.each([
    ['1 added', []],
    ['1 already here', [SONG]],
    ['1 added with “(restored)” in the name', [{ ...SONG, tempo: 96 }]],
  ])('summarizes the outcome "%s"', async (expectedText, localSongs) => {
    await restoreFile(await launchSettings({ songs: localSongs }), BACKUP_BYTES);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    [/isn't a Chordlark backup/, '{"progression":{}}'],
    [/backup is damaged/, '{"format":"chordlark-backup","version":1}'],
    [/Update the app/, '{"format":"chordlark-backup","version":2}'],
  ])('explains a refused file with %s', async (cause, json) => {
    await restoreFile(await launchSettings(), new TextEncoder().encode(json));
    expect(screen.getByText(cause)).toBeOnTheScreen();
  });

  it('reports a full disk and stores nothing', async () => {
    const services = await launchSettings();
    services.sqlite.isDiskFull = true;
    await restoreFile(services, BACKUP_BYTES);
    expect(screen.getByText(/out of space/)).toBeOnTheScreen();
    expect(services.sqlite.dumpTables().songs).toEqual([]);
  });
});
