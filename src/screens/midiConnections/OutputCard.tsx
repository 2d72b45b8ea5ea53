import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ChannelSheet } from './ChannelSheet';
import { describePartChannels } from './channelText';
import { ActionRow } from '../../components/ActionRow';
import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { useMidiOutputs } from '../../hooks/useStores';
import type { ConnectedMidiOutput } from '../../store/midiOutputStore';

const STATUS_LABELS: Record<ConnectedMidiOutput['status'], string> = {
  closed: 'Off',
  opening: 'Connecting…',
  open: 'On',
  failed: "Couldn't connect",
};

interface OutputCardProps {
  output: ConnectedMidiOutput;
  icon: IconName;
}

export function OutputCard({ output, icon }: OutputCardProps): ReactElement {
  const updateOutput = useMidiOutputs((state) => state.updateOutput);
  const retryOutput = useMidiOutputs((state) => state.retryOutput);
  const sendTestNote = useMidiOutputs((state) => state.sendTestNote);
  const [isChannelSheetOpen, setIsChannelSheetOpen] = useState(false);

  return (
    <RowGroup>
      <SwitchRow
        icon={icon}
        title={output.name}
        description={STATUS_LABELS[output.status]}
        value={output.enabled}
        onChange={(enabled) => void updateOutput(output.id, { enabled })}
      />
      {output.status === 'failed' && (
        <View className="gap-2 bg-surface p-3.5 tablet:px-5">
          <Notice isError message="Another app may be using this output. Close that app first." />
          <Button label="Try again" icon="refresh" onPress={() => void retryOutput(output.id)} />
        </View>
      )}
      {output.status === 'open' && (
        <>
          <ActionRow
            icon="tune-vertical"
            title={`Channel ${output.channel}`}
            accessibilityLabel={`Channel ${output.channel} for ${output.name}`}
            description={describePartChannels(output)}
            trailingIcon="chevron-right"
            onPress={() => setIsChannelSheetOpen(true)}
          />
          <SwitchRow
            icon="metronome"
            title="Clock out"
            accessibilityLabel={`Clock out to ${output.name}`}
            description="Sends your tempo, start and stop"
            value={output.clockOut}
            onChange={(clockOut) => void updateOutput(output.id, { clockOut })}
          />
          <ActionRow
            icon="music-note"
            title="Send a test note"
            accessibilityLabel={`Send a test note to ${output.name}`}
            trailingIcon="play"
            onPress={() => sendTestNote(output.id)}
          />
        </>
      )}
      {isChannelSheetOpen && (
        <ChannelSheet output={output} onClose={() => setIsChannelSheetOpen(false)} />
      )}
    </RowGroup>
  );
}
