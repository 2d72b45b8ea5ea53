import { searchSongs } from '../songSearch';

const SUMMARIES = ['Night Drive', 'Café Waltz', 'Blues in F♯ (live)'].map((name) => ({
  id: name,
  name,
  sectionCount: 1,
  updatedAt: '2026-01-01T00:00:00.000Z',
}));

function searchNames(query) {
  return searchSongs(SUMMARIES, query).map((summary) => summary.name);
}

describe('searchSongs', () => {
  it('keeps every song for a blank query', () => {
    expect(searchNames('  ')).toHaveLength(3);
  });

  it('ignores case and accents', () => {
    expect(searchNames('CAFE')).toEqual(['Café Waltz']);
  });

  it('matches words in any order', () => {
    expect(searchNames('drive nig')).toEqual(['Night Drive']);
  });

  it('requires every word', () => {
    expect(searchNames('night waltz')).toEqual([]);
  });

  it('treats punctuation as text', () => {
    expect(searchNames('f# (')).toEqual(['Blues in F♯ (live)']);
  });
});
