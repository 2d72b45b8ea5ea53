import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { CONTROL_STYLES } from '../../../components/controlStyles';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useSongEdit } from '../../../hooks/useSongEdit';
import { usePlaybackState, useSongEditor } from '../../../hooks/useStores';
import { moveSection } from '../../../music/song/sectionEdits';
import { getMoveActionProps } from '../reordering';

interface SectionChipProps {
  sectionId: string;
  label: string;
  sectionIndex: number;
  isLast: boolean;
  isActive: boolean;
  height: number;
  onSelect: (sectionId: string) => void;
  onMeasureWidth: (sectionId: string, width: number) => void;
}

export const SectionChip = memo(function SectionChip({
  sectionId,
  label,
  sectionIndex,
  isLast,
  isActive,
  height,
  onSelect,
  onMeasureWidth,
}: SectionChipProps): ReactElement {
  const editSong = useSongEdit();
  const isPlaying = usePlaybackState((state) => state.sectionId === sectionId);
  const isLooped = useSongEditor((state) => state.loopedSectionId === sectionId);
  const { className, tone } = CONTROL_STYLES[isActive ? 'primary' : 'secondary'];
  const moveActionProps = getMoveActionProps({
    isFirst: sectionIndex === 0,
    isLast,
    onMove: (indexOffset) =>
      editSong((song) => moveSection(song, sectionId, sectionIndex + indexOffset)),
  });

  return (
    <Touchable
      role="radio"
      aria-checked={isActive}
      accessibilityLabel={isLooped ? `Section ${label}, looped` : `Section ${label}`}
      {...moveActionProps}
      onPress={() => onSelect(sectionId)}
      onLayout={({ nativeEvent }) => onMeasureWidth(sectionId, nativeEvent.layout.width)}
      className={`max-w-[208px] flex-row items-center justify-center gap-1 rounded-full border px-3.5 tablet:px-5 ${className}`}
      style={{ height, minWidth: height }}
    >
      {isLooped && <Icon name="repeat" size={15} tone={tone} />}
      <AppText variant="control" tone={tone} numberOfLines={1} className="shrink">
        {label}
      </AppText>
      {isPlaying && (
        <View className="absolute inset-x-0 bottom-1.5 items-center">
          <View className={`h-[3px] w-3 rounded-full ${isActive ? 'bg-onAccent' : 'bg-accent'}`} />
        </View>
      )}
    </Touchable>
  );
});
