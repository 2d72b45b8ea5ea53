import type { ReactElement } from 'react';

import { useJamSound } from './useJamSound';
import { Button } from '../../components/Button';
import { ChordTemplateRow } from '../../components/voicing/ChordTemplateRow';
import { arrangeVoicingSequence } from '../../components/voicing/voicingPreview';
import { isVoicingLocked } from '../../entitlement/locks';
import { usePreview } from '../../hooks/usePreview';
import { useProGate } from '../../hooks/useProGate';
import { useIsPro } from '../../hooks/useStores';
import type { ChordTemplate } from '../../music/chordTemplates';

interface PaletteTemplateRowProps {
  template: ChordTemplate;
  onSelect: (template: ChordTemplate) => void;
}

export function PaletteTemplateRow({ template, onSelect }: PaletteTemplateRowProps): ReactElement {
  const { id, name, voicings } = template;
  const { instrument, strumFeel } = useJamSound();
  const { isPreviewPlaying, playArrangement, stopPreview } = usePreview(`paletteTemplate:${id}`);
  const runWhenUnlocked = useProGate();
  const isLocked = isVoicingLocked(template, useIsPro());

  function playPreview(): void {
    playArrangement(arrangeVoicingSequence(voicings, instrument, strumFeel.id));
  }

  return (
    <ChordTemplateRow
      template={template}
      isPlaying={isPreviewPlaying}
      onTogglePreview={isPreviewPlaying ? stopPreview : playPreview}
    >
      <Button
        label="Use"
        accessibilityLabel={`Use ${name}`}
        isLocked={isLocked}
        onPress={() => runWhenUnlocked('voicing', isLocked, () => onSelect(template))}
      />
    </ChordTemplateRow>
  );
}
