import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSongEditor } from '../../hooks/useStores';
import { Button } from '../Button';
import { Notice } from '../Notice';

/** Visible on every tab for as long as a song has edits that could not be written. */
export function UnsavedEditsNotice(): ReactElement | null {
  const saveError = useSongEditor((state) => state.saveError);
  const saveEdits = useSongEditor((state) => state.saveEdits);
  if (!saveError) return null;

  const advice =
    saveError.code === 'diskFull'
      ? 'This device is out of space.'
      : 'Keep Chordlark open and retry.';

  return (
    <View className="bg-background px-4 py-2">
      <Notice isError message={`Your latest changes aren't saved yet. ${advice}`}>
        <Button label="Retry" accessibilityLabel="Retry saving" onPress={saveEdits} />
      </Notice>
    </View>
  );
}
