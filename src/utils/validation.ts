import { isIntegerInRange } from './numbers';
import { countCodePoints, formatCount } from './text';
import type { IntegerRange } from '../types/limits';

// Each get…Error function returns the message to show beside a field, or null for valid input.

const DECIMAL_DIGITS_PATTERN = /^\d+$/;

/** For names and labels, which cannot be blank. */
export function getTextError(text: string, maxLength: number): string | null {
  return text.trim() === '' ? 'Enter a name' : getOptionalTextError(text, maxLength);
}

export function getOptionalTextError(text: string, maxLength: number): string | null {
  const isTooLong = countCodePoints(text.trim()) > maxLength;
  return isTooLong ? `Use ${formatCount(maxLength, 'character')} or fewer` : null;
}

export function getIntegerError(text: string, range: IntegerRange): string | null {
  const isValid = parseInteger(text, range) !== null;
  return isValid ? null : `Enter a whole number from ${range.min} to ${range.max}`;
}

/** Returns null unless `text` holds only the decimal digits of a number in `range`. */
export function parseInteger(text: string, range: IntegerRange): number | null {
  const value = Number(text);
  return DECIMAL_DIGITS_PATTERN.test(text.trim()) && isIntegerInRange(value, range) ? value : null;
}
