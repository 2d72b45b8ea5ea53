import * as z from 'zod/mini';

import { assertBackupSize, BACKUP_FORMAT, BACKUP_VERSION, type UserData } from './backupFormat';
import { analyzeNotes } from '../../music/chords/analyzeNotes';
import { assertSongLimits } from '../../music/song/songLimits';
import { listSongCards } from '../../music/song/songQueries';
import { FACTORY_VOICINGS } from '../../seed/factoryVoicings';
import type { Section, Song } from '../../types/song';
import type { Voicing } from '../../types/voicing';
import { parseJson } from '../../utils/parseJson';
import { decodeText } from '../decodeText';
import { ImportError } from '../importError';
import { assertKnownVoicing, assertUniqueIds, collectIds } from '../recordIntegrity';
import {
  cardSchema,
  customVoicingSchema,
  padSchema,
  parseRecord,
  sectionFieldsSchema,
  songFieldsSchema,
} from '../recordSchemas';

/** Items are parsed one by one, because `z.array` collects an issue for every invalid item. */
const listSchema = z.custom<unknown[]>(Array.isArray, 'Expected an array');

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.number() });
const backupSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  voicings: listSchema,
  pads: listSchema,
  songs: listSchema,
});
const songSchema = z.extend(songFieldsSchema, { sections: listSchema });
const sectionSchema = z.extend(sectionFieldsSchema, { cards: listSchema });

/** Throws an `ImportError` unless the whole file is valid. */
export function readBackup(bytes: Uint8Array): UserData {
  assertBackupSize(bytes.length);
  if (bytes.length === 0) {
    throw new ImportError('emptyFile', 'Backup byte count is 0');
  }
  const json = parseBackupJson(bytes);
  assertSupportedHeader(json);
  try {
    const userData = parseUserData(json);
    assertIntegrity(userData);
    return userData;
  } catch (error) {
    throw new ImportError('damagedBackup', String(error));
  }
}

function parseBackupJson(bytes: Uint8Array): unknown {
  const text = decodeText(bytes);
  if (text === null) throw new ImportError('notBackupFile', 'Content is not a JSON object');

  const json = parseJson(text);
  if (json === undefined) {
    const reason = text.includes(BACKUP_FORMAT) ? 'damagedBackup' : 'notBackupFile';
    throw new ImportError(reason, 'Backup text is not valid JSON');
  }
  return json;
}

function assertSupportedHeader(json: unknown): void {
  const header = headerSchema.safeParse(json).data;
  if (!header) {
    throw new ImportError('notBackupFile', `Expected format "${BACKUP_FORMAT}" and a version`);
  }
  if (header.version > BACKUP_VERSION) {
    throw new ImportError(
      'newerBackupVersion',
      `Backup version ${header.version} exceeds supported version ${BACKUP_VERSION}`,
    );
  }
}

function parseUserData(json: unknown): UserData {
  const { voicings, pads, songs } = parseRecord(backupSchema, json);
  return {
    voicings: voicings.map(parseVoicing),
    pads: pads.map((pad) => parseRecord(padSchema, pad)),
    songs: songs.map(parseSong),
  };
}

/** Derives `isFactory` and `freeTier`, so that an edited file cannot unlock a voicing. */
function parseVoicing(json: unknown): Voicing {
  const fields = parseRecord(customVoicingSchema, json);
  return { ...fields, isFactory: false, freeTier: analyzeNotes(fields.notes).freeTier };
}

function parseSong(json: unknown): Song {
  const fields = parseRecord(songSchema, json);
  const song = { ...fields, sections: fields.sections.map(parseSection) };
  assertSongLimits(song);
  return song;
}

function parseSection(json: unknown): Section {
  const fields = parseRecord(sectionSchema, json);
  return { ...fields, cards: fields.cards.map((card) => parseRecord(cardSchema, card)) };
}

function assertIntegrity({ voicings, pads, songs }: UserData): void {
  const allVoicings = [...FACTORY_VOICINGS, ...voicings];
  const sections = songs.flatMap((song) => song.sections);
  const cards = songs.flatMap(listSongCards);
  [allVoicings, pads, songs, sections, cards].forEach(assertUniqueIds);

  const voicingIds = collectIds(allVoicings);
  const hasVoicing = (voicingId: string): boolean => voicingIds.has(voicingId);
  [...pads, ...cards].forEach((record) => assertKnownVoicing(record, hasVoicing));

  const slots = pads.map((pad) => pad.slot);
  if (new Set(slots).size < slots.length) {
    throw new RangeError('Two pads have the same slot');
  }
}
