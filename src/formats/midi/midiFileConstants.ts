export const HEADER_CHUNK_ID = 'MThd';
export const TRACK_CHUNK_ID = 'MTrk';
export const HEADER_BYTE_COUNT = 6;
export const MAX_DATA_BYTE = 0x7f;

// Status bytes. A channel message carries its channel index in the low four bits.
export const NOTE_OFF = 0x80;
export const NOTE_ON = 0x90;
export const CONTROL_CHANGE = 0xb0;
export const PROGRAM_CHANGE = 0xc0;
export const CHANNEL_PRESSURE = 0xd0;
export const SYSEX = 0xf0;
export const SYSEX_ESCAPE = 0xf7;
export const FIRST_REAL_TIME_STATUS = 0xf8;
export const META = 0xff;

export const META_TRACK_NAME = 0x03;
export const META_MARKER = 0x06;
export const META_END_OF_TRACK = 0x2f;
export const META_TEMPO = 0x51;
export const META_TIME_SIGNATURE = 0x58;

export const MICROSECONDS_PER_MINUTE = 60_000_000;
export const TEMPO_BYTE_COUNT = 3;
export const SUSTAIN_CONTROLLER = 64;
