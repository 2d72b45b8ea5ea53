import { getCardVoicing } from '../music/song/songQueries';
import { getDrumPreset, getStrumFeel } from '../seed/factoryPresets';
import type { ChordCard, FeelMode } from '../types/song';
import type { Voicing, VoicingsById } from '../types/voicing';

const FEATURE_TIERS = {
  bass: 'pro',
  midiExport: 'pro',
  audioExport: 'pro',
  chordSheetExport: 'free',
  fileImport: 'pro',
  voiceLeading: 'pro',
} as const;
const FREE_FEEL_MODE: FeelMode = 'Strum';

export type Feature = keyof typeof FEATURE_TIERS;
export type CardMuteReason = 'voicing' | 'feelMode' | 'strumFeel';

export function isFeatureLocked(feature: Feature, isPro: boolean): boolean {
  return !isPro && FEATURE_TIERS[feature] === 'pro';
}

/** Also decides whether the analysis of unsaved notes can be saved as a custom chord. */
export function isVoicingLocked(voicing: Pick<Voicing, 'freeTier'>, isPro: boolean): boolean {
  return !isPro && !voicing.freeTier;
}

export function isStrumFeelLocked(strumFeelId: string, isPro: boolean): boolean {
  return !isPro && !getStrumFeel(strumFeelId).freeTier;
}

export function isFeelModeLocked(feelMode: FeelMode, isPro: boolean): boolean {
  return !isPro && feelMode !== FREE_FEEL_MODE;
}

/** A null `drumPresetId` means no drums, which is never locked. */
export function isDrumPresetLocked(drumPresetId: string | null, isPro: boolean): boolean {
  return !isPro && drumPresetId !== null && !getDrumPreset(drumPresetId).freeTier;
}

/** Returns the first locked field of `card`, or null for a playable card or a rest. */
export function getCardMuteReason(
  card: ChordCard,
  voicingsById: VoicingsById,
  isPro: boolean,
): CardMuteReason | null {
  const voicing = getCardVoicing(card, voicingsById);
  if (!voicing) return null;
  if (isVoicingLocked(voicing, isPro)) return 'voicing';
  if (isFeelModeLocked(card.feelMode, isPro)) return 'feelMode';
  if (isStrumFeelLocked(card.strumFeelId, isPro)) return 'strumFeel';
  return null;
}
