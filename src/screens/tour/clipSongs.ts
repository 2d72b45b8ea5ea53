import type { ClipSong } from './clipTimeline';

export const PADS_SONG: ClipSong = {
  tempo: 112,
  instrument: 'piano',
  sections: [
    {
      cards: [
        { voicingId: 'c-major-close', beats: 2, velocity: 104 },
        { voicingId: 'g-major-close', beats: 2, velocity: 88 },
        { voicingId: 'a-minor-close', beats: 2, velocity: 108 },
        { voicingId: 'e-minor7-close', beats: 2, velocity: 90 },
        { voicingId: 'd-minor7-close', beats: 2, velocity: 98 },
        { voicingId: 'f-major-close', beats: 2, velocity: 110 },
      ],
    },
  ],
};

export const VOICINGS_SONG: ClipSong = {
  tempo: 72,
  instrument: 'electricPiano',
  sections: [
    {
      cards: [
        { voicingId: 'c-major7-open', beats: 2 },
        { voicingId: 'e-dominant7-open', beats: 2 },
        { voicingId: 'a-minor-add9-open', beats: 2 },
        { voicingId: 'f-add9-wide', beats: 2 },
      ],
    },
  ],
};

export const ARRANGEMENT_SONG: ClipSong = {
  tempo: 96,
  instrument: 'piano',
  sections: [
    {
      label: 'Intro',
      drumPresetId: 'half-time',
      cards: [
        { voicingId: 'a-minor-close', beats: 2 },
        { voicingId: 'f-major7-open', beats: 2 },
        { voicingId: 'c-major-close', beats: 2 },
        { voicingId: 'g-major-close', beats: 2 },
      ],
    },
    {
      label: 'Verse',
      drumPresetId: 'ballad',
      bassEnabled: true,
      cards: [
        { voicingId: 'a-minor-close', beats: 2, feelMode: 'Arp' },
        { voicingId: 'f-major7-open', beats: 2, feelMode: 'Arp' },
        { voicingId: 'd-minor7-open', beats: 2, feelMode: 'Arp' },
        { voicingId: 'e-dominant7-open', beats: 2, feelMode: 'Arp' },
      ],
    },
    {
      label: 'Chorus',
      drumPresetId: 'pop',
      bassEnabled: true,
      bassPattern: 'rootFifth',
      cards: [
        { voicingId: 'f-major7-open', beats: 2, feelMode: 'Gate', velocity: 100 },
        { voicingId: 'g-major-close', beats: 2, feelMode: 'Gate', velocity: 100 },
        { voicingId: 'a-minor-close', beats: 2, feelMode: 'Gate', velocity: 100 },
        { voicingId: 'c-add9-wide', beats: 2, velocity: 106 },
      ],
    },
  ],
};

export const EXPORT_SONG: ClipSong = {
  tempo: 116,
  instrument: 'guitar',
  sections: [
    {
      drumPresetId: 'pop',
      bassEnabled: true,
      bassPattern: 'walk',
      cards: [
        { voicingId: 'f-major7-open', beats: 4, feelMode: 'Arp' },
        { voicingId: 'g-major-open', beats: 4, feelMode: 'Gate' },
        { voicingId: 'c-add9-wide', beats: 4 },
      ],
    },
  ],
};
