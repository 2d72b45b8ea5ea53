import { buildCard } from '../../../test/support/songBuilders';
import { DRUM_PRESETS, STRUM_FEELS } from '../../seed/factoryPresets';
import { FACTORY_VOICINGS, FACTORY_VOICINGS_BY_ID } from '../../seed/factoryVoicings';
import { FEEL_MODES } from '../../types/song';
import {
  getCardMuteReason,
  isDrumPresetLocked,
  isFeatureLocked,
  isFeelModeLocked,
  isStrumFeelLocked,
  isVoicingLocked,
} from '../locks';

describe('a free user', () => {
  const isPro = false;

  it('has 24 factory voicings', () => {
    expect(FACTORY_VOICINGS.filter((voicing) => !isVoicingLocked(voicing, isPro))).toHaveLength(24);
  });

  it('has the strum feels Block, Up and Down', () => {
    const unlockedFeels = STRUM_FEELS.filter(({ id }) => !isStrumFeelLocked(id, isPro));
    expect(unlockedFeels.map(({ name }) => name)).toEqual(['Block', 'Up', 'Down']);
  });

  it('has only the Strum feel mode', () => {
    expect(FEEL_MODES.filter((feelMode) => !isFeelModeLocked(feelMode, isPro))).toEqual(['Strum']);
  });

  it('has three drum presets', () => {
    const unlockedPresets = DRUM_PRESETS.filter(({ id }) => !isDrumPresetLocked(id, isPro));
    expect(unlockedPresets.map(({ id }) => id)).toEqual(['pop', 'rock', 'waltz']);
  });

  it('can turn drums off', () => {
    expect(isDrumPresetLocked(null, isPro)).toBe(false);
  });

  it.each(['bass', 'midiExport', 'audioExport', 'fileImport', 'voiceLeading'] as const)(
    'lacks %s',
    (feature) => {
      expect(isFeatureLocked(feature, isPro)).toBe(true);
    },
  );

  it('can export a chord sheet', () => {
    expect(isFeatureLocked('chordSheetExport', isPro)).toBe(false);
  });

  it.each([
    [{ voicingId: 'c-major7-close' }, 'voicing'],
    [{ feelMode: 'Arp' }, 'feelMode'],
    [{ strumFeelId: 'harp' }, 'strumFeel'],
    [{ strumFeelId: 'down' }, null],
    [{ voicingId: null, feelMode: 'Arp' }, null],
  ] as const)('gets for card %j the mute reason %s', (overrides, expectedReason) => {
    const card = buildCard(overrides);
    expect(getCardMuteReason(card, FACTORY_VOICINGS_BY_ID, isPro)).toBe(expectedReason);
  });
});

describe('a Pro user', () => {
  const isPro = true;

  it.each([
    ['voicing', () => isVoicingLocked({ freeTier: false }, isPro)],
    ['strum feel', () => isStrumFeelLocked('harp', isPro)],
    ['feel mode', () => isFeelModeLocked('Gate', isPro)],
    ['drum preset', () => isDrumPresetLocked('funk', isPro)],
    ['feature', () => isFeatureLocked('midiExport', isPro)],
  ])('has no lock on a Pro %s', (_description, isLocked) => {
    expect(isLocked()).toBe(false);
  });
});
