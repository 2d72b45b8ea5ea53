import type { ReactElement, ReactNode } from 'react';

import { OutputCard } from './OutputCard';
import type { IconName } from '../../components/Icon';
import { LabeledSection } from '../../components/LabeledSection';
import { RowContent, type RowContentProps } from '../../components/RowContent';
import { RowGroup } from '../../components/RowGroup';
import { useMidiOutputs } from '../../hooks/useStores';
import type { MidiOutputKind } from '../../types/midi';

interface SectionContent {
  label: string;
  icon: IconName;
  /** Shown while no output of the kind is connected. */
  emptyRow?: RowContentProps;
}

const CONTENT_BY_KIND: Record<MidiOutputKind, SectionContent> = {
  usb: {
    label: 'USB',
    icon: 'usb',
    emptyRow: {
      title: 'Nothing plugged in',
      description: 'Plug in an instrument, or follow the steps in “Connect to a computer”.',
    },
  },
  bluetooth: { label: 'Bluetooth', icon: 'bluetooth' },
  virtual: {
    label: 'Virtual · other apps',
    icon: 'apps',
    emptyRow: {
      title: 'No virtual port',
      description: 'Close Chordlark and open it again to send to apps on this device.',
    },
  },
};

interface OutputSectionProps {
  kind: MidiOutputKind;
  /** Follows the outputs. */
  children?: ReactNode;
}

export function OutputSection({ kind, children }: OutputSectionProps): ReactElement {
  const outputs = useMidiOutputs((state) => state.outputs).filter((output) => output.kind === kind);
  const { label, icon, emptyRow } = CONTENT_BY_KIND[kind];

  return (
    <LabeledSection label={label}>
      {outputs.map((output) => (
        <OutputCard key={output.id} output={output} icon={icon} />
      ))}
      {outputs.length === 0 && emptyRow && (
        <RowGroup>
          <RowContent icon={icon} {...emptyRow} />
        </RowGroup>
      )}
      {children}
    </LabeledSection>
  );
}
