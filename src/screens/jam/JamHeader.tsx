import { type ReactElement, type ReactNode, useMemo } from 'react';

import { MidiClockButton } from './MidiClockButton';
import { MidiStatusButton } from './MidiStatusButton';
import { IconButton } from '../../components/IconButton';
import { TabHeader } from '../../components/TabHeader';
import { usePalette } from '../../hooks/usePalette';
import { detectKey, formatKeyName } from '../../music/keyDetection';

interface JamHeaderProps {
  onOpenMenu: () => void;
  /** Precedes the MIDI buttons. */
  children: ReactNode;
}

export function JamHeader({ onOpenMenu, children }: JamHeaderProps): ReactElement {
  const palette = usePalette();
  const key = useMemo(() => detectKey(palette.map(({ voicing }) => voicing)), [palette]);

  return (
    <TabHeader overline={key ? `Key of ${formatKeyName(key)}` : 'Chordlark'} title="Jam">
      {children}
      <MidiClockButton />
      <MidiStatusButton />
      <IconButton icon="dots-horizontal" accessibilityLabel="Jam menu" onPress={onOpenMenu} />
    </TabHeader>
  );
}
