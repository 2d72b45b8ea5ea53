import { DEFAULT_MIDI_ROUTING, type MidiRouting } from './midi/midiRouting';
import { createPadPlayer, type PadControls } from './pads/padPlayer';
import type { PlaybackContext } from './playbackContext';
import { createErrorEvent, type PlaybackEvent } from './playbackEvent';
import type { PlaybackStateListener } from './playbackState';
import { createPreviewPlayer, type PreviewPlayer } from './previewPlayer';
import { createTransport, type TransportControls } from './transport/transport';
import type { AudioServices } from '../services/audio/audioServices';
import type { MidiOut, MidiSender } from '../services/midi/midiOut';
import type { Unsubscribe } from '../types/subscription';

interface PlaybackDependencies {
  audio: AudioServices;
  midiOut: MidiSender & Pick<MidiOut, 'addAudioBecomingNoisyListener'>;
  onEvent(event: PlaybackEvent): void;
}

/** Everything that makes sound or sends MIDI. Failures go to `onEvent`. */
export interface Playback {
  pads: PadControls;
  previews: PreviewPlayer;
  transport: TransportControls;
  setMidiRouting(routing: MidiRouting): void;
  /** Stops the transport, the pads and the preview, and sends All Notes Off to every output. */
  stopAllNotes(): void;
  /** The background releases pads and previews. The transport keeps running. */
  setForeground(isForeground: boolean): void;
  addStateListener(listener: PlaybackStateListener): Unsubscribe;
}

export function createPlayback({ audio, midiOut, onEvent }: PlaybackDependencies): Playback {
  const stateListeners = new Set<PlaybackStateListener>();
  let routing = DEFAULT_MIDI_ROUTING;

  const context: PlaybackContext = {
    audio,
    midiOut,
    getRouting: () => routing,
    updateState: (changes) => stateListeners.forEach((listener) => listener(changes)),
    emitEvent: onEvent,
    reportError: (error) => onEvent(createErrorEvent(error)),
  };
  const pads = createPadPlayer(context);
  const previews = createPreviewPlayer(context);
  const transport = createTransport(context);

  audio.output.setSessionMode('mixed').catch(context.reportError);
  midiOut.addAudioBecomingNoisyListener(stopAllSound);

  function stopAllSound(): void {
    pads.stopAllPads();
    previews.stop();
    transport.stop();
  }

  return {
    pads,
    previews,
    transport,

    setMidiRouting(nextRouting) {
      routing = nextRouting;
      pads.applyRouting();
      transport.applyRouting();
    },

    stopAllNotes() {
      stopAllSound();
      midiOut.cancelScheduledMessages(audio.clock.getTimeMs());
      routing.outputs.forEach((output) => midiOut.sendAllNotesOff(output.id));
    },

    setForeground(isForeground) {
      pads.setForeground(isForeground);
      if (!isForeground) audio.auditionPlayer.clear();
    },

    addStateListener(listener) {
      stateListeners.add(listener);
      return () => stateListeners.delete(listener);
    },
  };
}
