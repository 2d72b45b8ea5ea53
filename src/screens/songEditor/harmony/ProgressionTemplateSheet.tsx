import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';

import { ProgressionTemplateRow } from './ProgressionTemplateRow';
import { Sheet } from '../../../components/Sheet';
import { useSongEditor } from '../../../hooks/useStores';
import { type ChordTemplate, listProgressionTemplates } from '../../../music/chordTemplates';
import { useAddCards } from '../useAddCards';

interface ProgressionTemplateSheetProps {
  sectionId: string;
  onClose: () => void;
}

export function ProgressionTemplateSheet({
  sectionId,
  onClose,
}: ProgressionTemplateSheetProps): ReactElement {
  const addCards = useAddCards(sectionId);
  const key = useSongEditor((state) => state.harmony.key);
  const templates = useMemo(() => listProgressionTemplates(key), [key]);

  function addTemplate({ voicings }: ChordTemplate): void {
    if (addCards(voicings.map(({ id }) => id))) onClose();
  }

  return (
    <Sheet
      title="Starters"
      subtitle={key ? 'Matched to the rest of your song' : 'Listen, then add the one you like'}
      hasList
      onClose={onClose}
    >
      <FlashList
        data={templates}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ProgressionTemplateRow template={item} onAdd={addTemplate} />}
      />
    </Sheet>
  );
}
