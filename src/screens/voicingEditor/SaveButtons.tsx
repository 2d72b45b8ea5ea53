import type { ReactElement } from 'react';

import { ConfirmUpdateDialog } from './ConfirmUpdateDialog';
import { useDraftSave } from './useDraftSave';
import { Button } from '../../components/Button';
import { isVoicingLocked } from '../../entitlement/locks';
import { useProGate } from '../../hooks/useProGate';
import { useIsPro } from '../../hooks/useStores';
import { analyzeDraft, isDraftUnsaved, type VoicingDraft } from '../../music/voicingDraft';
import type { Voicing } from '../../types/voicing';

export interface SaveButtonsProps {
  draft: VoicingDraft;
  source: Voicing | undefined;
  isNameValid: boolean;
  onInvalidName: () => void;
  onSaved: (voicing: Voicing) => void;
}

/** Only a custom `source` can be updated. Every other draft is saved as a new voicing. */
export function SaveButtons({
  draft,
  source,
  isNameValid,
  onInvalidName,
  onSaved,
}: SaveButtonsProps): ReactElement {
  const isPro = useIsPro();
  const runWhenUnlocked = useProGate();
  const { isSaving, pendingUsage, saveCopy, requestUpdate, confirmUpdate, cancelUpdate } =
    useDraftSave(draft, source, onSaved);

  const analysis = analyzeDraft(draft);
  const isLocked = analysis !== null && isVoicingLocked(analysis, isPro);
  const buttonProps = { isLocked, isBusy: isSaving, isDisabled: !analysis, className: 'flex-1' };

  function submitDraft(save: () => void): void {
    if (isNameValid) runWhenUnlocked('voicing', isLocked, save);
    else onInvalidName();
  }

  if (!source || source.isFactory) {
    return (
      <Button
        {...buttonProps}
        label="Save as Custom"
        variant={source && !isDraftUnsaved(draft, source) ? 'secondary' : 'primary'}
        onPress={() => submitDraft(saveCopy)}
      />
    );
  }

  return (
    <>
      <Button {...buttonProps} label="Save as copy" onPress={() => submitDraft(saveCopy)} />
      <Button
        {...buttonProps}
        label="Save changes"
        variant="primary"
        onPress={() => submitDraft(() => requestUpdate(source.id))}
      />
      {pendingUsage && (
        <ConfirmUpdateDialog
          voicingName={source.name}
          usage={pendingUsage}
          onUpdate={() => confirmUpdate(source.id)}
          onSaveCopy={saveCopy}
          onCancel={cancelUpdate}
        />
      )}
    </>
  );
}
