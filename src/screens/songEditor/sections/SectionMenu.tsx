import { type ReactElement, useState } from 'react';

import { ActionRow } from '../../../components/ActionRow';
import { RenameDialog } from '../../../components/RenameDialog';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/Sheet';
import { useSongEdit } from '../../../hooks/useSongEdit';
import { useSongEditor, useStores } from '../../../hooks/useStores';
import {
  duplicateSection,
  moveSection,
  removeSection,
  renameSection,
  restoreSection,
} from '../../../music/song/sectionEdits';
import { showFailureToast } from '../../../services/failureMessages';
import { showToast } from '../../../services/toast';
import type { SongEdit } from '../../../store/songEditorStore';
import { MAX_SECTION_LABEL_LENGTH } from '../../../types/limits';
import type { Section } from '../../../types/song';

interface SectionMenuProps {
  section: Section;
  onSelectSection: (sectionId: string) => void;
  onClose: () => void;
}

export function SectionMenu({
  section,
  onSelectSection,
  onClose,
}: SectionMenuProps): ReactElement | null {
  const { songEditorStore, songListStore } = useStores();
  const editSong = useSongEdit();
  const currentSong = useSongEditor((state) => state.song);
  const [isRenaming, setIsRenaming] = useState(false);
  if (!currentSong) return null;
  const { id: songId, sections } = currentSong;
  const sectionIndex = sections.findIndex(({ id }) => id === section.id);
  const isLast = sectionIndex === sections.length - 1;

  /** `selectedIndex` refers to the sections after `edit`. */
  function applyMenuEdit(edit: SongEdit, selectedIndex: number): void {
    onClose();
    if (!editSong(edit)) return;
    const selectedSection = songEditorStore.getState().song?.sections.at(selectedIndex);
    if (selectedSection) onSelectSection(selectedSection.id);
  }

  function moveToIndex(toIndex: number): void {
    applyMenuEdit((song) => moveSection(song, section.id, toIndex), toIndex);
  }

  /** The toast that calls this can outlive the editor. */
  function restoreDeletedSection(): void {
    const { editSong: editStoredSong } = songListStore.getState();
    editStoredSong(songId, (song) => restoreSection(song, section, sectionIndex)).then(
      () => onSelectSection(section.id),
      (error: unknown) => showFailureToast("Couldn't put it back", error),
    );
  }

  function deleteSection(): void {
    applyMenuEdit(
      (song) => removeSection(song, section.id),
      isLast ? sectionIndex - 1 : sectionIndex,
    );
    showToast({
      kind: 'info',
      title: `Deleted ${section.label}`,
      action: { label: 'Put back', onPress: restoreDeletedSection },
    });
  }

  if (isRenaming) {
    return (
      <RenameDialog
        title="Rename section"
        initialName={section.label}
        maxLength={MAX_SECTION_LABEL_LENGTH}
        onRename={(label) => editSong((song) => renameSection(song, section.id, label))}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet
      title={section.label}
      subtitle="Hold and drag a section name or a chord to move it"
      onClose={onClose}
    >
      <RowGroup>
        <ActionRow icon="pencil-outline" title="Rename" onPress={() => setIsRenaming(true)} />
        <ActionRow
          icon="content-copy"
          title="Duplicate"
          onPress={() =>
            applyMenuEdit((song) => duplicateSection(song, section.id), sectionIndex + 1)
          }
        />
        <ActionRow
          icon="arrow-left"
          title="Move earlier"
          isDisabled={sectionIndex === 0}
          onPress={() => moveToIndex(sectionIndex - 1)}
        />
        <ActionRow
          icon="arrow-right"
          title="Move later"
          isDisabled={isLast}
          onPress={() => moveToIndex(sectionIndex + 1)}
        />
        <ActionRow icon="trash-can-outline" title="Delete" isDestructive onPress={deleteSection} />
      </RowGroup>
    </Sheet>
  );
}
