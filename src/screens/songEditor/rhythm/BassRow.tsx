import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SectionLabel } from '../../../components/SectionLabel';
import { BassOptions } from '../../../components/sound/BassOptions';
import { isFeatureLocked } from '../../../entitlement/locks';
import { useProGate } from '../../../hooks/useProGate';
import { useSongEdit } from '../../../hooks/useSongEdit';
import { useIsPro } from '../../../hooks/useStores';
import { arrangeBassPreview } from '../../../music/arrangement/previews';
import { updateSection } from '../../../music/song/sectionEdits';
import type { BassPattern, Section } from '../../../types/song';
import { MutedNotice } from '../MutedNotice';
import { useSongPreview } from '../useSongPreview';

export function BassRow({ section }: { section: Section }): ReactElement {
  const editSong = useSongEdit();
  const runWhenUnlocked = useProGate();
  const { auditionEdit, stopPreview } = useSongPreview(`bass:${section.id}`);
  const isLocked = isFeatureLocked('bass', useIsPro());
  const isMuted = isLocked && section.bassEnabled;

  function disableBass(): void {
    editSong((song) => updateSection(song, section.id, { bassEnabled: false }));
    stopPreview();
  }

  function enableBass(bassPattern: BassPattern): void {
    editSong((song) => updateSection(song, section.id, { bassEnabled: true, bassPattern }));
    auditionEdit((song, voicingsById) =>
      arrangeBassPreview(song, bassPattern, section.cards, voicingsById),
    );
  }

  function selectPattern(bassPattern: BassPattern | null): void {
    if (bassPattern === null) disableBass();
    else runWhenUnlocked('bass', isLocked, () => enableBass(bassPattern));
  }

  return (
    <View className="gap-2">
      <SectionLabel label="Bass" />
      <BassOptions
        selectedPattern={section.bassEnabled ? section.bassPattern : null}
        isLocked={isLocked}
        onSelect={selectPattern}
      />
      {isMuted && <MutedNotice feature="bass" />}
    </View>
  );
}
