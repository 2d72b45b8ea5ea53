import { findFreeSlot, isSlotFree } from '../../music/jam/padSlots';
import { mapSongCards } from '../../music/song/cardEdits';
import { listSongCards } from '../../music/song/songQueries';
import type { JamPad } from '../../types/jam';
import { MAX_PAD_COUNT, MAX_SONG_NAME_LENGTH, MAX_VOICING_NAME_LENGTH } from '../../types/limits';
import type { ChordCard, Section, Song } from '../../types/song';
import type { Voicing } from '../../types/voicing';
import { createId } from '../../utils/createId';
import { sanitizeText } from '../../utils/sanitizeText';
import { collectIds } from '../recordIntegrity';
import type { UserData } from './backupFormat';
import { mergeRecords, type MergeCounts } from './mergeRecords';

interface PadCounts {
  addedCount: number;
  /** Pads whose voicing was already on a pad. */
  skippedCount: number;
  /** Pads for which no slot was free. */
  overflowCount: number;
}

export interface RestoreSummary {
  songs: MergeCounts;
  voicings: MergeCounts;
  pads: PadCounts;
}

interface RestorePlan {
  additions: UserData;
  summary: RestoreSummary;
}

type IdMap = ReadonlyMap<string, string>;

/** Lists the records to add to `local`. No local record is changed or removed. */
export function planRestore(local: UserData, backup: UserData): RestorePlan {
  const voicings = mergeRecords(local.voicings, backup.voicings, {
    maxNameLength: MAX_VOICING_NAME_LENGTH,
    getContentKey: getVoicingContentKey,
  });
  const remappedSongs = backup.songs.map((song) =>
    mapSongCards(song, (card) => remapVoicingId(card, voicings.replacementIds)),
  );
  const songs = mergeRecords(local.songs, remappedSongs, {
    maxNameLength: MAX_SONG_NAME_LENGTH,
    getContentKey: getSongContentKey,
  });
  const remappedPads = backup.pads.map((pad) => remapVoicingId(pad, voicings.replacementIds));
  const pads = mergePads(local.pads, remappedPads);
  return {
    additions: {
      voicings: voicings.additions,
      songs: replaceUsedChildIds(songs.additions, local.songs),
      pads: replaceUsedIds(pads.additions, collectIds(local.pads)),
    },
    summary: { songs: songs.counts, voicings: voicings.counts, pads: pads.counts },
  };
}

function getVoicingContentKey(voicing: Voicing): string {
  return JSON.stringify([voicing.createdAt, voicing.notes]);
}

function getSongContentKey(song: Song): string {
  const { createdAt, tempo, timeSigNum, timeSigDen, instrument } = song;
  const sections = song.sections.map(listSectionContent);
  return JSON.stringify([createdAt, tempo, timeSigNum, timeSigDen, instrument, sections]);
}

function listSectionContent(section: Section): unknown[] {
  const { kind, drumPresetId, bassEnabled, bassPattern } = section;
  const texts = [section.label, section.lyrics].map(sanitizeText);
  return [kind, texts, drumPresetId, bassEnabled, bassPattern, section.cards.map(listCardContent)];
}

function listCardContent(card: ChordCard): unknown[] {
  return [card.voicingId, card.beats, card.feelMode, card.strumFeelId, card.velocity];
}

function remapVoicingId<Item extends ChordCard | JamPad>(item: Item, replacementIds: IdMap): Item {
  const voicingId = item.voicingId && replacementIds.get(item.voicingId);
  return voicingId ? { ...item, voicingId } : item;
}

/** A pad keeps its slot when that is free. The others take the remaining slots in order. */
function mergePads(
  localPads: readonly JamPad[],
  backupPads: readonly JamPad[],
): { additions: JamPad[]; counts: PadCounts } {
  const localVoicingIds = new Set(localPads.map((pad) => pad.voicingId));
  const missingPads = backupPads.filter((pad) => !localVoicingIds.has(pad.voicingId));
  const additions = missingPads.filter((pad) => isSlotFree(localPads, pad.slot));
  const displacedPads = missingPads.filter((pad) => !isSlotFree(localPads, pad.slot));
  for (const pad of displacedPads) {
    const slot = findFreeSlot([...localPads, ...additions], MAX_PAD_COUNT);
    if (slot !== null) {
      additions.push({ ...pad, slot });
    }
  }
  const counts = {
    addedCount: additions.length,
    skippedCount: backupPads.length - missingPads.length,
    overflowCount: missingPads.length - additions.length,
  };
  return { additions, counts };
}

function replaceUsedChildIds(songs: readonly Song[], localSongs: readonly Song[]): Song[] {
  const localSections = localSongs.flatMap((song) => song.sections);
  const usedSectionIds = collectIds(localSections);
  const usedCardIds = collectIds(localSongs.flatMap(listSongCards));
  return songs.map((song) => ({
    ...song,
    sections: replaceUsedIds(song.sections, usedSectionIds).map((section) => ({
      ...section,
      cards: replaceUsedIds(section.cards, usedCardIds),
    })),
  }));
}

function replaceUsedIds<Item extends { id: string }>(
  items: readonly Item[],
  usedIds: ReadonlySet<string>,
): Item[] {
  return items.map((item) => (usedIds.has(item.id) ? { ...item, id: createId() } : item));
}
