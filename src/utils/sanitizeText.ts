const SURROGATE_PAIR_OR_INVALID_UNIT = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\0\uD800-\uDFFF]/g;
const REPLACEMENT_CHARACTER = '\uFFFD';

/**
 * Replaces NUL, at which expo-sqlite truncates text, and lone surrogates, which UTF-8 cannot
 * encode. The code point count is unchanged.
 */
export function sanitizeText(text: string): string {
  return text.replace(SURROGATE_PAIR_OR_INVALID_UNIT, (match) =>
    match.length === 2 ? match : REPLACEMENT_CHARACTER,
  );
}
