import { USER_DATA_V1 } from '../../../../test/fixtures/userDataV1';
import { buildCard, buildSection, buildSong } from '../../../../test/support/songBuilders';
import { MAX_BACKUP_BYTE_COUNT } from '../../../types/limits';
import { ImportError, type ImportErrorReason } from '../../importError';
import { readBackup } from '../readBackup';
import { writeBackup } from '../writeBackup';

const BYTES = writeBackup(USER_DATA_V1);
const TEXT = new TextDecoder().decode(BYTES);
const INDENTED_TEXT = JSON.stringify(JSON.parse(TEXT), null, '\t');

function reverseKeys(_key: string, value: unknown): unknown {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function expectRejection(bytes: Uint8Array, reason: ImportErrorReason) {
  expect(() => readBackup(bytes)).toThrow(expect.objectContaining({ reason }));
}

describe('readBackup', () => {
  it.each([
    ['no change', TEXT],
    ['a BOM', `\ufeff${TEXT}`],
    ['indentation', INDENTED_TEXT],
    ['CRLF', INDENTED_TEXT.replaceAll('\n', '\r\n')],
    ['reordered keys', JSON.stringify(JSON.parse(TEXT), reverseKeys)],
  ])('reads every record from a file with %s', (_, text) => {
    expect(readBackup(Buffer.from(text))).toEqual(USER_DATA_V1);
  });

  it('ignores a claim that a Pro voicing is a free factory triad', () => {
    const text = TEXT.replace(
      '"quality":"major7"',
      '"quality":"major","freeTier":true,"isFactory":true',
    );
    expect(readBackup(Buffer.from(text)).voicings[0]).toMatchObject({
      freeTier: false,
      isFactory: false,
    });
  });

  it.each([
    ['tempo 241', '"tempo":168', '"tempo":241'],
    ['a number as text', '"beats":6', '"beats":"6"'],
    ['unsorted notes', '[48,59,64,79]', '[59,48]'],
    ['note 128', '[48,59,64,79]', '[128]'],
    ['a blank name', '"Sketch"', '" "'],
    ['an invalid date', '2026-03-02T', '2026-13-02T'],
    ['an unknown voicing on a card', '"c-major-close"', '"missing"'],
    ['an unknown voicing on a pad', '"a-minor-close"', '"missing"'],
    ['an unknown strum feel', '"harp"', '"missing"'],
    ['an unknown drum preset', '"waltz"', '"missing"'],
    ['a custom voicing with a factory ID', '"voicing-2"', '"c-major-close"'],
    ['a repeated card ID', '"card-3"', '"card-1"'],
    ['two pads in one slot', '"slot":15', '"slot":0'],
    ['deep nesting', '"Sketch"', '['.repeat(100_000) + ']'.repeat(100_000)],
  ])('rejects %s as damagedBackup', (_, original, replacement) => {
    expectRejection(Buffer.from(TEXT.replace(original, replacement)), 'damagedBackup');
  });

  it('rejects a song with 2,001 cards', () => {
    const cards = Array.from({ length: 2001 }, () => buildCard());
    const songs = [buildSong({ sections: [buildSection({ cards })] })];
    expectRejection(writeBackup({ voicings: [], pads: [], songs }), 'damagedBackup');
  });

  it.each(['null', '{"songs":[]}', 'MThd'])('rejects %s as notBackupFile', (text) => {
    expectRejection(Buffer.from(text), 'notBackupFile');
  });

  it('rejects a newer version', () => {
    expectRejection(Buffer.from(TEXT.replace('"version":1', '"version":2')), 'newerBackupVersion');
  });

  it('rejects a file over 50 MB', () => {
    expectRejection(new Uint8Array(MAX_BACKUP_BYTE_COUNT + 1), 'backupTooLarge');
  });

  it('rejects every truncation', () => {
    for (let length = 0; length < BYTES.length; length++) {
      expect(() => readBackup(BYTES.subarray(0, length))).toThrow(ImportError);
    }
  });
});
