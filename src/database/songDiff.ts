import {
  CHORD_CARDS,
  SECTIONS,
  createCardRow,
  createSectionRow,
  type CardRow,
  type SectionRow,
  type StoredSong,
} from './songRows';
import { assignOrders } from './sparseOrder';
import type { Table } from './table';
import type { Section, Song } from '../types/song';

interface SongDiff {
  sectionRows: SectionRow[];
  cardRows: CardRow[];
  deletedSectionIds: string[];
  deletedCardIds: string[];
}

interface RecordWithId {
  id: string;
}

/** The sections of one song, or the cards of one section. */
interface ChildList<Item, Row> {
  table: Table<Row>;
  items: readonly Item[];
  storedItems: readonly Item[];
  storedOrders: ReadonlyMap<string, number>;
  createRow: (item: Item, order: number) => Row;
}

/** Lists the section and card rows to write and delete so that `stored` becomes `song`. */
export function diffSong(stored: StoredSong, song: Song): SongDiff {
  const storedSections = stored.song.sections;
  const sectionsBefore = listSectionsWithChangedCards(storedSections, song.sections);
  const sectionsAfter = listSectionsWithChangedCards(song.sections, storedSections);
  return {
    sectionRows: listChangedRows({
      table: SECTIONS,
      items: song.sections,
      storedItems: storedSections,
      storedOrders: stored.sectionOrders,
      createRow: (section, order) => createSectionRow(section, song.id, order),
    }),
    cardRows: sectionsAfter.flatMap((section) =>
      listChangedRows({
        table: CHORD_CARDS,
        items: section.cards,
        storedItems: sectionsBefore.find(({ id }) => id === section.id)?.cards ?? [],
        storedOrders: stored.cardOrders,
        createRow: (card, order) => createCardRow(card, section.id, order),
      }),
    ),
    deletedSectionIds: listDeletedIds(storedSections, song.sections),
    deletedCardIds: listDeletedIds(
      sectionsBefore.flatMap((section) => section.cards),
      sectionsAfter.flatMap((section) => section.cards),
    ),
  };
}

function listSectionsWithChangedCards(
  sections: readonly Section[],
  otherSections: readonly Section[],
): Section[] {
  const otherCardsBySectionId = new Map(otherSections.map(({ id, cards }) => [id, cards]));
  return sections.filter(({ id, cards }) => cards !== otherCardsBySectionId.get(id));
}

function listChangedRows<Item extends RecordWithId, Row>(list: ChildList<Item, Row>): Row[] {
  const { table, items, createRow } = list;
  const storedItemsById = new Map(list.storedItems.map((item) => [item.id, item]));
  const storedOrders = items.map(({ id }) =>
    storedItemsById.has(id) ? list.storedOrders.get(id) : undefined,
  );
  const orders = assignOrders(storedOrders);

  function isItemStored(item: Item, index: number): boolean {
    const storedItem = storedItemsById.get(item.id);
    const order = orders[index];
    if (!storedItem || order !== storedOrders[index]) {
      return false;
    }
    return (
      item === storedItem ||
      areRowsEqual(table, createRow(item, order), createRow(storedItem, order))
    );
  }

  return items.flatMap((item, index) =>
    isItemStored(item, index) ? [] : [createRow(item, orders[index])],
  );
}

function areRowsEqual<Row>(table: Table<Row>, first: Row, second: Row): boolean {
  return table.columns.every((column) => first[column] === second[column]);
}

function listDeletedIds(
  storedItems: readonly RecordWithId[],
  items: readonly RecordWithId[],
): string[] {
  const remainingIds = new Set(items.map((item) => item.id));
  return storedItems.map((item) => item.id).filter((id) => !remainingIds.has(id));
}
