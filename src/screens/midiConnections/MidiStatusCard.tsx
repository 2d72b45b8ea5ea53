import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { useMidiOutputs, useStores } from '../../hooks/useStores';
import { showToast } from '../../services/toast';
import type { MidiOutput } from '../../types/midi';

function getStatusTitle(activeOutputs: readonly MidiOutput[]): string {
  if (activeOutputs.length === 0) return 'Not sending MIDI';
  if (activeOutputs.length === 1) return `Sending to ${activeOutputs[0].name}`;
  return `Sending to ${activeOutputs.length} outputs`;
}

export function MidiStatusCard(): ReactElement {
  const { playback } = useStores();
  const activeOutputs = useMidiOutputs((state) => state.activeOutputs);
  const hasActiveOutput = activeOutputs.length > 0;

  function stopAllNotes(): void {
    playback.stopAllNotes();
    showToast({ kind: 'success', title: 'All notes stopped' });
  }

  return (
    <View className="gap-3 rounded-card border border-border bg-surface p-3.5 tablet:flex-row tablet:items-center tablet:p-5">
      <View className="flex-row items-center gap-3 tablet:flex-1">
        <View
          className={`h-12 w-12 items-center justify-center rounded-full ${hasActiveOutput ? 'bg-success/15' : 'bg-border'}`}
        >
          <Icon name="midi-port" size={26} tone={hasActiveOutput ? 'success' : 'secondary'} />
        </View>
        <View className="flex-1 gap-0.5">
          <AppText variant="item" numberOfLines={2}>
            {getStatusTitle(activeOutputs)}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {hasActiveOutput
              ? 'Pads and songs go out as you play.'
              : 'Connect a computer or an instrument to play it from your pads and songs.'}
          </AppText>
        </View>
      </View>
      <Button label="Stop all notes" icon="stop-circle-outline" onPress={stopAllNotes} />
    </View>
  );
}
