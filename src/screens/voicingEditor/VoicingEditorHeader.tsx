import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { StackHeader } from '../../components/StackHeader';
import type { Voicing } from '../../types/voicing';

interface VoicingEditorHeaderProps {
  source: Voicing | undefined;
  hasBackButton: boolean;
  canUndo: boolean;
  onUndo: () => void;
}

function getTitle(source: Voicing | undefined): string {
  if (!source) return 'Build a chord';
  return source.isFactory ? 'Chord details' : source.name;
}

export function VoicingEditorHeader({
  source,
  hasBackButton,
  canUndo,
  onUndo,
}: VoicingEditorHeaderProps): ReactElement {
  const title = getTitle(source);
  const undoButton = (
    <IconButton icon="undo" accessibilityLabel="Undo" isDisabled={!canUndo} onPress={onUndo} />
  );
  if (hasBackButton) return <StackHeader title={title}>{undoButton}</StackHeader>;

  return (
    <View className="flex-row items-center gap-3 p-4">
      <AppText role="heading" variant="heading" numberOfLines={1} className="flex-1">
        {title}
      </AppText>
      {undoButton}
    </View>
  );
}
