import type { ReactElement } from 'react';

import { Icon } from '../../../components/Icon';
import { RowContent, type RowContentProps } from '../../../components/RowContent';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/Sheet';
import { Touchable } from '../../../components/Touchable';
import { useSongEdit } from '../../../hooks/useSongEdit';
import { useStores } from '../../../hooks/useStores';
import { addSection } from '../../../music/song/sectionEdits';
import { SECTION_KINDS, type SectionKind } from '../../../types/song';

const KIND_ROWS: Record<SectionKind, Pick<RowContentProps, 'icon' | 'description'>> = {
  A: { icon: 'alpha-a-box-outline', description: 'A verse, or your main idea' },
  B: { icon: 'alpha-b-box-outline', description: 'A second idea, or the build-up' },
  Chorus: { icon: 'microphone-variant', description: 'The part everyone sings' },
  Bridge: { icon: 'bridge', description: 'A change of scene before the end' },
};

interface AddSectionSheetProps {
  onAdded: (sectionId: string) => void;
  onClose: () => void;
}

export function AddSectionSheet({ onAdded, onClose }: AddSectionSheetProps): ReactElement {
  const { songEditorStore } = useStores();
  const editSong = useSongEdit();

  function addSectionOfKind(kind: SectionKind): void {
    const isAdded = editSong((song) => addSection(song, kind));
    const lastSection = songEditorStore.getState().song?.sections.at(-1);
    if (isAdded && lastSection) onAdded(lastSection.id);
    onClose();
  }

  return (
    <Sheet title="Add a section" subtitle="You can rename it later" onClose={onClose}>
      <RowGroup>
        {SECTION_KINDS.map((kind) => (
          <Touchable
            key={kind}
            accessibilityLabel={`Add ${kind}`}
            accessibilityHint={KIND_ROWS[kind].description}
            onPress={() => addSectionOfKind(kind)}
          >
            <RowContent title={kind} {...KIND_ROWS[kind]}>
              <Icon name="plus" size={18} tone="secondary" />
            </RowContent>
          </Touchable>
        ))}
      </RowGroup>
    </Sheet>
  );
}
