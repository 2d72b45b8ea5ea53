import type { MidiModule } from './midiModule';
import type { MidiSender } from './midiOut';
import { createTimestampConverter } from './timestampConverter';
import { CONTROL_CHANGE, NOTE_OFF, NOTE_ON } from '../../formats/midi/midiFileConstants';
import { MIDI_CHANNEL_RANGE } from '../../types/limits';
import { listIntegers } from '../../utils/numbers';

const SONG_POSITION = 0xf2;
const TIMING_CLOCK = 0xf8;
const START = 0xfa;
const CONTINUE = 0xfb;
const STOP = 0xfc;
const ALL_NOTES_OFF_CONTROLLER = 123;
const MAX_SONG_POSITION = 0x3fff;

function packMessage(status: number, data1 = 0, data2 = 0): number {
  return (status << 16) | (data1 << 8) | data2;
}

function packChannelMessage(type: number, channel: number, data1: number, data2 = 0): number {
  return packMessage(type | (channel - 1), data1, data2);
}

function packSongPosition(sixteenthCount: number): number {
  const position = Math.min(sixteenthCount, MAX_SONG_POSITION);
  return packMessage(SONG_POSITION, position & 0x7f, position >> 7);
}

/** Drops every message when `midiModule` is null. */
export function createNativeMidiSender(
  midiModule: Pick<MidiModule, 'getTimeMs' | 'scheduleMessage' | 'cancelScheduledMessages'> | null,
): MidiSender {
  const convertTimestamp = createTimestampConverter(
    () => midiModule?.getTimeMs() ?? performance.now(),
  );

  function sendMessage(
    outputId: string,
    message: number,
    timestampMs = performance.now(),
    isLive = false,
  ): void {
    midiModule?.scheduleMessage(outputId, message, convertTimestamp(timestampMs), isLive);
  }

  return {
    noteOn: ({ outputId, channel, isLive }, note, velocity, timestampMs) =>
      sendMessage(
        outputId,
        packChannelMessage(NOTE_ON, channel, note, velocity),
        timestampMs,
        isLive,
      ),
    noteOff: ({ outputId, channel, isLive }, note, timestampMs) =>
      sendMessage(outputId, packChannelMessage(NOTE_OFF, channel, note), timestampMs, isLive),
    clock: (outputId, timestampMs) => sendMessage(outputId, packMessage(TIMING_CLOCK), timestampMs),
    start: (outputId, timestampMs) => sendMessage(outputId, packMessage(START), timestampMs),
    stop: (outputId, timestampMs) => sendMessage(outputId, packMessage(STOP), timestampMs),
    sendContinue: (outputId, timestampMs) =>
      sendMessage(outputId, packMessage(CONTINUE), timestampMs),
    sendSongPosition: (outputId, sixteenthCount, timestampMs) =>
      sendMessage(outputId, packSongPosition(sixteenthCount), timestampMs),
    sendAllNotesOff(outputId) {
      for (const channel of listIntegers(MIDI_CHANNEL_RANGE)) {
        sendMessage(
          outputId,
          packChannelMessage(CONTROL_CHANGE, channel, ALL_NOTES_OFF_CONTROLLER),
        );
      }
    },
    cancelScheduledMessages: (fromMs) =>
      midiModule?.cancelScheduledMessages(convertTimestamp(fromMs)),
  };
}
