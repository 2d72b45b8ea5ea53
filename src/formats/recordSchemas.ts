import * as z from 'zod/mini';

import { isMidiNote } from '../music/notes';
import { isDrumPresetId, isStrumFeelId } from '../seed/factoryPresets';
import {
  CARD_BEATS_RANGE,
  MAX_LYRICS_LENGTH,
  MAX_PAD_COUNT,
  MAX_SECTION_LABEL_LENGTH,
  MAX_SONG_NAME_LENGTH,
  MAX_VOICING_NAME_LENGTH,
  MAX_VOICING_NOTE_COUNT,
  TEMPO_RANGE,
  TIME_SIG_NUM_RANGE,
  VELOCITY_RANGE,
  type IntegerRange,
} from '../types/limits';
import { BASS_PATTERNS, FEEL_MODES, INSTRUMENTS, SECTION_KINDS } from '../types/song';
import { COMPLEXITIES, QUALITIES } from '../types/voicing';
import { isIntegerInRange } from '../utils/numbers';
import { sanitizeText } from '../utils/sanitizeText';
import { countCodePoints } from '../utils/text';

const PITCH_CLASS_RANGE: IntegerRange = { min: 0, max: 11 };
const PAD_SLOT_RANGE: IntegerRange = { min: 0, max: MAX_PAD_COUNT - 1 };
/** Bounds text before it is trimmed and its code points are counted. */
const MAX_TEXT_CODE_UNIT_COUNT = 10 * MAX_LYRICS_LENGTH;

const idSchema = z.string().check(z.regex(/^[\w-]{1,64}$/));
const timestampSchema = z.iso.datetime();

export function createIntegerSchema(range: IntegerRange): z.ZodMiniType<number> {
  return z.custom<number>(
    (value) => typeof value === 'number' && isIntegerInRange(value, range),
    `Expected an integer in ${range.min}-${range.max}`,
  );
}

function createTextSchema(lengthRange: IntegerRange): z.ZodMiniType<string> {
  return z.string().check(
    z.maxLength(MAX_TEXT_CODE_UNIT_COUNT, { abort: true }),
    z.refine(
      (text) => isIntegerInRange(countCodePoints(text.trim()), lengthRange),
      `Expected ${lengthRange.min}-${lengthRange.max} code points`,
    ),
    z.overwrite(sanitizeText),
  );
}

const voicingTextSchema = createTextSchema({ min: 1, max: MAX_VOICING_NAME_LENGTH });

/** Omits `isFactory` and `freeTier`, which are derived. */
export const customVoicingSchema = z.object({
  id: idSchema,
  name: voicingTextSchema,
  root: createIntegerSchema(PITCH_CLASS_RANGE),
  quality: z.enum(QUALITIES),
  complexity: z.literal(COMPLEXITIES),
  notes: z.custom<number[]>(
    isNoteList,
    `Expected 1-${MAX_VOICING_NOTE_COUNT} ascending MIDI notes`,
  ),
  mood: voicingTextSchema,
  spacing: voicingTextSchema,
  createdAt: timestampSchema,
});

export const padSchema = z.object({
  id: idSchema,
  slot: createIntegerSchema(PAD_SLOT_RANGE),
  voicingId: idSchema,
  color: z.string().check(z.regex(/^#[0-9a-f]{6}$/i)),
});

export const cardSchema = z.object({
  id: idSchema,
  voicingId: z.nullable(z.string()),
  beats: createIntegerSchema(CARD_BEATS_RANGE),
  feelMode: z.enum(FEEL_MODES),
  strumFeelId: z.string().check(z.refine(isStrumFeelId, 'Unknown strum feel')),
  velocity: createIntegerSchema(VELOCITY_RANGE),
});

/** Omits `cards`. */
export const sectionFieldsSchema = z.object({
  id: idSchema,
  kind: z.enum(SECTION_KINDS),
  label: createTextSchema({ min: 1, max: MAX_SECTION_LABEL_LENGTH }),
  lyrics: createTextSchema({ min: 0, max: MAX_LYRICS_LENGTH }),
  drumPresetId: z.nullable(z.string().check(z.refine(isDrumPresetId, 'Unknown drum preset'))),
  bassEnabled: z.boolean(),
  bassPattern: z.enum(BASS_PATTERNS),
});

/** Omits `sections`. */
export const songFieldsSchema = z.object({
  id: idSchema,
  name: createTextSchema({ min: 1, max: MAX_SONG_NAME_LENGTH }),
  tempo: createIntegerSchema(TEMPO_RANGE),
  timeSigNum: createIntegerSchema(TIME_SIG_NUM_RANGE),
  timeSigDen: z.literal([4, 8]),
  instrument: z.enum(INSTRUMENTS),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

/** Throws a RangeError that names the first invalid field. */
export function parseRecord<Output>(schema: z.ZodMiniType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new RangeError(`Invalid ${issue.path.join('.') || 'record'}: ${issue.message}`);
  }
  return result.data;
}

function isNoteList(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    isIntegerInRange(value.length, { min: 1, max: MAX_VOICING_NOTE_COUNT }) &&
    value.every((note, index) => isMidiNote(note) && (index === 0 || note > value[index - 1]))
  );
}
