import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { isFeelModeLocked, isStrumFeelLocked } from '../../../entitlement/locks';
import { useProGate } from '../../../hooks/useProGate';
import { useSongEdit } from '../../../hooks/useSongEdit';
import { useIsPro } from '../../../hooks/useStores';
import { applyFeelToSection } from '../../../music/song/sectionEdits';
import type { ChordCard, Section } from '../../../types/song';

interface ApplyFeelButtonProps {
  section: Section;
  card: ChordCard;
}

export function ApplyFeelButton({ section, card }: ApplyFeelButtonProps): ReactElement {
  const isPro = useIsPro();
  const editSong = useSongEdit();
  const runWhenUnlocked = useProGate();
  const hasLockedFeelMode = isFeelModeLocked(card.feelMode, isPro);
  const isLocked = hasLockedFeelMode || isStrumFeelLocked(card.strumFeelId, isPro);
  const isApplied = section.cards.every(
    ({ feelMode, strumFeelId }) => feelMode === card.feelMode && strumFeelId === card.strumFeelId,
  );

  function applyFeel(): void {
    runWhenUnlocked(hasLockedFeelMode ? 'feelMode' : 'strumFeel', isLocked, () =>
      editSong((song) => applyFeelToSection(song, section.id, card)),
    );
  }

  return (
    <Button
      label={isApplied ? 'The whole section has this feel' : 'Apply feel to section'}
      icon={isApplied ? 'check' : 'format-paint'}
      isLocked={isLocked && !isApplied}
      isDisabled={isApplied}
      onPress={applyFeel}
    />
  );
}
