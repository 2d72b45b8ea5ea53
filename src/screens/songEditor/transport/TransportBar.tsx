import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { LoopButton } from './LoopButton';
import { MeterSheet } from './MeterSheet';
import { PlayStopButton } from './PlayStopButton';
import { PositionButton } from './PositionButton';
import { SongProgress } from './SongProgress';
import { SongTempoSheet } from './SongTempoSheet';
import { TransportButton } from './TransportButton';
import type { TransportActions } from './useTransportActions';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { formatMeter } from '../../../music/timing';
import type { Section, Song } from '../../../types/song';

interface TransportBarProps {
  song: Song;
  /** The section in view. Undefined in a song without sections. */
  activeSection: Section | undefined;
  actions: TransportActions;
}

export function TransportBar({ song, activeSection, actions }: TransportBarProps): ReactElement {
  const isTablet = useIsTablet();
  const [activeSheet, setActiveSheet] = useState<'tempo' | 'meter' | null>(null);
  const closeSheet = (): void => setActiveSheet(null);

  return (
    <View className="flex-row items-center gap-1.5 px-4 py-2 tablet:gap-3 tablet:py-4">
      <PlayStopButton onPlay={actions.playFromCursor} />
      <PositionButton song={song} onReturnToStart={actions.returnToStart} />
      <View className="grow flex-row items-center">
        <LoopButton section={activeSection} />
        {isTablet && <SongProgress song={song} />}
      </View>
      <TransportButton
        accessibilityLabel="Tempo"
        value={String(song.tempo)}
        unit="BPM"
        onPress={() => setActiveSheet('tempo')}
      />
      <TransportButton
        accessibilityLabel="Time signature"
        value={formatMeter(song)}
        onPress={() => setActiveSheet('meter')}
      />
      {activeSheet === 'tempo' && <SongTempoSheet song={song} onClose={closeSheet} />}
      {activeSheet === 'meter' && <MeterSheet song={song} onClose={closeSheet} />}
    </View>
  );
}
