import { showToast } from './toast';
import { StorageError } from '../database/storageError';
import { SongLimitError } from '../music/song/songLimits';
import { formatCount } from '../utils/text';

const STORAGE_FULL_MESSAGE = 'This device is out of space. Free some up and try again.';

/** Explains a failed action in the user's words. */
export function describeFailure(error: unknown): string {
  if (error instanceof SongLimitError) {
    const noun = error.limit === 'sectionCount' ? 'section' : 'chord';
    return `A song can have up to ${formatCount(error.maxCount, noun)}.`;
  }
  if (error instanceof StorageError && error.code === 'diskFull') return STORAGE_FULL_MESSAGE;
  return 'Nothing was lost. Please try again.';
}

export function showFailureToast(title: string, error: unknown): void {
  showToast({ kind: 'error', title, detail: describeFailure(error) });
}
