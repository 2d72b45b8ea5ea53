export const MIDI_OUTPUT_KINDS = ['usb', 'bluetooth', 'virtual'] as const;
export type MidiOutputKind = (typeof MIDI_OUTPUT_KINDS)[number];

/** A connected destination. `id` is stable across reconnects and restarts. */
export interface MidiPort {
  id: string;
  kind: MidiOutputKind;
  name: string;
}

export interface MidiOutput extends MidiPort {
  /** 1-16. */
  channel: number;
  clockOut: boolean;
  enabled: boolean;
}
