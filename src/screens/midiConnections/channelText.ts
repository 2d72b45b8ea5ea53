import { getDestination } from '../../playback/midi/midiRouting';
import type { MidiOutput } from '../../types/midi';

export function describePartChannels(output: MidiOutput): string {
  const bassChannel = getDestination(output, 'bass').channel;
  const drumsChannel = getDestination(output, 'drums').channel;
  return `Chords on ${output.channel}, bass on ${bassChannel}, drums on ${drumsChannel}`;
}
