import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { MeterSheet } from './MeterSheet';
import { PlayStopButton } from './PlayStopButton';
import { PositionButton } from './PositionButton';
import { SongProgress } from './SongProgress';
import { SongTempoSheet } from './SongTempoSheet';
import { TransportButton } from './TransportButton';
import { IconButton } from '../../../components/IconButton';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { useSongEditor, useStores } from '../../../hooks/useStores';
import { formatMeter } from '../../../music/timing';
import { showToast } from '../../../services/toast';
import { playOpenSong } from '../../../store/songPlayback';
import type { Section, Song } from '../../../types/song';
import type { ViewportStore } from '../viewportStore';

interface TransportBarProps {
  song: Song;
  /** The section in view. Undefined in a song without sections. */
  activeSection: Section | undefined;
  viewportStore: ViewportStore;
}

export function TransportBar({
  song,
  activeSection,
  viewportStore,
}: TransportBarProps): ReactElement {
  const stores = useStores();
  const { showSection, startFollowing } = viewportStore.getState();
  const isTablet = useIsTablet();
  const isLooping = useSongEditor((state) => state.loopedSectionId !== null);
  const setLoopedSectionId = useSongEditor((state) => state.setLoopedSectionId);
  const setCursor = useSongEditor((state) => state.setCursor);
  const [openSheet, setOpenSheet] = useState<'tempo' | 'meter' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const loopableSectionId = activeSection?.cards.length ? activeSection.id : null;

  function playSong(): void {
    if (song.sections.every(({ cards }) => cards.length === 0)) {
      showToast({ kind: 'info', title: 'Add a chord to hear your song' });
      return;
    }
    playOpenSong(stores);
    startFollowing();
  }

  function returnToStart(): void {
    const firstSection = song.sections.at(0);
    setCursor(null);
    if (stores.playbackStore.getState().status !== 'stopped') playOpenSong(stores);
    if (firstSection) showSection(firstSection.id);
    startFollowing();
  }

  return (
    <View className="flex-row items-center gap-1.5 px-4 py-2 tablet:gap-3 tablet:py-4">
      <PlayStopButton onPlay={playSong} />
      <PositionButton song={song} onReturnToStart={returnToStart} />
      <View className="grow flex-row items-center">
        <IconButton
          icon="repeat"
          accessibilityLabel="Loop section"
          isChecked={isLooping}
          isDisabled={!isLooping && loopableSectionId === null}
          onPress={() => setLoopedSectionId(isLooping ? null : loopableSectionId)}
        />
        {isTablet && <SongProgress song={song} />}
      </View>
      <TransportButton
        accessibilityLabel="Tempo"
        value={String(song.tempo)}
        unit="BPM"
        onPress={() => setOpenSheet('tempo')}
      />
      <TransportButton
        accessibilityLabel="Time signature"
        value={formatMeter(song)}
        onPress={() => setOpenSheet('meter')}
      />
      {openSheet === 'tempo' && <SongTempoSheet song={song} onClose={closeSheet} />}
      {openSheet === 'meter' && <MeterSheet song={song} onClose={closeSheet} />}
    </View>
  );
}
