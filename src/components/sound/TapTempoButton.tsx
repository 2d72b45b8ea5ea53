import { type ReactElement, useRef } from 'react';

import { useServices } from '../../hooks/useServices';
import { appendTempoTap, getTappedTempo } from '../../music/tapTempo';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

export function TapTempoButton({ onChange }: { onChange: (tempo: number) => void }): ReactElement {
  const { clock } = useServices().audio;
  const timestampsMsRef = useRef<number[]>([]);

  function recordTap(): void {
    timestampsMsRef.current = appendTempoTap(timestampsMsRef.current, clock.getTimeMs());
    const tempo = getTappedTempo(timestampsMsRef.current);
    if (tempo !== null) onChange(tempo);
  }

  return (
    <Touchable
      accessibilityLabel="Tap tempo"
      onPress={recordTap}
      className="min-h-24 items-center justify-center gap-0.5 rounded-pad border border-border bg-control p-3 tablet:min-h-36"
    >
      <Icon name="gesture-tap" size={26} />
      <AppText variant="control">Tap tempo</AppText>
      <AppText variant="caption" tone="secondary" className="text-center">
        Tap along to the beat in your head
      </AppText>
    </Touchable>
  );
}
