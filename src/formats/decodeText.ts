import { ImportError } from './importError';

const PREFIX_BYTE_COUNT = 1024;
/** An ASCII character in UTF-16 decodes as that character and a NUL; its BOM as two U+FFFD. */
const UTF_16_PATTERN = /^\uFFFD{0,2}\0?(?:[\t-~]\0){4}/;
const JSON_OR_XML_PREFIX_PATTERN = /^\s*(?:[{<]|$)/;

/**
 * Decodes UTF-8 and drops a BOM. Throws ImportError for UTF-16, so that the UI can name it.
 * Returns null, without decoding the rest, when the first bytes start neither JSON nor XML.
 */
export function decodeText(bytes: Uint8Array): string | null {
  const decoder = new TextDecoder();
  const prefix = decoder.decode(bytes.subarray(0, PREFIX_BYTE_COUNT));
  if (UTF_16_PATTERN.test(prefix)) {
    throw new ImportError('unsupportedEncoding', 'Expected UTF-8 text, found UTF-16');
  }
  return JSON_OR_XML_PREFIX_PATTERN.test(prefix) ? decoder.decode(bytes) : null;
}
