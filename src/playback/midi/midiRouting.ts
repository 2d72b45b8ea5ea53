import { DRUM_CHANNEL } from '../../music/generalMidi';
import type { MidiDestination } from '../../services/midi/midiOut';
import type { Part } from '../../types/arrangement';
import { MIDI_CHANNEL_RANGE } from '../../types/limits';
import type { MidiOutput } from '../../types/midi';

export interface MidiRouting {
  /** The outputs that are connected and enabled. */
  outputs: readonly MidiOutput[];
  /** Added to the timestamps of song notes and clock. Pads are always sent at once. */
  offsetMs: number;
  isLocalSoundEnabled: boolean;
}

export const DEFAULT_MIDI_ROUTING: MidiRouting = {
  outputs: [],
  offsetMs: 0,
  isLocalSoundEnabled: true,
};

/** Local sound can be off only while an output is active. */
export function hasLocalSound({ outputs, isLocalSoundEnabled }: MidiRouting): boolean {
  return isLocalSoundEnabled || outputs.length === 0;
}

export function listClockOutputIds({ outputs }: MidiRouting): string[] {
  return outputs.filter((output) => output.clockOut).map((output) => output.id);
}

function getBassChannel(chordsChannel: number): number {
  const nextChannel = (chordsChannel % MIDI_CHANNEL_RANGE.max) + 1;
  return nextChannel === DRUM_CHANNEL ? nextChannel + 1 : nextChannel;
}

export function getDestination({ id, channel }: MidiOutput, part: Part): MidiDestination {
  const channelsByPart = { chords: channel, bass: getBassChannel(channel), drums: DRUM_CHANNEL };
  return { outputId: id, channel: channelsByPart[part] };
}
