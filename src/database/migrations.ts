const CREATE_TABLES = `
  CREATE TABLE voicings (
    id TEXT PRIMARY KEY,
    isFactory INTEGER NOT NULL CHECK (isFactory IN (0, 1))
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE customVoicings (
    id TEXT PRIMARY KEY REFERENCES voicings (id) ON DELETE CASCADE,
    name TEXT NOT NULL CHECK (trim(name) <> ''),
    root INTEGER NOT NULL CHECK (root BETWEEN 0 AND 11),
    quality TEXT NOT NULL CHECK (quality IN
      ('major', 'minor', 'dominant7', 'major7', 'minor7', 'sus', 'dim', 'aug', 'add', 'other')),
    complexity INTEGER NOT NULL CHECK (complexity BETWEEN 1 AND 3),
    notes TEXT NOT NULL CHECK (json_array_length(notes) BETWEEN 1 AND 8),
    mood TEXT NOT NULL,
    spacing TEXT NOT NULL,
    freeTier INTEGER NOT NULL CHECK (freeTier IN (0, 1)),
    createdAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE jamPads (
    id TEXT PRIMARY KEY,
    slot INTEGER NOT NULL UNIQUE CHECK (slot BETWEEN 0 AND 15),
    voicingId TEXT NOT NULL REFERENCES voicings (id),
    color TEXT NOT NULL CHECK (color GLOB '#??????')
  ) STRICT;

  CREATE TABLE songs (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (trim(name) <> ''),
    tempo INTEGER NOT NULL CHECK (tempo BETWEEN 40 AND 240),
    timeSigNum INTEGER NOT NULL CHECK (timeSigNum BETWEEN 2 AND 7),
    timeSigDen INTEGER NOT NULL CHECK (timeSigDen IN (4, 8)),
    instrument TEXT NOT NULL CHECK (instrument IN ('piano', 'electricPiano', 'guitar')),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE sections (
    id TEXT PRIMARY KEY,
    songId TEXT NOT NULL REFERENCES songs (id) ON DELETE CASCADE,
    "order" INTEGER NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('A', 'B', 'Chorus', 'Bridge')),
    label TEXT NOT NULL CHECK (trim(label) <> ''),
    lyrics TEXT NOT NULL,
    drumPresetId TEXT,
    bassEnabled INTEGER NOT NULL CHECK (bassEnabled IN (0, 1)),
    bassPattern TEXT NOT NULL CHECK (bassPattern IN ('root', 'rootFifth', 'walk'))
  ) STRICT;
  CREATE INDEX sectionsBySong ON sections (songId, "order");

  CREATE TABLE chordCards (
    id TEXT PRIMARY KEY,
    sectionId TEXT NOT NULL REFERENCES sections (id) ON DELETE CASCADE,
    "order" INTEGER NOT NULL,
    voicingId TEXT REFERENCES voicings (id),
    beats INTEGER NOT NULL CHECK (beats BETWEEN 1 AND 16),
    feelMode TEXT NOT NULL CHECK (feelMode IN ('Strum', 'Comping', 'Arp', 'Gate')),
    strumFeelId TEXT NOT NULL,
    velocity INTEGER NOT NULL CHECK (velocity BETWEEN 1 AND 127)
  ) STRICT;
  CREATE INDEX chordCardsBySection ON chordCards (sectionId, "order");
  CREATE INDEX chordCardsByVoicing ON chordCards (voicingId);
`;

/** The script at index N upgrades `user_version` N to N + 1. Never edit a released script. */
export const MIGRATIONS: readonly string[] = [CREATE_TABLES];
