import { sanitizeText } from '../utils/sanitizeText';

const UNSAFE_CHARACTER_PATTERN = /^\.|[\\/:*?"<>|\u0000-\u001f\u007f-\u009f]/g;
/** The limit of iOS and Android file systems, in UTF-8. */
const MAX_FILE_NAME_BYTE_COUNT = 255;

/** Returns "<baseName>.<extension>" with "_" for each unsafe character, shortened to fit. */
export function getSafeFileName(baseName: string, extension: string): string {
  const encoder = new TextEncoder();
  const suffix = `.${extension}`;
  const fullBaseName = sanitizeText(baseName.trim().replace(UNSAFE_CHARACTER_PATTERN, '_'));
  let safeBaseName = '';
  let byteCount = encoder.encode(suffix).length;
  for (const codePoint of fullBaseName) {
    byteCount += encoder.encode(codePoint).length;
    if (byteCount > MAX_FILE_NAME_BYTE_COUNT) break;
    safeBaseName += codePoint;
  }
  return safeBaseName + suffix;
}
