import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AddVoicingButton } from './AddVoicingButton';
import { DraftNotice } from './DraftNotice';
import { SaveButtons, type SaveButtonsProps } from './SaveButtons';
import { Notice } from '../../components/Notice';
import { isDraftUnsaved } from '../../music/voicingDraft';

/** Offers to save a draft, and to use a voicing that is already stored. */
export function EditorFooter(saveProps: SaveButtonsProps): ReactElement {
  const { draft, source } = saveProps;
  const storedVoicing = isDraftUnsaved(draft, source) ? undefined : source;
  const isSavedCustom = storedVoicing !== undefined && !storedVoicing.isFactory;

  return (
    <View className="gap-2 border-t border-border px-4 py-2.5 landscape:flex-row landscape:flex-wrap landscape:items-center">
      {isSavedCustom ? (
        <Notice icon="check-circle" message="Saved in Chord Factory, under My Chords." />
      ) : (
        <DraftNotice draft={draft} source={source} />
      )}
      <View className="flex-row gap-2 landscape:min-w-[300px] landscape:flex-1">
        {!isSavedCustom && <SaveButtons {...saveProps} />}
        {storedVoicing && <AddVoicingButton voicing={storedVoicing} />}
      </View>
    </View>
  );
}
