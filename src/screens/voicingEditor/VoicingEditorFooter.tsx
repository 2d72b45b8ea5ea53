import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AddVoicingButton } from './AddVoicingButton';
import { SaveButtons, type SaveButtonsProps } from './SaveButtons';
import { useDraftNotice } from './useDraftNotice';
import { Notice } from '../../components/Notice';
import { isDraftUnsaved } from '../../music/voicingDraft';

/** Offers to save a draft, and to use a voicing that is already stored. */
export function VoicingEditorFooter(saveProps: SaveButtonsProps): ReactElement {
  const { draft, source } = saveProps;
  const notice = useDraftNotice(draft, source);
  const storedVoicing = isDraftUnsaved(draft, source) ? undefined : source;
  const canSave = storedVoicing === undefined || storedVoicing.isFactory;

  return (
    <View className="gap-2 border-t border-border px-4 py-2.5 landscape:flex-row landscape:items-center">
      {notice && (
        <View className="landscape:w-2/5">
          <Notice {...notice} />
        </View>
      )}
      <View className="flex-row gap-2 landscape:flex-1">
        {canSave && <SaveButtons {...saveProps} />}
        {storedVoicing && <AddVoicingButton voicing={storedVoicing} />}
      </View>
    </View>
  );
}
