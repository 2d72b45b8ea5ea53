/** Inclusive bounds. */
export interface IntegerRange {
  min: number;
  max: number;
}

export const MIDI_NOTE_RANGE: IntegerRange = { min: 0, max: 127 };
export const MIDI_CHANNEL_RANGE: IntegerRange = { min: 1, max: 16 };
export const MIDI_OFFSET_MS_RANGE: IntegerRange = { min: -100, max: 300 };
export const VELOCITY_RANGE: IntegerRange = { min: 1, max: 127 };
export const TEMPO_RANGE: IntegerRange = { min: 40, max: 240 };
export const TIME_SIG_NUM_RANGE: IntegerRange = { min: 2, max: 7 };
export const CARD_BEATS_RANGE: IntegerRange = { min: 1, max: 16 };

export const MAX_VOICING_NOTE_COUNT = 8;
export const MAX_PAD_COUNT = 16;
export const MAX_SECTION_COUNT = 100;
export const MAX_CARD_COUNT = 2000;

// Text lengths count Unicode code points after trimming.
export const MAX_VOICING_NAME_LENGTH = 40;
export const MAX_SONG_NAME_LENGTH = 60;
export const MAX_SECTION_LABEL_LENGTH = 24;
export const MAX_LYRICS_LENGTH = 2000;

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_IMPORT_BYTE_COUNT = 5 * BYTES_PER_MEGABYTE;
export const MAX_BACKUP_BYTE_COUNT = 50 * BYTES_PER_MEGABYTE;
export const MAX_IMPORT_NOTE_COUNT = 200_000;
export const MAX_PRESET_ENTRY_COUNT = 2000;
