import { mapSongCards } from './cardEdits';
import { listSongCards } from './songQueries';
import type { ChordCard, Song } from '../../types/song';

interface VoicingChange {
  fromVoicingId: ChordCard['voicingId'];
  toVoicingId: ChordCard['voicingId'];
}

export type VoicingChangesByCardId = ReadonlyMap<string, VoicingChange>;

/** `editedSong` must have the same cards as `song`, in the same order. */
export function diffCardVoicings(song: Song, editedSong: Song): VoicingChangesByCardId {
  const editedCards = listSongCards(editedSong);
  const changes = new Map<string, VoicingChange>();
  listSongCards(song).forEach(({ id, voicingId: fromVoicingId }, cardIndex) => {
    const toVoicingId = editedCards[cardIndex].voicingId;
    if (toVoicingId !== fromVoicingId) changes.set(id, { fromVoicingId, toVoicingId });
  });
  return changes;
}

/** Keeps later edits, including a voicing that has changed again. */
export function revertCardVoicings(song: Song, changes: VoicingChangesByCardId): Song {
  return mapSongCards(song, (card) => {
    const change = changes.get(card.id);
    return change?.toVoicingId === card.voicingId
      ? { ...card, voicingId: change.fromVoicingId }
      : card;
  });
}
