import { getImportErrorReason, importPreset } from '../../../../test/support/importFiles';
import { readPreset } from '../readPreset';

const RIPCHORD = `<?xml version="1.0" encoding="UTF-8"?>

<ripchord>
  <preset>
    <input note="48"><chord name="C" notes="60;64;67"/></input>
    <input note="50"><chord name="B♭m" notes="58;61;65"/></input>
  </preset>
</ripchord>`;
const LEGACY_RIPCHORD = RIPCHORD.replace(/preset/g, 'KeyboardMapping').replace(/input/g, 'mapping');
const SCALER = `<CHORDSET version="2">
  <CHORD><NOTE MIDI="60"/><NOTE MIDI="64"/><NOTE MIDI="67"/></CHORD>
  <CHORD><NOTE MIDI="58"/><NOTE MIDI="61"/><NOTE MIDI="65"/></CHORD>
</CHORDSET>`;
const MPC = `{"progression": {"name": "Two chords", "chords": [
  {"name": "C", "role": "Root", "notes": [60, 64, 67]},
  {"name": "B♭m", "role": "Normal", "notes": ["58", "61", "65"]}
]}}`;
const C_MAJOR = { name: 'C', notes: [60, 64, 67] };
const EXPECTED_CHORDS = [C_MAJOR, { name: 'B♭m', notes: [58, 61, 65] }];

function buildRipchord(...chordAttributes: string[]): string {
  const inputs = chordAttributes.map((attributes) => `<input><chord ${attributes}/></input>`);
  return `<ripchord><preset>${inputs.join('')}</preset></ripchord>`;
}

function buildMpc(chords: unknown[]): string {
  return JSON.stringify({ progression: { chords } });
}

describe.each([
  ['Ripchord', RIPCHORD],
  ['legacy Ripchord', LEGACY_RIPCHORD],
  ['Scaler', SCALER],
  ['MPC', MPC],
])('%s preset', (_, text) => {
  it.each([
    ['no change', text],
    ['a BOM', `\uFEFF${text}`],
    ['CRLF', text.replace(/\n/g, '\r\n')],
    ['tab indentation', text.replace(/ {2}/g, '\t')],
    ['a leading blank line', `\n${text}`],
  ])('reads with %s', (__, variantText) => {
    expect(importPreset(variantText).chords).toEqual(EXPECTED_CHORDS);
  });

  it('reads under a wrong, upper-case extension', () => {
    expect(importPreset(text, 'CHORDS.MID').chords).toEqual(EXPECTED_CHORDS);
  });

  it('is refused when truncated', () => {
    expect(getImportErrorReason(() => importPreset(text.slice(0, -12)))).toBe('damagedPreset');
  });
});

describe('readPreset', () => {
  it.each([
    ['reordered, single-quoted attributes', buildRipchord("notes='60;64;67' name='C'")],
    ['reordered keys', buildMpc([{ notes: [60, 64, 67], name: 'C' }])],
    ['unsorted and doubled notes', buildRipchord('name="C" notes="67;60;60;64"')],
    ['stray spaces and separators', buildRipchord('name="C " notes="60; 64; 67;"')],
    ['an appended second document', buildRipchord('name="C" notes="60;64;67"') + RIPCHORD],
  ])('reads C major with %s', (_, text) => {
    expect(importPreset(text)).toEqual({ kind: 'preset', chords: [C_MAJOR], adjustments: [] });
  });

  it.each([
    ['outOfRangeNotesDropped', [{ name: 'C', notes: [60, 64, 67, 128] }]],
    ['missingNamesDetected', [{ notes: [60, 64, 67] }]],
    ['emptyEntriesSkipped', [C_MAJOR, { name: 'Empty' }]],
    ['duplicateEntriesSkipped', [C_MAJOR, C_MAJOR]],
  ])('reports %s', (type, chords) => {
    expect(importPreset(buildMpc(chords))).toMatchObject({
      chords: [C_MAJOR],
      adjustments: [{ type, count: 1 }],
    });
  });

  it('keeps entries that share only their name or only their notes', () => {
    const chords = [C_MAJOR, { ...C_MAJOR, name: 'I' }, { ...C_MAJOR, notes: [48, 55, 64] }];
    expect(importPreset(buildMpc(chords)).chords).toEqual(chords);
  });

  it('shortens a name to 40 code points', () => {
    expect(importPreset(buildMpc([{ ...C_MAJOR, name: '🎹'.repeat(41) }]))).toMatchObject({
      chords: [{ name: '🎹'.repeat(40) }],
      adjustments: [{ type: 'longNamesShortened', count: 1 }],
    });
  });

  it('replaces NUL in a name with U+FFFD, as the database does', () => {
    expect(importPreset(buildMpc([{ ...C_MAJOR, name: 'C\0' }])).chords[0].name).toBe('C\uFFFD');
  });

  it('reduces a chord of more than 8 notes', () => {
    expect(
      importPreset(buildRipchord('name="C13" notes="36;48;55;58;62;64;66;69;72"')),
    ).toMatchObject({
      chords: [{ notes: [36, 55, 58, 62, 64, 66, 69, 72] }],
      adjustments: [{ type: 'largeChordsReduced', count: 1 }],
    });
  });

  it('accepts 2,000 entries', () => {
    const chords = Array.from({ length: 2000 }, (_, index) => ({ ...C_MAJOR, name: `C ${index}` }));
    expect(importPreset(buildMpc(chords)).chords).toHaveLength(2000);
  });

  it.each([
    ['an empty file', 'emptyFile', ''],
    ['plain text', 'unknownFormat', 'C G Am F'],
    ['other XML', 'unknownFormat', '<score-partwise/>'],
    ['other JSON', 'unknownFormat', '{"songs": []}'],
    ['an entity declaration', 'unknownFormat', '<!DOCTYPE a [<!ENTITY a "&a;&a;">]><ripchord/>'],
    ['no chords', 'noNotes', buildRipchord()],
    ['note names', 'damagedPreset', buildRipchord('notes="C4;E4;G4"')],
    ['a fractional note', 'damagedPreset', buildMpc([{ notes: [60.5] }])],
    ['deep XML', 'damagedPreset', `<ripchord>${'<a>'.repeat(99)}${'</a>'.repeat(99)}</ripchord>`],
    [
      'deep JSON',
      'damagedPreset',
      `{"progression":{"chords":${'['.repeat(1e5)}${']'.repeat(1e5)}}}`,
    ],
    ['2,001 XML entries', 'tooManyPresetEntries', buildRipchord(...Array(2001).fill('notes="60"'))],
    ['2,001 JSON entries', 'tooManyPresetEntries', buildMpc(Array(2001).fill(C_MAJOR))],
    ['200,001 notes', 'tooManyNotes', buildMpc([{ notes: Array(200_001).fill(60) }])],
  ])('refuses %s as %s', (_, expectedReason, text) => {
    expect(getImportErrorReason(() => importPreset(text))).toBe(expectedReason);
  });

  it.each([
    ['little-endian', Buffer.from(`\uFEFF${RIPCHORD}`, 'utf16le')],
    ['big-endian', Buffer.from(`\uFEFF${RIPCHORD}`, 'utf16le').swap16()],
    ['BOM-less', Buffer.from(MPC, 'utf16le')],
  ])('names the encoding as the cause for %s UTF-16', (_, bytes) => {
    expect(getImportErrorReason(() => readPreset(bytes))).toBe('unsupportedEncoding');
  });
});
