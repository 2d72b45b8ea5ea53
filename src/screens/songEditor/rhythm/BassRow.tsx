import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { SectionLabel } from '../../../components/SectionLabel';
import { isFeatureLocked } from '../../../entitlement/locks';
import { useProGate } from '../../../hooks/useProGate';
import { useSongEdit } from '../../../hooks/useSongEdit';
import { useIsPro } from '../../../hooks/useStores';
import { arrangeBassPreview } from '../../../music/previews';
import { updateSection } from '../../../music/sectionEdits';
import { BASS_PATTERNS, type BassPattern, type Section } from '../../../types/song';
import { MutedNotice } from '../MutedNotice';
import { useSongPreview } from '../useSongPreview';

export const BASS_PATTERN_LABELS: Record<BassPattern, string> = {
  root: 'Root',
  rootFifth: 'Root + fifth',
  walk: 'Walk',
};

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

  return (
    <View className="gap-2">
      <SectionLabel label="Bass" />
      <View className={`flex-row flex-wrap gap-1.5 ${isMuted ? 'opacity-60' : 'opacity-100'}`}>
        <Chip
          role="radio"
          label="Off"
          accessibilityLabel="Bass: Off"
          isSelected={!section.bassEnabled}
          onPress={disableBass}
        />
        {BASS_PATTERNS.map((bassPattern) => (
          <Chip
            key={bassPattern}
            role="radio"
            label={BASS_PATTERN_LABELS[bassPattern]}
            accessibilityLabel={`Bass: ${BASS_PATTERN_LABELS[bassPattern]}`}
            isSelected={section.bassEnabled && section.bassPattern === bassPattern}
            isLocked={isLocked}
            onPress={() => runWhenUnlocked('bass', isLocked, () => enableBass(bassPattern))}
          />
        ))}
      </View>
      {isMuted && <MutedNotice feature="bass" />}
    </View>
  );
}
