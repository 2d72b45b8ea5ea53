import type { LegalSection } from './legalSection';

export const PRIVACY_STATEMENT: LegalSection[] = [
  {
    heading: 'In short',
    paragraphs: [
      'Chordlark collects no personal data. It has no accounts, adverts, analytics or tracking, and no server of its own.',
    ],
  },
  {
    heading: 'What stays on your device',
    paragraphs: [
      "Your songs, lyrics, chords, pads and settings are stored on this device. If your device's own backup is switched on, it includes them.",
      'Deleting the app removes them from the device.',
    ],
  },
  {
    heading: 'Purchases',
    paragraphs: [
      'The App Store or Google Play handles payment, under its own privacy policy. Chordlark never sees your name or payment details.',
      "Chordlark asks the store for prices and whether you have Pro. It keeps your plan and its dates in the device's secure storage, so that Pro works offline. On an iPhone or iPad, that record can remain after you delete the app.",
    ],
  },
  {
    heading: 'Files',
    paragraphs: [
      'Chordlark reads only the files that you pick. Exports and backup files go only where you send them.',
    ],
  },
  {
    heading: 'MIDI and Bluetooth',
    paragraphs: [
      'The notes that you play are sent to the outputs that are switched on in MIDI Connections.',
      'Bluetooth is used only to find and play MIDI instruments. Android 11 and earlier ask for the location permission to search for them. Chordlark never reads your location.',
    ],
  },
];
