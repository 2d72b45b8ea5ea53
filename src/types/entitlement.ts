export const PLAN_IDS = ['monthly', 'annual', 'lifetime'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

export const TRIAL_DAY_COUNT = 7;

export const ENTITLEMENT_SOURCES = ['trial', ...PLAN_IDS, 'none'] as const;
export type EntitlementSource = (typeof ENTITLEMENT_SOURCES)[number];

export interface Entitlement {
  pro: boolean;
  source: EntitlementSource;
  expiresAt: string | null;
  /** True when the store did not supply `expiresAt`. An estimate is never displayed. */
  isExpiryEstimated?: boolean;
  checkedAt: string;
}

/** The kinds of item that Pro unlocks. */
export type ProFeature =
  | 'voicing'
  | 'strumFeel'
  | 'feelMode'
  | 'drumPreset'
  | 'bass'
  | 'midiExport'
  | 'audioExport'
  | 'fileImport'
  | 'voiceLeading';
