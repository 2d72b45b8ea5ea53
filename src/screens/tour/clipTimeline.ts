import { arrangeSong } from '../../music/arrangement/arrangeSong';
import {
  type CardFields,
  createCard,
  createSection,
  DEFAULT_METER,
} from '../../music/song/songRecords';
import { FACTORY_VOICINGS_BY_ID } from '../../seed/factoryVoicings';
import type { Arrangement } from '../../types/arrangement';
import type { ChordCard, Section, Song } from '../../types/song';
import type { Voicing } from '../../types/voicing';
import { createId } from '../../utils/createId';
import { listIndexes } from '../../utils/numbers';

type ClipSection = Partial<Omit<Section, 'cards'>> & { cards: CardFields[] };

/** The music of a clip, which drives both its sound and its animation. */
export interface ClipSong extends Pick<Song, 'tempo' | 'instrument'> {
  sections: ClipSection[];
}

/** The state of a clip during one beat. */
interface ClipFrame {
  section: Section;
  card: ChordCard;
  /** Within `section`. */
  cardIndex: number;
  /** Within `card`. */
  beatIndex: number;
}

export interface ClipTimeline {
  songId: string;
  sections: Section[];
  arrangement: Arrangement;
  frames: ClipFrame[];
}

export interface ClipProps {
  timeline: ClipTimeline;
  frameIndex: number;
}

export function createClipTimeline(song: ClipSong): ClipTimeline {
  const sections = song.sections.map(({ cards, ...fields }) => ({
    ...createSection('A', []),
    ...fields,
    cards: cards.map(createCard),
  }));
  const arrangement = arrangeSong({ ...song, ...DEFAULT_METER, sections }, FACTORY_VOICINGS_BY_ID);
  return { songId: createId(), sections, arrangement, frames: sections.flatMap(listFrames) };
}

function listFrames(section: Section): ClipFrame[] {
  return section.cards.flatMap((card, cardIndex) =>
    listIndexes(card.beats).map((beatIndex) => ({ section, card, cardIndex, beatIndex })),
  );
}

export function getFactoryVoicing(voicingId: ChordCard['voicingId']): Voicing {
  const voicing = voicingId !== null && FACTORY_VOICINGS_BY_ID.get(voicingId);
  if (!voicing) throw new Error(`voicingId "${voicingId}" is not a factory voicing`);
  return voicing;
}
