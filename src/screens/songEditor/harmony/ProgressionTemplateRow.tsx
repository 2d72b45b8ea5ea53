import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { ChordTemplateRow } from '../../../components/voicing/ChordTemplateRow';
import { isVoicingLocked } from '../../../entitlement/locks';
import { useProGate } from '../../../hooks/useProGate';
import { useIsPro } from '../../../hooks/useStores';
import { arrangeSequencePreview } from '../../../music/arrangement/previews';
import type { ChordTemplate } from '../../../music/chordTemplates';
import { type ArrangePreview, useSongPreview } from '../useSongPreview';

interface ProgressionTemplateRowProps {
  template: ChordTemplate;
  onAdd: (template: ChordTemplate) => void;
}

export function ProgressionTemplateRow({
  template,
  onAdd,
}: ProgressionTemplateRowProps): ReactElement {
  const { id, name, voicings } = template;
  const { isPreviewPlaying, togglePreview } = useSongPreview(`progressionTemplate:${id}`);
  const runWhenUnlocked = useProGate();
  const isLocked = isVoicingLocked(template, useIsPro());

  const arrangeTemplate: ArrangePreview = (song, voicingsById) => {
    const cards = voicings.map((voicing) => ({ voicingId: voicing.id, beats: song.timeSigNum }));
    return arrangeSequencePreview(song, cards, voicingsById);
  };

  return (
    <View className="px-4 pb-2">
      <ChordTemplateRow
        template={template}
        isPlaying={isPreviewPlaying}
        onTogglePreview={() => togglePreview(arrangeTemplate)}
      >
        <IconButton
          icon="plus"
          accessibilityLabel={`Add ${name}`}
          isLocked={isLocked}
          onPress={() => runWhenUnlocked('voicing', isLocked, () => onAdd(template))}
        />
      </ChordTemplateRow>
    </View>
  );
}
