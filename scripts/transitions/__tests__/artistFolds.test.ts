import { splitFoldsByArtist } from '../artistFolds';

function splitArtists(artists: string[]): string[][] {
  const songs = artists.map((artist) => ({ artist, tonic: 0, progression: [0] }));
  return splitFoldsByArtist(songs, 2).map((fold) => fold.map(({ artist }) => artist));
}

describe('splitFoldsByArtist', () => {
  it('keeps variant spellings of an artist in one fold', () => {
    expect(splitArtists(['The Beatles', 'Queen', 'Beatles'])).toEqual([
      ['The Beatles', 'Beatles'],
      ['Queen'],
    ]);
  });

  it('keeps collaborators in one fold', () => {
    const collaborators = ['David Ruffin', 'Jimmy Ruffin', 'David Ruffin, Jimmy Ruffin'];
    expect(splitArtists([...collaborators, 'Queen'])).toEqual([collaborators, ['Queen']]);
  });
});
