import { scheduleCachePrefill } from './cachePrefill';
import { createJamClockRequest } from './jamClock';
import type { Program, ProgramRequest } from './program';
import { startProgressReporter } from './renderProgress';
import { startSession, type Session } from './session';
import { findCardAtTick } from './songPosition';
import { TICKS_PER_SIXTEENTH } from '../../music/timing';
import { PAD_PLAYER_COUNT } from '../../services/audio/audioServices';
import type { CancelTimer } from '../../services/audio/clock';
import type { Arrangement } from '../../types/arrangement';
import { getEndTick } from '../../utils/tickRanges';
import { DEFAULT_MIDI_ROUTING, hasLocalSound, listClockOutputIds } from '../midi/midiRouting';
import type { PlaybackContext } from '../playbackContext';
import { STOPPED_TRANSPORT_STATE } from '../playbackState';

/** The playing file and, during a handover, the next one. The pad pool shrinks by as many. */
const TRANSPORT_PLAYER_COUNT = 2;
const JAM_CLOCK_TITLE = 'Jam MIDI clock';

export interface PlayableSong {
  songId: string;
  /** Shown on the lock screen. */
  title: string;
  arrangement: Arrangement;
  loopSectionId: string | null;
  /** Sounds on this device and sends no MIDI, whatever the routing. */
  isLocalOnly?: boolean;
}

/** Runs a song or Jam's MIDI clock. Starting one stops the other. */
export interface TransportControls {
  /** `startTick` is rounded down to a sixteenth. Outside the looped section it means its start. */
  playSong(song: PlayableSong, startTick: number): void;
  /** Applies an edit or a loop change on a bar line. Ignored unless that song is playing. */
  updateSong(song: PlayableSong): void;
  /** Call when a song opens or changes: once idle, its bars are mixed so that Play is quick. */
  prefillCache(arrangement: Arrangement): void;
  /** Runs until `stop`, or until no output has clock on. */
  startJamClock(tempo: number): void;
  /** Applies on a beat. Ignored unless Jam's clock is running. */
  setJamTempo(tempo: number): void;
  stop(): void;
}

interface Transport extends TransportControls {
  applyRouting(): void;
}

export function createTransport(context: PlaybackContext): Transport {
  const { audio, getRouting, updateState, emitEvent, reportError } = context;
  let session: Session | null = null;
  /** Null while stopped and while `session` is Jam's clock. */
  let currentSong: PlayableSong | null = null;
  let cancelPrefill: CancelTimer | null = null;

  const sessionContext: PlaybackContext = {
    ...context,
    getRouting: () => (currentSong?.isLocalOnly ? DEFAULT_MIDI_ROUTING : getRouting()),
  };

  function createSongRequest({ arrangement, loopSectionId }: PlayableSong): ProgramRequest {
    return { arrangement, loopSectionId, isAudible: hasLocalSound(sessionContext.getRouting()) };
  }

  function stop(): void {
    cancelPrefill?.();
    session?.stop();
  }

  function prepareForSession(): void {
    stop();
    audio.auditionPlayer.stop();
    audio.padPlayers.setCapacity(PAD_PLAYER_COUNT - TRANSPORT_PLAYER_COUNT);
  }

  function handleSessionEnd(): void {
    session = null;
    currentSong = null;
    audio.padPlayers.setCapacity(PAD_PLAYER_COUNT);
    audio.output.setSessionMode('mixed').catch(reportError);
    updateState(STOPPED_TRANSPORT_STATE);
  }

  function reportDurationLimit(songId: string, { arrangement, range, isTruncated }: Program): void {
    const card = findCardAtTick(arrangement, getEndTick(range));
    if (!isTruncated || !card) return;
    emitEvent({
      type: 'durationLimitReached',
      songId,
      sectionId: card.sectionId,
      cardId: card.cardId,
    });
  }

  function playSong(song: PlayableSong, startTick: number): void {
    prepareForSession();
    const progressReporter = startProgressReporter(context);
    currentSong = song;
    session = startSession(sessionContext, {
      request: createSongRequest(song),
      // Song Position counts sixteenths, and clock pulses must fall on bar lines.
      startSongTick: startTick - (startTick % TICKS_PER_SIXTEENTH),
      lockScreenTitle: song.title,
      onRenderProgress: progressReporter.setFraction,
      onBeat(playhead) {
        progressReporter.stop();
        updateState({ status: 'playing', renderProgress: null, ...playhead });
      },
      onFinish: (program) => reportDurationLimit(song.songId, program),
      onEnd() {
        progressReporter.stop();
        handleSessionEnd();
      },
    });
    updateState({ status: 'preparing', songId: song.songId });
  }

  function updateSong(song: PlayableSong): void {
    if (song.songId !== currentSong?.songId) return;
    currentSong = song;
    session?.updateProgram(createSongRequest(song));
  }

  return {
    playSong,
    updateSong,
    prefillCache(arrangement) {
      cancelPrefill?.();
      if (!currentSong) cancelPrefill = scheduleCachePrefill(context, arrangement);
    },
    startJamClock(tempo) {
      prepareForSession();
      session = startSession(sessionContext, {
        request: createJamClockRequest(tempo),
        startSongTick: 0,
        lockScreenTitle: JAM_CLOCK_TITLE,
        onEnd: handleSessionEnd,
      });
      updateState({ isJamClockRunning: true });
    },
    setJamTempo(tempo) {
      if (!currentSong) session?.updateProgram(createJamClockRequest(tempo));
    },
    stop,
    applyRouting() {
      session?.applyRouting();
      if (currentSong) updateSong(currentSong);
      else if (listClockOutputIds(getRouting()).length === 0) session?.stop();
    },
  };
}
