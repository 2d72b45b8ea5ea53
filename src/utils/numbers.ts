import type { IntegerRange } from '../types/limits';

export function clampToRange(value: number, range: IntegerRange): number {
  return Math.min(range.max, Math.max(range.min, value));
}

export function isIntegerInRange(value: number, range: IntegerRange): boolean {
  return Number.isInteger(value) && value >= range.min && value <= range.max;
}

export function listIntegers(range: IntegerRange): number[] {
  return Array.from({ length: range.max - range.min + 1 }, (_, index) => range.min + index);
}

export function listIndexes(length: number): number[] {
  return listIntegers({ min: 0, max: length - 1 });
}
