import type { IconName } from '../../components/Icon';
import { DRUM_PRESETS, STRUM_FEELS } from '../../seed/factoryPresets';
import { FACTORY_VOICINGS } from '../../seed/factoryVoicings';
import { CHORD_COLORS } from '../../theme/chordColors';
import type { ProFeature } from '../../types/entitlement';

export interface ProBenefit {
  features: ProFeature[];
  icon: IconName;
  color: string;
  title: string;
  description: string;
}

const PRO_BENEFITS: readonly ProBenefit[] = [
  {
    features: ['voicing', 'voiceLeading'],
    icon: 'piano',
    color: CHORD_COLORS[0],
    title: `All ${FACTORY_VOICINGS.length} chords`,
    description: 'Plus any that you build, and smoother changes',
  },
  {
    features: ['strumFeel', 'feelMode'],
    icon: 'guitar-pick',
    color: CHORD_COLORS[3],
    title: `All ${STRUM_FEELS.length} strum feels`,
    description: 'Plus Comping, Arp and Gate rhythms',
  },
  {
    features: ['drumPreset', 'bass'],
    icon: 'music-clef-bass',
    color: CHORD_COLORS[6],
    title: 'Drums and bass',
    description: `${DRUM_PRESETS.length} drum patterns, and bass for your chords`,
  },
  {
    features: ['midiExport', 'audioExport', 'fileImport'],
    icon: 'export-variant',
    color: CHORD_COLORS[10],
    title: 'Export and import',
    description: 'Send MIDI or audio, open MIDI or presets',
  },
];

const FEATURE_HEADLINES: Record<ProFeature, string> = {
  voicing: 'Unlock every chord',
  strumFeel: 'Unlock every strum feel',
  feelMode: 'Unlock Comping, Arp and Gate',
  drumPreset: 'Unlock every drum pattern',
  bass: 'Unlock bass lines',
  midiExport: 'Unlock MIDI export',
  audioExport: 'Unlock audio export',
  fileImport: 'Unlock file import',
  voiceLeading: 'Unlock Smooth changes',
};

export function getHeadline(feature: ProFeature | undefined): string {
  return feature ? FEATURE_HEADLINES[feature] : 'Unlock the whole studio';
}

/** The benefit that includes `feature` comes first. */
export function listBenefits(feature: ProFeature | undefined): readonly ProBenefit[] {
  if (!feature) return PRO_BENEFITS;
  return [
    ...PRO_BENEFITS.filter(({ features }) => features.includes(feature)),
    ...PRO_BENEFITS.filter(({ features }) => !features.includes(feature)),
  ];
}
