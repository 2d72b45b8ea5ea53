import { type ReactElement, useState } from 'react';

import { DeleteVoicingDialog } from './DeleteVoicingDialog';
import { VoicingInUseSheet } from './VoicingInUseSheet';
import { ActionRow } from '../../components/ActionRow';
import { AddVoicingSheet } from '../../components/addVoicing/AddVoicingSheet';
import { RenameDialog } from '../../components/RenameDialog';
import { RowGroup } from '../../components/RowGroup';
import { isVoicingLocked } from '../../entitlement/locks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useProGate } from '../../hooks/useProGate';
import { useIsPro, useStores } from '../../hooks/useStores';
import { showToast } from '../../services/toast';
import type { VoicingUsage } from '../../store/data/voicingUsage';
import { isVoicingInUse } from '../../store/voicingStore';
import { MAX_VOICING_NAME_LENGTH } from '../../types/limits';
import type { Voicing } from '../../types/voicing';

type ActiveOverlay =
  { kind: 'menu' | 'rename' | 'confirmDeletion' } | { kind: 'inUse'; usage: VoicingUsage };

interface CustomVoicingMenuProps {
  voicing: Voicing;
  onEdit: (voicing: Voicing) => void;
  onClose: () => void;
}

/** The menu of a custom voicing. Rename and Delete stay available while the voicing is locked. */
export function CustomVoicingMenu({
  voicing,
  onEdit,
  onClose,
}: CustomVoicingMenuProps): ReactElement {
  const { voicingStore } = useStores();
  const runWhenUnlocked = useProGate();
  const { runAction } = useAsyncAction();
  const isLocked = isVoicingLocked(voicing, useIsPro());
  const [overlay, setOverlay] = useState<ActiveOverlay>({ kind: 'menu' });

  function editVoicing(): void {
    onClose();
    onEdit(voicing);
  }

  function duplicateVoicing(): void {
    void runAction("Couldn't duplicate the chord", async () => {
      const copy = await voicingStore.getState().duplicateVoicing(voicing.id);
      onClose();
      showToast({ kind: 'success', title: `Added ${copy.name} to My Chords` });
    });
  }

  function requestDeletion(): void {
    void runAction("Couldn't check where this chord is used", async () => {
      const usage = await voicingStore.getState().findVoicingUsage(voicing.id);
      setOverlay(isVoicingInUse(usage) ? { kind: 'inUse', usage } : { kind: 'confirmDeletion' });
    });
  }

  switch (overlay.kind) {
    case 'rename':
      return (
        <RenameDialog
          title="Rename chord"
          initialName={voicing.name}
          maxLength={MAX_VOICING_NAME_LENGTH}
          onRename={(name) => voicingStore.getState().renameVoicing(voicing.id, name)}
          onClose={onClose}
        />
      );
    case 'confirmDeletion':
      return <DeleteVoicingDialog voicing={voicing} onClose={onClose} />;
    case 'inUse':
      return (
        <VoicingInUseSheet voicingName={voicing.name} usage={overlay.usage} onClose={onClose} />
      );
    case 'menu':
      return (
        <AddVoicingSheet voicing={voicing} onClose={onClose}>
          <RowGroup>
            <ActionRow
              icon="piano"
              title="Edit notes"
              isLocked={isLocked}
              onPress={() => runWhenUnlocked('voicing', isLocked, editVoicing)}
            />
            <ActionRow
              icon="pencil-outline"
              title="Rename"
              onPress={() => setOverlay({ kind: 'rename' })}
            />
            <ActionRow
              icon="content-copy"
              title="Duplicate"
              isLocked={isLocked}
              onPress={() => runWhenUnlocked('voicing', isLocked, duplicateVoicing)}
            />
            <ActionRow
              icon="trash-can-outline"
              title="Delete"
              isDestructive
              onPress={requestDeletion}
            />
          </RowGroup>
        </AddVoicingSheet>
      );
  }
}
