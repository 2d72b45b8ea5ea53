import { getNewSongName } from '../newSongName';

describe('getNewSongName', () => {
  it('has no number while "New song" is unused', () => {
    expect(getNewSongName(['Night Drive', 'New song 2'])).toBe('New song');
  });

  it('takes the first unused number', () => {
    expect(getNewSongName(['New song', 'New song 2', 'New song 4'])).toBe('New song 3');
  });
});
