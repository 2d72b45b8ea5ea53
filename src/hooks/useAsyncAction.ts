import { useCallback, useRef, useState } from 'react';

import { showFailureToast } from '../services/failureMessages';

interface AsyncAction {
  /** Shows a toast headed `failureTitle` when `action` fails. Ignored while an action is pending. */
  runAction: (failureTitle: string, action: () => Promise<unknown>) => Promise<void>;
  isPending: boolean;
}

export function useAsyncAction(): AsyncAction {
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the render that reflects `isPending`.
  const isPendingRef = useRef(false);

  const runAction = useCallback<AsyncAction['runAction']>(async (failureTitle, action) => {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await action();
    } catch (error) {
      showFailureToast(failureTitle, error);
    }
    isPendingRef.current = false;
    setIsPending(false);
  }, []);

  return { runAction, isPending };
}
