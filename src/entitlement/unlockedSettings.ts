import { isFeelModeLocked, isStrumFeelLocked } from './locks';
import { type CardSettings, DEFAULT_CARD_SETTINGS } from '../music/song/songRecords';
import { DEFAULT_STRUM_FEEL_ID } from '../seed/factoryPresets';

export function getPlayableStrumFeelId(strumFeelId: string, isPro: boolean): string {
  return isStrumFeelLocked(strumFeelId, isPro) ? DEFAULT_STRUM_FEEL_ID : strumFeelId;
}

/** Inherits each setting of `previousCard` that is unlocked; the others get their default. */
export function getNewCardSettings(
  previousCard: CardSettings | null,
  isPro: boolean,
): CardSettings {
  const { feelMode, strumFeelId, velocity } = previousCard ?? DEFAULT_CARD_SETTINGS;
  return {
    feelMode: isFeelModeLocked(feelMode, isPro) ? DEFAULT_CARD_SETTINGS.feelMode : feelMode,
    strumFeelId: getPlayableStrumFeelId(strumFeelId, isPro),
    velocity,
  };
}
