import type { ReactElement } from 'react';
import { View } from 'react-native';

import { describePartChannels } from './channelText';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Sheet } from '../../components/Sheet';
import { useMidiOutputs } from '../../hooks/useStores';
import { DRUM_CHANNEL } from '../../music/generalMidi';
import { MIDI_CHANNEL_RANGE } from '../../types/limits';
import type { MidiOutput } from '../../types/midi';
import { listIndexes } from '../../utils/numbers';

const CHANNELS = listIndexes(MIDI_CHANNEL_RANGE.max).map((index) => index + 1);

interface ChannelSheetProps {
  output: MidiOutput;
  onClose: () => void;
}

export function ChannelSheet({ output, onClose }: ChannelSheetProps): ReactElement {
  const updateOutput = useMidiOutputs((state) => state.updateOutput);
  const sendTestNote = useMidiOutputs((state) => state.sendTestNote);

  function selectChannel(channel: number): void {
    void updateOutput(output.id, { channel });
    sendTestNote(output.id);
  }

  return (
    <Sheet title="Channel" subtitle={output.name} onClose={onClose}>
      <View role="radiogroup" className="-m-1 flex-row flex-wrap">
        {CHANNELS.map((channel) => (
          <View key={channel} className="w-1/4 p-1">
            <Chip
              role="radio"
              label={String(channel)}
              accessibilityLabel={`Channel ${channel}`}
              isSelected={channel === output.channel}
              onPress={() => selectChannel(channel)}
            />
          </View>
        ))}
      </View>
      <View className="gap-0.5 pt-1">
        <AppText variant="control">{describePartChannels(output)}</AppText>
        <AppText variant="caption" tone="secondary">
          Each tap sends a test note. Many instruments play only drums on channel {DRUM_CHANNEL}.
        </AppText>
      </View>
    </Sheet>
  );
}
