import { appendSuffix } from '../../utils/appendSuffix';
import { createId } from '../../utils/createId';
import { sanitizeText } from '../../utils/sanitizeText';

const COPY_NAME_SUFFIX = ' (restored)';

export interface MergeCounts {
  /** Records whose ID was not on the device. */
  addedCount: number;
  /** Records that differ from the local record with their ID, and were added as copies. */
  copiedCount: number;
  /** Records that were already on the device. */
  skippedCount: number;
}

interface MergeRules<Item> {
  maxNameLength: number;
  /** Equal for two records that differ only in IDs, `name` or `updatedAt`. */
  getContentKey: (item: Item) => string;
}

interface MergeResult<Item> {
  additions: Item[];
  /** Maps the ID of each conflicting backup record to the ID of its copy. */
  replacementIds: Map<string, string>;
  counts: MergeCounts;
}

/** A copy from an earlier restore is found by its name and content, and is not made again. */
export function mergeRecords<Item extends { id: string; name: string }>(
  localItems: readonly Item[],
  backupItems: readonly Item[],
  { maxNameLength, getContentKey }: MergeRules<Item>,
): MergeResult<Item> {
  const getKey = (item: Item): string => getContentKey(item) + sanitizeText(item.name);
  const localKeysById = new Map(localItems.map((item) => [item.id, getKey(item)]));
  const localIdsByKey = new Map([...localKeysById].map(([id, key]) => [key, id]));
  const newItems: Item[] = [];
  const copies: Item[] = [];
  const replacementIds = new Map<string, string>();

  for (const item of backupItems) {
    const localKey = localKeysById.get(item.id);
    if (localKey === undefined) {
      newItems.push(item);
    } else if (localKey !== getKey(item)) {
      const name = appendSuffix(item.name, COPY_NAME_SUFFIX, maxNameLength);
      const copyKey = getKey({ ...item, name });
      let copyId = localIdsByKey.get(copyKey);
      if (copyId === undefined) {
        copyId = createId();
        localIdsByKey.set(copyKey, copyId);
        copies.push({ ...item, id: copyId, name });
      }
      replacementIds.set(item.id, copyId);
    }
  }

  // Copies come last, because the next restore maps a repeated key to its last record.
  const additions = [...newItems, ...copies];
  const counts = {
    addedCount: newItems.length,
    copiedCount: copies.length,
    skippedCount: backupItems.length - additions.length,
  };
  return { additions, replacementIds, counts };
}
