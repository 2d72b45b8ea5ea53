import type { ReactElement } from 'react';

import { FilterSelect } from './FilterSelect';
import type { KeyFilter, VoicingListFilter } from './voicingListFilter';
import { useIsPro } from '../../hooks/useStores';
import { getPitchClassName, PITCH_CLASSES } from '../../music/notes';
import {
  COMPLEXITY_DESCRIPTIONS,
  COMPLEXITY_LABELS,
  QUALITY_DESCRIPTIONS,
  QUALITY_LABELS,
} from '../../music/voicingLabels';
import { COMPLEXITIES, QUALITIES } from '../../types/voicing';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';

interface VoicingFilterChipsProps {
  filter: VoicingListFilter;
  keyFilter?: KeyFilter;
  onChange: (filter: VoicingListFilter) => void;
}

export function VoicingFilterChips({
  filter,
  keyFilter,
  onChange,
}: VoicingFilterChipsProps): ReactElement {
  const isPro = useIsPro();

  function renderToggle(
    label: string,
    field: 'isInKeyOnly' | 'isUnlockedOnly' | 'isCustomOnly',
  ): ReactElement {
    return (
      <Chip
        role="switch"
        label={label}
        isSelected={filter[field]}
        onPress={() => onChange({ ...filter, [field]: !filter[field] })}
      />
    );
  }

  return (
    <>
      <ChipRow>
        {PITCH_CLASSES.map((root) => (
          <Chip
            key={root}
            role="switch"
            label={getPitchClassName(root)}
            accessibilityLabel={`Root ${getPitchClassName(root)}`}
            isSelected={root === filter.root}
            onPress={() => onChange({ ...filter, root: root === filter.root ? null : root })}
          />
        ))}
      </ChipRow>
      <ChipRow>
        {keyFilter &&
          keyFilter.usedVoicings.length > 0 &&
          renderToggle(keyFilter.label, 'isInKeyOnly')}
        {!isPro && renderToggle('Free', 'isUnlockedOnly')}
        {renderToggle('My Chords', 'isCustomOnly')}
        <FilterSelect
          title="Type"
          options={QUALITIES}
          labels={QUALITY_LABELS}
          descriptions={QUALITY_DESCRIPTIONS}
          value={filter.quality}
          onChange={(quality) => onChange({ ...filter, quality })}
        />
        <FilterSelect
          title="Complexity"
          options={COMPLEXITIES}
          labels={COMPLEXITY_LABELS}
          descriptions={COMPLEXITY_DESCRIPTIONS}
          value={filter.complexity}
          onChange={(complexity) => onChange({ ...filter, complexity })}
        />
      </ChipRow>
    </>
  );
}
