import { fireEvent, screen } from '@testing-library/react-native';

import { USB_PORT } from '../../../test/midi.fake';
import { launchApp, runAndSettle, TABLET_WINDOW } from '../../../test/support/app';
import { listControlViolations } from '../../../test/support/controlAudit';
import { buildCustomVoicing } from '../../../test/support/dataStores';
import {
  buildChord,
  buildMelody,
  buildMidiBytes,
  buildTrack,
} from '../../../test/support/importFiles';
import { enableNativeStyles, listStyleViolations } from '../../../test/support/nativeStyles';
import { longPressPad, tapPad } from '../../../test/support/pads';
import { buildCard, buildSection, buildSong } from '../../../test/support/songBuilders';
import { writeBackup } from '../../formats/backup/writeBackup';

const USED_VOICING = buildCustomVoicing({ name: 'Shimmer', notes: [60, 64, 67, 71] });
const UNUSED_VOICING = buildCustomVoicing({ name: 'Glow', notes: [60, 62, 67] });
const SONG = buildSong({
  name: 'Night Drive',
  sections: [
    buildSection({
      cards: [buildCard(), buildCard({ voicingId: USED_VOICING.id, beats: 3 })],
      drumPresetId: 'pop',
      bassEnabled: true,
    }),
    buildSection({ kind: 'Chorus', cards: [] }),
  ],
});
const LAUNCH_OPTIONS = {
  isPro: true,
  songs: [SONG],
  customVoicings: [USED_VOICING, UNUSED_VOICING],
  padVoicingIds: ['c-major-close', USED_VOICING.id],
};
const FREE = { isPro: false };
const FULL_PALETTE = { padVoicingIds: Array(8).fill('c-major-close') };
const NO_RECORDS = { songs: [], customVoicings: [], padVoicingIds: [] };
const TABLET = { window: TABLET_WINDOW };

const CHORD_TRACK = buildTrack(buildChord([60, 64, 67], 0, 4));
const MELODY_TRACK = buildTrack(buildMelody([72, 76, 79, 76, 72, 76, 79, 76], 0.5));
const BACKUP_BYTES = writeBackup({ songs: [buildSong()], voicings: [], pads: [] });

function connectUsbOutput({ midiOut }) {
  return runAndSettle(() => midiOut.connectOutput(USB_PORT));
}

function createPickFileStep(name, bytes) {
  return ({ files }) => {
    files.nextPickedFile = { name, bytes };
  };
}

function listImportSteps(tracks) {
  return ['Song', createPickFileStep('Sketch.mid', buildMidiBytes(tracks)), 'Import'];
}

const ADD_CHORD = ['Chord Factory', 'Add C, close'];
const MY_CHORDS = ['Chord Factory', 'My Chords'];
const VOICING_EDITOR = [...MY_CHORDS, 'Options for Shimmer', 'Edit notes', 'Invert up'];
const SONG_OPTIONS = ['Song', 'Options for Night Drive'];
const SONG_EDITOR = ['Song', 'Night Drive'];
const SONG_MENU = [...SONG_EDITOR, 'Night Drive, song options'];
const MIDI_CONNECTIONS = [connectUsbOutput, 'Settings', 'MIDI Connections'];
const TOUR = ['Settings', 'Replay tour'];

