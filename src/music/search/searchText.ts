const NON_ASCII_PATTERN = /[^ -~]/;
const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;

/** Folds case, accents and character width, spells accidentals in ASCII, and collapses spaces. */
export function normalizeSearchText(text: string): string {
  const spelledText = text.replaceAll('♯', '#').replaceAll('♭', 'b');
  // Hermes calls into the platform for `normalize`, so ASCII text skips it.
  const foldedText = NON_ASCII_PATTERN.test(spelledText)
    ? spelledText.normalize('NFKD').replace(COMBINING_ACCENT_PATTERN, '')
    : spelledText;
  return foldedText.toLowerCase().trim().replace(/\s+/g, ' ');
}
