import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { countSectionBeats } from '../../../music/timing';
import type { Section } from '../../../types/song';
import { formatCount } from '../../../utils/text';

interface SectionHeaderProps {
  section: Section;
  beatsPerBar: number;
  onAddCard: () => void;
  onOpenMenu: () => void;
}

function formatSectionLength(beatCount: number, beatsPerBar: number): string {
  if (beatCount === 0) return 'No chords yet';
  if (beatCount < beatsPerBar) return formatCount(beatCount, 'beat');
  const barsText = formatCount(Math.floor(beatCount / beatsPerBar), 'bar');
  const extraBeatCount = beatCount % beatsPerBar;
  return extraBeatCount === 0 ? barsText : `${barsText} + ${formatCount(extraBeatCount, 'beat')}`;
}

export function SectionHeader({
  section,
  beatsPerBar,
  onAddCard,
  onOpenMenu,
}: SectionHeaderProps): ReactElement {
  const { label } = section;

  return (
    <View className="flex-row items-center py-2 pl-3 pr-1 tablet:py-3 tablet:pl-4">
      <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2 pr-2">
        <AppText role="heading" variant="item" numberOfLines={1}>
          {label}
        </AppText>
        <AppText variant="caption" tone="secondary" numberOfLines={1}>
          {formatSectionLength(countSectionBeats(section), beatsPerBar)}
        </AppText>
      </View>
      <Chip
        icon="plus"
        label="Chord"
        accessibilityLabel={`Add chord to ${label}`}
        onPress={onAddCard}
      />
      <IconButton
        icon="dots-horizontal"
        variant="plain"
        accessibilityLabel={`${label}, section options`}
        onPress={onOpenMenu}
      />
    </View>
  );
}