/** A step is the label of a control to press, or a function that receives the services. */
const DESTINATIONS = [
  { name: 'Jam', steps: [connectUsbOutput, () => tapPad(0)] },
  { name: 'Jam with no pads', steps: [], options: NO_RECORDS },
  { name: 'Jam with a locked pad', steps: [], options: FREE },
  { name: 'Jam on a tablet', steps: [], options: TABLET },
  { name: 'the Jam menu', steps: ['Jam menu'] },
  { name: 'the palette templates', steps: ['Jam menu', 'Starters'] },
  { name: 'a confirmation dialog', steps: ['Jam menu', 'Remove all pads'] },
  { name: 'the pad sheet', steps: [() => longPressPad(0)] },
  { name: 'the voicing picker', steps: ['Add chord'] },
  { name: 'the strum feel sheet', steps: [/^Strum,/], options: FREE },
  { name: 'the tempo sheet', steps: [/^Tempo,/] },
  { name: 'the instrument sheet', steps: [/^Instrument,/] },
  { name: 'the song picker', steps: [() => tapPad(0), 'Save to song'] },

  { name: 'Chord Factory', steps: ['Chord Factory'], options: FREE },
  { name: 'Chord Factory on a tablet', steps: ['Chord Factory'], options: TABLET },
  { name: 'a filter sheet', steps: ['Chord Factory', 'Type'] },
  { name: 'the add sheet', steps: ADD_CHORD },
  { name: 'the pad replacement sheet', steps: [...ADD_CHORD, 'Add to Jam'], options: FULL_PALETTE },
  { name: 'the section picker', steps: [...ADD_CHORD, 'Add to Song', 'Night Drive'] },
  { name: 'My Chords', steps: MY_CHORDS },
  { name: 'the custom voicing menu', steps: [...MY_CHORDS, 'Options for Shimmer'] },
  { name: 'the voicing usage sheet', steps: [...MY_CHORDS, 'Options for Shimmer', 'Delete'] },
  { name: 'the voicing editor', steps: VOICING_EDITOR },
  { name: 'the voicing update dialog', steps: [...VOICING_EDITOR, 'Save changes'] },

  { name: 'the song list', steps: ['Song'] },
  { name: 'the song list with no songs', steps: ['Song'], options: NO_RECORDS },
  { name: 'the song options', steps: SONG_OPTIONS },
  { name: 'a rename dialog', steps: [...SONG_OPTIONS, 'Rename'] },
  { name: 'a toast', steps: [...SONG_OPTIONS, 'Duplicate'] },
  { name: 'the export sheet', steps: [...SONG_OPTIONS, 'Export'] },
  { name: 'the import mode sheet', steps: listImportSteps([CHORD_TRACK, MELODY_TRACK]) },
  { name: 'the import summary', steps: listImportSteps([CHORD_TRACK]) },

  { name: 'the song editor', steps: [...SONG_EDITOR, 'Play song'] },
  { name: 'the song editor with locked items', steps: SONG_EDITOR, options: FREE },
  { name: 'the song editor on a tablet', steps: SONG_EDITOR, options: TABLET },
  { name: 'the song menu', steps: SONG_MENU },
  { name: 'the transposition sheet', steps: [...SONG_MENU, 'Higher / Lower'] },
  { name: 'the new section sheet', steps: [...SONG_EDITOR, 'Add section'] },
  { name: 'the section menu', steps: [...SONG_EDITOR, 'A, section options'] },
  { name: 'the progression templates', steps: [...SONG_EDITOR, 'Section Chorus', 'Starters'] },
  { name: 'the new card sheet', steps: [...SONG_EDITOR, 'Add chord to A'] },
  { name: 'the chord card sheet', steps: [...SONG_EDITOR, /^C, 4 beats/] },
  { name: 'the drum picker', steps: [...SONG_EDITOR, 'Section Chorus', 'Browse drums'] },
  { name: 'the lyrics sheet', steps: [...SONG_EDITOR, 'Add lyrics'] },
  { name: 'the time signature sheet', steps: [...SONG_EDITOR, 'Time signature'] },

  { name: 'Settings', steps: ['Settings'] },
  { name: 'the Paywall', steps: ['Settings', 'See Pro plans'], options: FREE },
  { name: 'a legal document', steps: ['Settings', 'Privacy statement'] },
  {
    name: 'the backup summary',
    steps: ['Settings', createPickFileStep('Backup.json', BACKUP_BYTES), 'Restore from backup'],
  },
  { name: 'MIDI Connections', steps: MIDI_CONNECTIONS },
  { name: 'the channel sheet', steps: [...MIDI_CONNECTIONS, /^Channel 1/] },
  { name: 'the Bluetooth pairing flow', steps: [...MIDI_CONNECTIONS, 'Find a Bluetooth device'] },
  { name: 'tour clip 1', steps: TOUR },
  { name: 'tour clip 2', steps: [...TOUR, 'Next'] },
  { name: 'tour clip 3', steps: [...TOUR, 'Next', 'Next'] },
  { name: 'tour clip 4', steps: [...TOUR, 'Next', 'Next', 'Next'] },
];

function runStep(step, services) {
  if (typeof step === 'function') return step(services);
  const [control] = screen.getAllByLabelText(step);
  return runAndSettle(() => fireEvent.press(control));
}

enableNativeStyles();

it.each(DESTINATIONS)('$name breaks no control or style rule', async ({ steps, options }) => {
  const services = await launchApp({ ...LAUNCH_OPTIONS, ...options });

  for (const step of steps) await runStep(step, services);

  expect([...listControlViolations(), ...listStyleViolations()]).toEqual([]);
});
