import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChordSequence } from './ChordSequence';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { PlayButton } from '../../../components/PlayButton';
import { isVoicingLocked } from '../../../entitlement/locks';
import { useProGate } from '../../../hooks/useProGate';
import { useIsPro } from '../../../hooks/useStores';
import { arrangeSequencePreview } from '../../../music/arrangement/previews';
import type { ChordTemplate } from '../../../music/chordTemplates';
import { getChordColor } from '../../../theme/chordColors';
import { type ArrangePreview, useSongPreview } from '../useSongPreview';

interface ProgressionTemplateRowProps {
  template: ChordTemplate;
  onAdd: (template: ChordTemplate) => void;
}

export function ProgressionTemplateRow({
  template,
  onAdd,
}: ProgressionTemplateRowProps): ReactElement {
  const { id, name, description, voicings } = template;
  const { isPreviewPlaying, togglePreview } = useSongPreview(`progressionTemplate:${id}`);
  const runWhenUnlocked = useProGate();
  const isLocked = isVoicingLocked(template, useIsPro());

  const arrangeTemplate: ArrangePreview = (song, voicingsById) => {
    const cards = voicings.map((voicing) => ({ voicingId: voicing.id, beats: song.timeSigNum }));
    return arrangeSequencePreview(song, cards, voicingsById);
  };

  return (
    <View className="mx-4 mb-2 gap-2.5 rounded-card border border-border p-2.5 tablet:p-4">
      <View className="flex-row items-center gap-3">
        <PlayButton
          accessibilityLabel={`${isPreviewPlaying ? 'Stop' : 'Play'} ${name}`}
          icon={isPreviewPlaying ? 'stop' : 'play'}
          color={getChordColor(voicings[0].root)}
          isFilled={isPreviewPlaying}
          onPress={() => togglePreview(arrangeTemplate)}
        />
        <View className="flex-1">
          <AppText variant="item">{name}</AppText>
          <AppText variant="caption" tone="secondary">
            {description}
          </AppText>
        </View>
        <IconButton
          icon="plus"
          accessibilityLabel={`Add ${name}`}
          isLocked={isLocked}
          onPress={() => runWhenUnlocked('voicing', isLocked, () => onAdd(template))}
        />
      </View>
      <ChordSequence voicings={voicings} />
    </View>
  );
}
