import { useCallback } from 'react';

import { useSongEditor } from './useStores';
import { showFailureToast } from '../services/failureMessages';
import type { EditOptions, SongEdit } from '../store/songEditorStore';

/** Edits the open song. A refused edit, such as one past a limit, shows a toast and returns false. */
export function useSongEdit(): (edit: SongEdit, options?: EditOptions) => boolean {
  const applyEdit = useSongEditor((state) => state.applyEdit);

  return useCallback(
    (edit, options) => {
      try {
        applyEdit(edit, options);
        return true;
      } catch (error) {
        showFailureToast("Couldn't make that change", error);
        return false;
      }
    },
    [applyEdit],
  );
}
