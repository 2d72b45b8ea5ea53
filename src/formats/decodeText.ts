import { ImportError } from './importError';

/** An ASCII character in UTF-16 decodes as that character and a NUL; its BOM as two U+FFFD. */
const UTF_16_PATTERN = /^\uFFFD{0,2}\0?(?:[\t-~]\0){4}/;

/** Decodes UTF-8 and drops a BOM. Throws ImportError for UTF-16, so that the UI can name it. */
export function decodeText(bytes: Uint8Array): string {
  const text = new TextDecoder().decode(bytes);
  if (UTF_16_PATTERN.test(text)) {
    throw new ImportError('unsupportedEncoding', 'Expected UTF-8 text, found UTF-16');
  }
  return text;
}
