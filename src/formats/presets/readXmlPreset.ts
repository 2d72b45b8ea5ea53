import { SaxesParser, type SaxesTagPlain } from 'saxes';

import { ImportError } from '../importError';
import { assertPresetEntryCount, parsePresetNote, type PresetEntry } from './presetEntries';

const MAX_ELEMENT_DEPTH = 16;
const CHUNK_LENGTH = 4096;

type ElementReader = (element: SaxesTagPlain, entries: PresetEntry[]) => void;

/**
 * Reads a Ripchord preset or a Scaler chord set. Text after the root element is ignored, because
 * Ripchord can append a second document when it saves over a file.
 */
export function readXmlPreset(text: string): PresetEntry[] {
  const entries: PresetEntry[] = [];
  let readElement: ElementReader | null = null;
  let depth = 0;
  let isRootClosed = false;

  const parser = new SaxesParser();
  parser.on('doctype', () => {
    throw new ImportError('unknownFormat', 'No preset format has a document type declaration');
  });
  parser.on('opentag', (element) => {
    if (isRootClosed) return;
    depth++;
    if (depth > MAX_ELEMENT_DEPTH) {
      throw new ImportError('damagedPreset', `Element depth exceeds ${MAX_ELEMENT_DEPTH}`);
    }
    readElement ??= getElementReader(element.name);
    readElement(element, entries);
    assertPresetEntryCount(entries.length);
  });
  parser.on('closetag', () => {
    depth--;
    if (depth === 0) isRootClosed = true;
  });
  parser.on('error', (error) => {
    if (isRootClosed) return;
    throw new ImportError(readElement ? 'damagedPreset' : 'unknownFormat', error.message);
  });

  for (let offset = 0; offset < text.length && !isRootClosed; offset += CHUNK_LENGTH) {
    parser.write(text.slice(offset, offset + CHUNK_LENGTH));
  }
  parser.close();
  return entries;
}

function getElementReader(rootName: string): ElementReader {
  if (rootName === 'ripchord') return readRipchordElement;
  if (rootName === 'CHORDSET') return readScalerElement;
  throw new ImportError('unknownFormat', `Root element "${rootName}" is not ripchord or CHORDSET`);
}

/** Ripchord's two layouts differ only in the names of the elements around `chord`. */
function readRipchordElement({ name, attributes }: SaxesTagPlain, entries: PresetEntry[]): void {
  if (name !== 'chord') return;
  const noteTexts = (attributes.notes ?? '')
    .split(';')
    .filter((noteText) => noteText.trim() !== '');
  entries.push({ name: attributes.name ?? '', notes: noteTexts.map(parsePresetNote) });
}

function readScalerElement({ name, attributes }: SaxesTagPlain, entries: PresetEntry[]): void {
  if (name === 'CHORD') {
    entries.push({ name: '', notes: [] });
  } else if (name === 'NOTE') {
    entries.at(-1)?.notes.push(parsePresetNote(attributes.MIDI));
  }
}
