import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useStores } from './useStores';

export function useAppLifecycle(): void {
  const { playback, entitlementStore, songEditorStore } = useStores();

  // The stores outlive an Android activity, and a new activity starts in the foreground.
  useEffect(() => {
    playback.setForeground(true);
    return playback.stopAllNotes;
  }, [playback]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      playback.setForeground(status !== 'background');
      if (status === 'active') void entitlementStore.getState().refreshEntitlement();
      // The user may have freed disk space, or the system may be about to end the process.
      const { saveError, saveEdits } = songEditorStore.getState();
      if (saveError) void saveEdits();
    });
    return () => subscription.remove();
  }, [playback, entitlementStore, songEditorStore]);
}
