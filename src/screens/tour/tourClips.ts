import type { ComponentType } from 'react';

import { ArrangementClip } from './clips/ArrangementClip';
import { ExportClip } from './clips/ExportClip';
import { PadsClip } from './clips/PadsClip';
import { VoicingsClip } from './clips/VoicingsClip';
import { ARRANGEMENT_SONG, EXPORT_SONG, PADS_SONG, VOICINGS_SONG } from './clipSongs';
import type { ClipProps, ClipSong } from './clipTimeline';
import { FACTORY_VOICINGS } from '../../seed/factoryVoicings';

export interface TourClip {
  title: string;
  caption: string;
  song: ClipSong;
  /** The frame that is shown under reduced motion. */
  stillFrameIndex: number;
  Content: ComponentType<ClipProps>;
}

export const TOUR_CLIPS: readonly TourClip[] = [
  {
    title: 'Tap a pad, play a chord',
    caption: 'Every pad is a whole chord. Tap near the top to play louder, lower down for softer.',
    song: PADS_SONG,
    stillFrameIndex: 4,
    Content: PadsClip,
  },
  {
    title: 'Find a chord by ear',
    caption: `Listen to ${FACTORY_VOICINGS.length} chords and search by mood. If it sounds right, it is. No theory needed.`,
    song: VOICINGS_SONG,
    stillFrameIndex: 0,
    Content: VoicingsClip,
  },
  {
    title: 'Arrange a whole song',
    caption:
      'Line chords up in sections, each with its own drums. Pro adds bass and more ways to play.',
    song: ARRANGEMENT_SONG,
    stillFrameIndex: 18,
    Content: ArrangementClip,
  },
  {
    title: 'Send it out',
    caption:
      'Play live into a computer or share a chord sheet. With Pro, export MIDI and audio too.',
    song: EXPORT_SONG,
    stillFrameIndex: 3,
    Content: ExportClip,
  },
];
