import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { Keyboard, View } from 'react-native';

import { useEditorPane } from './chordFactory/useEditorPane';
import { VoicingCatalog } from './chordFactory/VoicingCatalog';
import { DiscardChangesDialog } from './voicingEditor/DiscardChangesDialog';
import { VoicingEditor } from './voicingEditor/VoicingEditor';
import { KeyboardAvoidingPane } from '../components/KeyboardAvoidingPane';
import { Screen } from '../components/Screen';
import { useIsTablet } from '../hooks/useIsTablet';
import type { Voicing } from '../types/voicing';

export function ChordFactoryScreen(): ReactElement {
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const editorPane = useEditorPane();

  const openEditorRoute = useCallback(
    (voicing?: Voicing) => {
      Keyboard.dismiss();
      navigation.navigate('VoicingEditor', { voicingId: voicing?.id });
    },
    [navigation],
  );

  // A draft stays mounted while split view narrows the window to the phone layout.
  const isEditorMounted = isTablet || editorPane.hasUnsavedChanges;

  return (
    <Screen>
      <View className="flex-1 flex-row">
        <View className="flex-1 tablet:max-w-[420px]">
          <KeyboardAvoidingPane>
            <VoicingCatalog
              selectedVoicingId={isTablet ? editorPane.session.voicingId : undefined}
              onOpenEditor={isTablet ? editorPane.openVoicing : openEditorRoute}
            />
          </KeyboardAvoidingPane>
        </View>
        {isEditorMounted && (
          <View className={`border-l border-border ${isTablet ? 'flex-1' : 'hidden'}`}>
            <VoicingEditor
              key={editorPane.session.key}
              voicingId={editorPane.session.voicingId}
              onSaved={editorPane.handleSaved}
              onUnsavedChange={editorPane.setHasUnsavedChanges}
            />
          </View>
        )}
      </View>
      {editorPane.isConfirmingDiscard && (
        <DiscardChangesDialog
          onDiscard={editorPane.confirmDiscard}
          onCancel={editorPane.cancelDiscard}
        />
      )}
    </Screen>
  );
}
