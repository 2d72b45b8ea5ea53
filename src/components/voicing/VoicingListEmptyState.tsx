import type { ReactElement } from 'react';

import { useVoicings } from '../../hooks/useStores';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

interface VoicingListEmptyStateProps {
  isCustomOnly: boolean;
  onBuild: () => void;
  onClearFilter: () => void;
}

export function VoicingListEmptyState({
  isCustomOnly,
  onBuild,
  onClearFilter,
}: VoicingListEmptyStateProps): ReactElement {
  const hasCustomVoicings = useVoicings((state) => state.customVoicings.length > 0);

  if (isCustomOnly && !hasCustomVoicings) {
    return (
      <EmptyState
        icon="piano"
        title="No chords of your own yet"
        message="Pick a few notes on the piano and save them here."
      >
        <Button label="Build a chord" icon="plus" variant="primary" onPress={onBuild} />
      </EmptyState>
    );
  }

  return (
    <EmptyState icon="magnify" title="No chords found" message="Try another word or fewer filters.">
      <Button label="Clear filters" variant="primary" onPress={onClearFilter} />
    </EmptyState>
  );
}
