import { type ReactElement, useState } from 'react';

import { SectionPickerSheet } from './SectionPickerSheet';
import { getNewCardSettings } from '../../entitlement/unlockedSettings';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOpenSong } from '../../hooks/useOpenSong';
import { useIsPro, useStores } from '../../hooks/useStores';
import { addCards } from '../../music/song/cardEdits';
import { getNewSongName } from '../../music/song/newSongName';
import { createSection, createSong } from '../../music/song/songRecords';
import { showToast } from '../../services/toast';
import type { Section, Song, SongSummary } from '../../types/song';
import type { Voicing } from '../../types/voicing';
import { SongPickerSheet } from '../song/SongPickerSheet';

const FAILURE_TITLE = "Couldn't add to the song";

interface AddToSongSheetsProps {
  voicing: Voicing;
  onAdded: () => void;
  onClose: () => void;
}

/** Asks for a song, and for a section when the song has several, then appends a card to it. */
export function AddToSongSheets({ voicing, onAdded, onClose }: AddToSongSheetsProps): ReactElement {
  const { songListStore } = useStores();
  const isPro = useIsPro();
  const openSong = useOpenSong();
  const { runAction } = useAsyncAction();
  const [selectedSong, setSelectedSong] = useState<Song | null>(null);

  /** `section` becomes the first section of a song that has none. */
  function appendCard(song: Song, section: Section): Song {
    const sections = song.sections.length > 0 ? song.sections : [section];
    return addCards(
      { ...song, sections },
      section.id,
      [{ voicingId: voicing.id }],
      (previousCard) => getNewCardSettings(previousCard, isPro),
    );
  }

  function finishAddition(song: Song, section: Section): void {
    onAdded();
    showToast({
      kind: 'success',
      title: `Added to ${song.name}`,
      detail: `${voicing.name} now ends section ${section.label}`,
      action: { label: 'Open', onPress: () => openSong(song.id) },
    });
  }

  async function addToNewSong(): Promise<void> {
    const { summaries, addSong } = songListStore.getState();
    const song = createSong(getNewSongName(summaries.map(({ name }) => name)), new Date());
    const [section] = song.sections;
    await addSong(appendCard(song, section));
    finishAddition(song, section);
  }

  async function addToSection(song: Song, section: Section): Promise<void> {
    await songListStore
      .getState()
      .editSong(song.id, (currentSong) => appendCard(currentSong, section));
    finishAddition(song, section);
  }

  async function selectSong(summary: SongSummary): Promise<void> {
    const song = await songListStore.getState().loadSong(summary.id);
    if (song.sections.length > 1) setSelectedSong(song);
    else await addToSection(song, song.sections.at(0) ?? createSection('A', []));
  }

  return (
    <>
      <SongPickerSheet
        title="Choose a song"
        onSelectSong={(summary) => runAction(FAILURE_TITLE, () => selectSong(summary))}
        onSelectNewSong={() => runAction(FAILURE_TITLE, addToNewSong)}
        onClose={onClose}
      />
      {selectedSong && (
        <SectionPickerSheet
          song={selectedSong}
          onSelect={(section) =>
            runAction(FAILURE_TITLE, () => addToSection(selectedSong, section))
          }
          onClose={() => setSelectedSong(null)}
        />
      )}
    </>
  );
}
