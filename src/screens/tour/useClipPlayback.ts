import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { ClipTimeline } from './clipTimeline';
import { usePlaybackState, useStores } from '../../hooks/useStores';
import { getBeatDurationMs } from '../../music/timing';

const LOCK_SCREEN_TITLE = 'Welcome tour';

interface ClipPlayback {
  frameIndex: number;
  isSoundOn: boolean;
  toggleSound: () => void;
}

/**
 * Loops the frames on a timer while the clip is silent. Sound plays on the song transport, because
 * its playhead follows the audio and a preview has none.
 */
export function useClipPlayback(
  { songId, arrangement, frames }: ClipTimeline,
  stillFrameIndex: number,
): ClipPlayback {
  const { playback, playbackStore } = useStores();
  const isMotionReduced = useReducedMotion();
  const isSoundOn = usePlaybackState((state) => state.songId === songId);
  const positionMs = usePlaybackState((state) => state.positionMs);
  const [timerFrameIndex, setTimerFrameIndex] = useState(0);
  const frameDurationMs = getBeatDurationMs(arrangement.tempo);

  // During a replay the transport can be playing one of the user's songs.
  const stopSound = useCallback(() => {
    if (playbackStore.getState().songId === songId) playback.transport.stop();
  }, [playback, playbackStore, songId]);

  function startSound(): void {
    setTimerFrameIndex(0);
    playback.transport.playSong(
      { songId, title: LOCK_SCREEN_TITLE, arrangement, loopSectionId: null, isLocalOnly: true },
      0,
    );
  }

  useEffect(() => playback.transport.prefillCache(arrangement), [playback, arrangement]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'background') stopSound();
    });
    return () => {
      subscription.remove();
      stopSound();
    };
  }, [stopSound]);

  useEffect(() => {
    if (isSoundOn || isMotionReduced) return;
    const interval = setInterval(
      () => setTimerFrameIndex((index) => (index + 1) % frames.length),
      frameDurationMs,
    );
    return () => clearInterval(interval);
  }, [isSoundOn, isMotionReduced, frames, frameDurationMs]);

  const animatedFrameIndex = isSoundOn ? Math.round(positionMs / frameDurationMs) : timerFrameIndex;
  return {
    frameIndex: isMotionReduced ? stillFrameIndex : animatedFrameIndex,
    isSoundOn,
    toggleSound: isSoundOn ? stopSound : startSound,
  };
}
