import * as fc from 'fast-check';

import { FakeSqlite } from '../../../test/sqlite.fake';
import { buildCard, buildSection, buildSong } from '../../../test/support/songBuilders';
import { openDatabase } from '../openDatabase';
import { insertSongs, selectSong, updateSong } from '../songRepository';

const SONG = buildSong({ sections: [] });

const sectionIdArbitrary = fc.constantFrom('a', 'b', 'c');
const cardFieldsArbitrary = fc.record({
  id: fc.nat(8).map(String),
  sectionId: sectionIdArbitrary,
  beats: fc.constantFrom(2, 4),
});

/** IDs come from small sets, so consecutive revisions add, change, move and delete records. */
const revisionArbitrary = fc
  .tuple(
    fc.uniqueArray(sectionIdArbitrary),
    fc.uniqueArray(cardFieldsArbitrary, { selector: (card) => card.id }),
  )
  .map(([sectionIds, cards]) => ({
    ...SONG,
    sections: sectionIds.map((sectionId) =>
      buildSection({
        id: sectionId,
        cards: cards
          .filter((card) => card.sectionId === sectionId)
          .map(({ id, beats }) => buildCard({ id, beats })),
      }),
    ),
  }));

describe('updateSong', () => {
  it('stores each song of any sequence of revisions exactly', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(revisionArbitrary), async (revisions) => {
        const sqlite = new FakeSqlite();
        await openDatabase(sqlite.open);
        await insertSongs(sqlite, [SONG]);
        let stored = await selectSong(sqlite, SONG.id);
        for (const revision of revisions) {
          stored = await updateSong(sqlite, stored, revision);
          expect((await selectSong(sqlite, SONG.id)).song).toEqual(revision);
        }
      }),
    );
  });
});
