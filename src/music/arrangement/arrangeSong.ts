import { arrangeBass } from './bass';
import { arrangeChords } from './chords';
import { arrangeDrums } from './drums';
import { buildTimeline } from './timeline';
import type { Arrangement } from '../../types/arrangement';
import type { Song } from '../../types/song';
import type { VoicingsById } from '../../types/voicing';
import type { SongTiming } from '../timing';

/** Throws when a card or section refers to an unknown voicing, strum feel or drum preset. */
export function arrangeSong(
  song: SongTiming & Pick<Song, 'instrument' | 'sections'>,
  voicingsById: VoicingsById,
): Arrangement {
  const timeline = buildTimeline(song.sections, song, voicingsById);
  const { timedCards, timedSections } = timeline;
  return {
    tempo: song.tempo,
    timeSigNum: song.timeSigNum,
    timeSigDen: song.timeSigDen,
    instrument: song.instrument,
    durationTicks: timeline.durationTicks,
    parts: {
      chords: arrangeChords(timedCards, song),
      bass: arrangeBass(timedCards, song),
      drums: arrangeDrums(timedSections, song),
    },
    bars: timedSections.flatMap(({ bars }) => bars),
    sections: timedSections.map(({ section, startTick, durationTicks }) => ({
      sectionId: section.id,
      label: section.label,
      startTick,
      durationTicks,
    })),
    cards: timedCards.map(({ section, card, startTick, durationTicks }) => ({
      sectionId: section.id,
      cardId: card.id,
      startTick,
      durationTicks,
    })),
  };
}
