import type { IconName } from '../Icon';

export type ExportFeature = 'midiExport' | 'audioExport' | 'chordSheetExport';

export const EXPORT_FORMATS: Record<ExportFeature, { icon: IconName; title: string }> = {
  midiExport: { icon: 'midi-port', title: 'MIDI file' },
  audioExport: { icon: 'waveform', title: 'Audio file' },
  chordSheetExport: { icon: 'text-box-outline', title: 'Chord sheet' },
};
