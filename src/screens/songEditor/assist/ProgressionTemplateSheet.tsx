import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';

import { ProgressionTemplateRow } from './ProgressionTemplateRow';
import { Sheet } from '../../../components/Sheet';
import { useVoicings } from '../../../hooks/useStores';
import { type ChordTemplate, listProgressionTemplates } from '../../../music/chordTemplates';
import { detectKey } from '../../../music/keyDetection';
import { listSongVoicings } from '../../../music/song/songVoicings';
import type { Song } from '../../../types/song';
import { useAddCards } from '../cardSheet/useAddCards';

interface ProgressionTemplateSheetProps {
  song: Song;
  sectionId: string;
  onClose: () => void;
}

export function ProgressionTemplateSheet({
  song,
  sectionId,
  onClose,
}: ProgressionTemplateSheetProps): ReactElement {
  const voicingsById = useVoicings((state) => state.voicingsById);
  const addCards = useAddCards(sectionId);
  const key = useMemo(() => detectKey(listSongVoicings(song, voicingsById)), [song, voicingsById]);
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
