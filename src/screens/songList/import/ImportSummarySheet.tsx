import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChordStrip, type NamedChord } from './ChordStrip';
import { describeAdjustment } from './describeAdjustment';
import type { ImportResult, PresetImportResult, SongImportResult } from './storeImportedFile';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { SectionLabel } from '../../../components/SectionLabel';
import { Sheet } from '../../../components/Sheet';
import { useOpenSong } from '../../../hooks/useOpenSong';
import { formatMeter } from '../../../music/timing';
import { formatCount } from '../../../utils/text';

interface ImportSummarySheetProps {
  result: ImportResult;
  onClose: () => void;
}

interface SummaryContent {
  title: string;
  subtitle: string;
  chords: readonly NamedChord[];
  actionLabel: string;
}

function getSongContent(song: SongImportResult): SummaryContent {
  return {
    title: 'Song imported',
    subtitle: `${formatCount(song.cards.length, 'card')} · ${song.tempo} BPM · ${formatMeter(song)}`,
    chords: song.cards,
    actionLabel: 'Open song',
  };
}

function getPresetContent({ chords, newVoicings }: PresetImportResult): SummaryContent {
  const addedCount = newVoicings.length;
  const existingCount = chords.length - addedCount;
  return {
    title: addedCount > 0 ? `${formatCount(addedCount, 'chord')} imported` : 'No new chords',
    subtitle:
      existingCount > 0
        ? `You already have ${formatCount(existingCount, 'chord')} from this file`
        : 'Saved in Chord Factory, under My Chords',
    chords: newVoicings,
    actionLabel: 'Open My Chords',
  };
}

export function ImportSummarySheet({ result, onClose }: ImportSummarySheetProps): ReactElement {
  const navigation = useNavigation();
  const openSong = useOpenSong();
  const { title, subtitle, chords, actionLabel } =
    result.kind === 'song' ? getSongContent(result) : getPresetContent(result);

  function openResult(): void {
    onClose();
    if (result.kind === 'song') openSong(result.songId);
    else navigation.navigate('Tabs', { screen: 'ChordFactory', params: { isCustomOnly: true } });
  }

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      footer={<Button label={actionLabel} variant="primary" onPress={openResult} />}
      onClose={onClose}
    >
      <ChordStrip chords={chords} />
      {result.adjustments.length > 0 && (
        <View className="gap-2 pt-2">
          <SectionLabel label="What we adjusted" />
          {result.adjustments.map((adjustment) => (
            <View key={adjustment.type} className="flex-row gap-2">
              <AppText aria-hidden tone="secondary">
                •
              </AppText>
              <AppText className="flex-1">{describeAdjustment(adjustment)}</AppText>
            </View>
          ))}
        </View>
      )}
    </Sheet>
  );
}
