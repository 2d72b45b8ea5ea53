import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';

import { DiscardChangesDialog } from './voicingEditor/DiscardChangesDialog';
import { VoicingEditor } from './voicingEditor/VoicingEditor';
import { Screen } from '../components/Screen';
import type { RootStackParamList } from '../types/routes';

export function VoicingEditorScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'VoicingEditor'>): ReactElement {
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <Screen>
      <VoicingEditor
        hasBackButton
        voicingId={route.params.voicingId}
        onUnsavedChange={setHasUnsavedChanges}
      />
      {blockedAction && (
        <DiscardChangesDialog
          onDiscard={() => navigation.dispatch(blockedAction)}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}
