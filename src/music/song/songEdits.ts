import { assertIntegerInRange, assertSongLimits, parseRequiredText } from './songLimits';
import { createCard } from './songRecords';
import {
  CARD_BEATS_RANGE,
  MAX_SONG_NAME_LENGTH,
  TEMPO_RANGE,
  TIME_SIG_NUM_RANGE,
} from '../../types/limits';
import type { ChordCard, Instrument, Meter, Song } from '../../types/song';
import { mapItems, mergeChanges } from '../../utils/immutable';

export function renameSong(song: Song, name: string): Song {
  return mergeChanges(song, { name: parseRequiredText('name', name, MAX_SONG_NAME_LENGTH) });
}

export function setSongTempo(song: Song, tempo: number): Song {
  assertIntegerInRange('tempo', tempo, TEMPO_RANGE);
  return mergeChanges(song, { tempo });
}

export function setSongInstrument(song: Song, instrument: Instrument): Song {
  return mergeChanges(song, { instrument });
}

/** Every card keeps its number of beats. */
export function setSongMeter(song: Song, { timeSigNum, timeSigDen }: Meter): Song {
  assertIntegerInRange('timeSigNum', timeSigNum, TIME_SIG_NUM_RANGE);
  return mergeChanges(song, { timeSigNum, timeSigDen });
}

/** True when `refitSongToMeter` would change the length of a card. */
export function canRefitSongToMeter(song: Song, meter: Meter): boolean {
  return song.sections.some(({ cards }) => cards.some((card) => needsRefit(card, song, meter)));
}

/** Sets the meter. Cards that last whole bars keep their number of bars. */
export function refitSongToMeter(song: Song, meter: Meter): Song {
  const songInMeter = setSongMeter(song, meter);
  const sections = mapItems(song.sections, (section) =>
    section.cards.some((card) => needsRefit(card, song, meter))
      ? { ...section, cards: section.cards.flatMap((card) => refitCard(card, song, meter)) }
      : section,
  );
  const refittedSong = mergeChanges(songInMeter, { sections });
  assertSongLimits(refittedSong);
  return refittedSong;
}

function needsRefit(card: ChordCard, oldMeter: Meter, newMeter: Meter): boolean {
  return oldMeter.timeSigNum !== newMeter.timeSigNum && card.beats % oldMeter.timeSigNum === 0;
}

/** A result longer than the longest card is split on bar lines. */
function refitCard(card: ChordCard, oldMeter: Meter, newMeter: Meter): ChordCard[] {
  if (!needsRefit(card, oldMeter, newMeter)) return [card];
  const totalBeats = (card.beats / oldMeter.timeSigNum) * newMeter.timeSigNum;
  const maxBeats = CARD_BEATS_RANGE.max - (CARD_BEATS_RANGE.max % newMeter.timeSigNum);
  const cards = [{ ...card, beats: Math.min(totalBeats, maxBeats) }];
  for (let startBeat = maxBeats; startBeat < totalBeats; startBeat += maxBeats) {
    cards.push(createCard({ ...card, beats: Math.min(totalBeats - startBeat, maxBeats) }));
  }
  return cards;
}
