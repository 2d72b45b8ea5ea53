import type { ReactElement } from 'react';

import { IconButton } from '../../../components/IconButton';
import { useSongEditor, useStores } from '../../../hooks/useStores';
import type { Section } from '../../../types/song';

/** `section` is the section in view, and is undefined in a song without sections. */
export function LoopButton({ section }: { section: Section | undefined }): ReactElement {
  const { songEditorStore } = useStores();
  const isLooping = useSongEditor((state) => state.loopedSectionId !== null);

  function toggleLoop(): void {
    const { cursor, setCursor, setLoopedSectionId } = songEditorStore.getState();
    if (isLooping || !section) {
      setLoopedSectionId(null);
      return;
    }
    if (cursor?.sectionId !== section.id) setCursor({ sectionId: section.id, cardId: null });
    setLoopedSectionId(section.id);
  }

  return (
    <IconButton
      icon="repeat"
      accessibilityLabel="Loop section"
      isChecked={isLooping}
      isDisabled={!isLooping && !section?.cards.length}
      onPress={toggleLoop}
    />
  );
}
