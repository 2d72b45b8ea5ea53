import { type IntegerRange, MAX_CARD_COUNT, MAX_SECTION_COUNT } from '../../types/limits';
import type { Song } from '../../types/song';
import { isIntegerInRange } from '../../utils/numbers';
import { countCodePoints } from '../../utils/text';

type SongLimit = 'sectionCount' | 'cardCount';

export class SongLimitError extends Error {
  readonly limit: SongLimit;
  readonly maxCount: number;

  constructor(limit: SongLimit, count: number, maxCount: number) {
    super(`${limit} ${count} exceeds the maximum ${maxCount}`);
    this.name = 'SongLimitError';
    this.limit = limit;
    this.maxCount = maxCount;
  }
}

export function assertSongLimits({ sections }: Pick<Song, 'sections'>): void {
  if (sections.length > MAX_SECTION_COUNT) {
    throw new SongLimitError('sectionCount', sections.length, MAX_SECTION_COUNT);
  }
  const cardCount = sections.reduce((sum, section) => sum + section.cards.length, 0);
  if (cardCount > MAX_CARD_COUNT) {
    throw new SongLimitError('cardCount', cardCount, MAX_CARD_COUNT);
  }
}

export function assertIntegerInRange(fieldName: string, value: number, range: IntegerRange): void {
  if (!isIntegerInRange(value, range)) {
    throw new RangeError(`${fieldName} ${value} is not an integer in ${range.min}-${range.max}`);
  }
}

/** Trims `text`. Throws a RangeError when the result is empty or longer than `maxLength`. */
export function parseRequiredText(fieldName: string, text: string, maxLength: number): string {
  return parseText(fieldName, text, { min: 1, max: maxLength });
}

/** Trims `text`. Throws a RangeError when the result is longer than `maxLength`. */
export function parseOptionalText(fieldName: string, text: string, maxLength: number): string {
  return parseText(fieldName, text, { min: 0, max: maxLength });
}

function parseText(fieldName: string, text: string, lengthRange: IntegerRange): string {
  const trimmedText = text.trim();
  assertIntegerInRange(`${fieldName} length`, countCodePoints(trimmedText), lengthRange);
  return trimmedText;
}
