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
const FREE_OPTIONS = { isPro: false };
const FULL_PALETTE_OPTIONS = { padVoicingIds: Array(8).fill('c-major-close') };
const NO_RECORDS_OPTIONS = { songs: [], customVoicings: [], padVoicingIds: [] };
const TABLET_OPTIONS = { window: TABLET_WINDOW };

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

const ADD_CHORD_STEPS = ['Chord Factory', 'Add C, close'];
const CUSTOM_VOICINGS_STEPS = ['Chord Factory', 'My Chords'];
const VOICING_EDITOR_STEPS = [
  ...CUSTOM_VOICINGS_STEPS,
  'Options for Shimmer',
  'Edit notes',
  'Invert up',
];
const SONG_ROW_MENU_STEPS = ['Song', 'Options for Night Drive'];
const SONG_EDITOR_STEPS = ['Song', 'Night Drive'];
const SONG_MENU_STEPS = [...SONG_EDITOR_STEPS, 'Night Drive, song options'];
const MIDI_CONNECTIONS_STEPS = [connectUsbOutput, 'Settings', 'MIDI Connections'];
const TOUR_STEPS = ['Settings', 'Replay tour'];

/** A step is the label of a control to press, or a function that receives the services. */
const DESTINATIONS = [
  { name: 'Jam', steps: [connectUsbOutput, () => tapPad(0)] },
  { name: 'Jam with no pads', steps: [], options: NO_RECORDS_OPTIONS },
  { name: 'Jam with a locked pad', steps: [], options: FREE_OPTIONS },
  { name: 'Jam on a tablet', steps: [], options: TABLET_OPTIONS },
  { name: 'the Jam menu', steps: ['Jam menu'] },
  { name: 'the palette templates', steps: ['Jam menu', 'Starters'] },
  { name: 'a confirmation dialog', steps: ['Jam menu', 'Remove all pads'] },
  { name: 'the pad sheet', steps: [() => longPressPad(0)] },
  { name: 'the voicing picker', steps: ['Add chord'] },
  { name: 'the strum feel sheet', steps: [/^Strum,/], options: FREE_OPTIONS },
  { name: 'the tempo sheet', steps: [/^Tempo,/] },
  { name: 'the instrument sheet', steps: [/^Instrument,/] },
  { name: 'the song picker', steps: [() => tapPad(0), 'Save to song'] },

  { name: 'Chord Factory', steps: ['Chord Factory'], options: FREE_OPTIONS },
  { name: 'Chord Factory on a tablet', steps: ['Chord Factory'], options: TABLET_OPTIONS },
  { name: 'a filter sheet', steps: ['Chord Factory', 'Type'] },
  { name: 'the add sheet', steps: ADD_CHORD_STEPS },
  {
    name: 'the pad replacement sheet',
    steps: [...ADD_CHORD_STEPS, 'Add to Jam'],
    options: FULL_PALETTE_OPTIONS,
  },
  { name: 'the section picker', steps: [...ADD_CHORD_STEPS, 'Add to Song', 'Night Drive'] },
  { name: 'My Chords', steps: CUSTOM_VOICINGS_STEPS },
  { name: 'the custom voicing menu', steps: [...CUSTOM_VOICINGS_STEPS, 'Options for Shimmer'] },
  {
    name: 'the voicing usage sheet',
    steps: [...CUSTOM_VOICINGS_STEPS, 'Options for Shimmer', 'Delete'],
  },
  { name: 'the voicing editor', steps: VOICING_EDITOR_STEPS },
  { name: 'the voicing update dialog', steps: [...VOICING_EDITOR_STEPS, 'Save changes'] },

  { name: 'the song list', steps: ['Song'] },
  { name: 'the song list with no songs', steps: ['Song'], options: NO_RECORDS_OPTIONS },
  { name: 'the song options', steps: SONG_ROW_MENU_STEPS },
  { name: 'a rename dialog', steps: [...SONG_ROW_MENU_STEPS, 'Rename'] },
  { name: 'a toast', steps: [...SONG_ROW_MENU_STEPS, 'Duplicate'] },
  { name: 'the export sheet', steps: [...SONG_ROW_MENU_STEPS, 'Export'] },
  { name: 'the import mode sheet', steps: listImportSteps([CHORD_TRACK, MELODY_TRACK]) },
  { name: 'the import summary', steps: listImportSteps([CHORD_TRACK]) },

  { name: 'the song editor', steps: [...SONG_EDITOR_STEPS, 'Play song'] },
  { name: 'the song editor with locked items', steps: SONG_EDITOR_STEPS, options: FREE_OPTIONS },
  { name: 'the song editor on a tablet', steps: SONG_EDITOR_STEPS, options: TABLET_OPTIONS },
  { name: 'the song menu', steps: SONG_MENU_STEPS },
  { name: 'the transposition sheet', steps: [...SONG_MENU_STEPS, 'Higher / Lower'] },
  { name: 'the new section sheet', steps: [...SONG_EDITOR_STEPS, 'Add section'] },
  { name: 'the section menu', steps: [...SONG_EDITOR_STEPS, 'A, section options'] },
  {
    name: 'the progression templates',
    steps: [...SONG_EDITOR_STEPS, 'Section Chorus', 'Starters'],
  },
  { name: 'the new card sheet', steps: [...SONG_EDITOR_STEPS, 'Add chord to A'] },
  { name: 'the chord card sheet', steps: [...SONG_EDITOR_STEPS, /^C, 4 beats/] },
  { name: 'the drum picker', steps: [...SONG_EDITOR_STEPS, 'Section Chorus', 'Browse drums'] },
  { name: 'the lyrics sheet', steps: [...SONG_EDITOR_STEPS, 'Add lyrics'] },
  { name: 'the time signature sheet', steps: [...SONG_EDITOR_STEPS, 'Time signature'] },

  { name: 'Settings', steps: ['Settings'] },
  { name: 'the Paywall', steps: ['Settings', 'See Pro plans'], options: FREE_OPTIONS },
  { name: 'a legal document', steps: ['Settings', 'Privacy statement'] },
  {
    name: 'the backup summary',
    steps: ['Settings', createPickFileStep('Backup.json', BACKUP_BYTES), 'Restore from backup'],
  },
  { name: 'MIDI Connections', steps: MIDI_CONNECTIONS_STEPS },
  { name: 'the channel sheet', steps: [...MIDI_CONNECTIONS_STEPS, /^Channel 1/] },
  {
    name: 'the Bluetooth pairing flow',
    steps: [...MIDI_CONNECTIONS_STEPS, 'Find a Bluetooth device'],
  },
  { name: 'tour clip 1', steps: TOUR_STEPS },
  { name: 'tour clip 2', steps: [...TOUR_STEPS, 'Next'] },
  { name: 'tour clip 3', steps: [...TOUR_STEPS, 'Next', 'Next'] },
  { name: 'tour clip 4', steps: [...TOUR_STEPS, 'Next', 'Next', 'Next'] },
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
