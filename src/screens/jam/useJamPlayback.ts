import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { useJamSound } from './useJamSound';
import { isVoicingLocked } from '../../entitlement/locks';
import { usePalette } from '../../hooks/usePalette';
import { useServices } from '../../hooks/useServices';
import { useIsPro, useStores } from '../../hooks/useStores';

/** Applies the palette and settings to playback. While Jam has focus, the screen stays awake. */
export function useJamPlayback(): void {
  const { device } = useServices();
  const { playback } = useStores();
  const { strumFeel, instrument, tempo, isSustainEnabled } = useJamSound();
  const palette = usePalette();
  const isPro = useIsPro();

  useEffect(() => {
    const pads = palette
      .filter(({ voicing }) => !isVoicingLocked(voicing, isPro))
      .map(({ id, voicing }) => ({ id, notes: voicing.notes }));
    playback.pads.configure({ pads, strumFeel, instrument, tempo, isSustainEnabled });
  }, [playback, palette, isPro, strumFeel, instrument, tempo, isSustainEnabled]);

  useEffect(() => playback.transport.setJamTempo(tempo), [playback, tempo]);

  useFocusEffect(
    useCallback(() => {
      playback.pads.setFocused(true);
      device.setScreenAwake(true);
      return () => {
        playback.pads.setFocused(false);
        device.setScreenAwake(false);
      };
    }, [playback, device]),
  );
}
