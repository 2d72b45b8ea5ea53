import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { SongEditor } from './SongEditor';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/StackHeader';
import { useSongEditor, useSongList } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { describeFailure } from '../../services/failureMessages';

/** Keeps `songId` open for as long as it is mounted. */
export function SongLoader({ songId }: { songId: string }): ReactElement {
  const song = useSongEditor((state) => (state.song?.id === songId ? state.song : null));
  const openSong = useSongEditor((state) => state.openSong);
  const closeSong = useSongEditor((state) => state.closeSong);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  const loadSong = useCallback(() => {
    openSong(songId).catch((error: unknown) => setFailureMessage(describeFailure(error)));
  }, [openSong, songId]);

  useEffect(() => {
    loadSong();
    return () => closeSong(songId);
  }, [loadSong, closeSong, songId]);

  function retryLoad(): void {
    setFailureMessage(null);
    loadSong();
  }

  if (song) return <SongEditor song={song} />;
  return (
    <>
      <StackHeader />
      <LoadStatus songId={songId} failureMessage={failureMessage} onRetry={retryLoad} />
    </>
  );
}

interface LoadStatusProps {
  songId: string;
  failureMessage: string | null;
  onRetry: () => void;
}

function LoadStatus({ songId, failureMessage, onRetry }: LoadStatusProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const isDeleted = useSongList((state) => !state.summaries.some(({ id }) => id === songId));

  if (isDeleted) {
    return (
      <EmptyState
        icon="music-note-off-outline"
        title="This song was deleted"
        message="Open another song, or start a new one."
      >
        <Button label="Back to songs" variant="primary" onPress={navigation.goBack} />
      </EmptyState>
    );
  }
  if (failureMessage !== null) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Couldn't open the song"
        message={failureMessage}
      >
        <Button label="Try again" variant="primary" onPress={onRetry} />
      </EmptyState>
    );
  }
  return (
    <ActivityIndicator aria-label="Opening song" color={colors.secondary} className="flex-1" />
  );
}
