import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ChordCardSheet } from './cardSheet/ChordCardSheet';
import { SongEditorHeader } from './header/SongEditorHeader';
import { AddSectionSheet } from './sections/AddSectionSheet';
import { SectionChips } from './sections/SectionChips';
import { SectionPager } from './sections/SectionPager';
import { FollowButton } from './transport/FollowButton';
import { TransportBar } from './transport/TransportBar';
import { useTransportActions } from './transport/useTransportActions';
import { connectViewport, createViewportStore } from './viewportStore';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { useStores } from '../../hooks/useStores';
import { connectSongPlayback } from '../../store/songPlayback';
import type { Song } from '../../types/song';

export function SongEditor({ song }: { song: Song }): ReactElement {
  const { id: songId, sections } = song;
  const stores = useStores();
  const [viewportStore] = useState(() => createViewportStore(stores));
  const { selectSection, stopFollowing } = viewportStore.getState();
  const transportActions = useTransportActions(song, viewportStore);
  const targetSectionId = useStore(viewportStore, (state) => state.target?.sectionId);
  const activeIndex = Math.max(
    sections.findIndex(({ id }) => id === targetSectionId),
    0,
  );
  const [openCardId, setOpenCardId] = useState<string | null>(null);
  const [isAddingSection, setIsAddingSection] = useState(false);
  const closeCardSheet = useCallback(() => setOpenCardId(null), []);

  useEffect(() => connectSongPlayback(stores, songId), [stores, songId]);
  useEffect(() => connectViewport(viewportStore, stores), [viewportStore, stores]);

  /** Returns false, so that the touch still reaches the control under it. */
  function handleTouchCapture(): boolean {
    stopFollowing();
    return false;
  }

  return (
    <>
      <SongEditorHeader song={song} />
      {sections.length === 0 ? (
        <EmptyState
          icon="playlist-plus"
          title="No sections yet"
          message="A section is one part of your song, like a verse or a chorus."
        >
          <Button label="Add section" variant="primary" onPress={() => setIsAddingSection(true)} />
        </EmptyState>
      ) : (
        <View
          className="flex-1 gap-2 tablet:gap-4"
          onStartShouldSetResponderCapture={handleTouchCapture}
        >
          <View className="flex-row items-center">
            <SectionChips
              sections={sections}
              activeIndex={activeIndex}
              onSelect={selectSection}
              onAdd={() => setIsAddingSection(true)}
            />
            {sections.length > 1 && (
              <View className="border-l border-border pl-2 pr-4">
                <Chip
                  icon="play"
                  label="All"
                  accessibilityLabel="Play all sections"
                  onPress={transportActions.playWholeSong}
                />
              </View>
            )}
          </View>
          <SectionPager
            sections={sections}
            beatsPerBar={song.timeSigNum}
            activeIndex={activeIndex}
            viewportStore={viewportStore}
            onOpenCard={setOpenCardId}
          />
          <FollowButton viewportStore={viewportStore} />
        </View>
      )}
      <TransportBar
        song={song}
        activeSection={sections.at(activeIndex)}
        actions={transportActions}
      />
      {openCardId !== null && <ChordCardSheet cardId={openCardId} onClose={closeCardSheet} />}
      {isAddingSection && (
        <AddSectionSheet
          sections={sections}
          onAdded={selectSection}
          onClose={() => setIsAddingSection(false)}
        />
      )}
    </>
  );
}
