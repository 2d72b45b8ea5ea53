import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Opens the song editor from any screen, with the song list below it in the stack. */
export function useOpenSong(): (songId: string) => void {
  const navigation = useNavigation();

  return useCallback(
    (songId) =>
      navigation.navigate(
        'Tabs',
        { screen: 'Song', params: { screen: 'SongEditor', params: { songId }, initial: false } },
        { pop: true },
      ),
    [navigation],
  );
}
