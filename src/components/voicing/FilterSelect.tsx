import { type ReactElement, useState } from 'react';

import { ActionRow } from '../ActionRow';
import { Chip } from '../Chip';
import { RowGroup } from '../RowGroup';
import { Sheet } from '../Sheet';

interface FilterSelectProps<Option extends string | number> {
  title: string;
  options: readonly Option[];
  labels: Record<Option, string>;
  descriptions: Record<Option, string>;
  /** Null matches every option. */
  value: Option | null;
  onChange: (value: Option | null) => void;
}

/** A chip that opens a sheet of mutually exclusive options. */
export function FilterSelect<Option extends string | number>({
  title,
  options,
  labels,
  descriptions,
  value,
  onChange,
}: FilterSelectProps<Option>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const anyOptionLabel = `Any ${title.toLowerCase()}`;

  function selectOption(option: Option | null): void {
    setIsOpen(false);
    onChange(option);
  }

  return (
    <>
      <Chip
        label={value === null ? title : labels[value]}
        accessibilityLabel={value === null ? title : `${title}, ${labels[value]}`}
        trailingIcon="chevron-down"
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <RowGroup>
            <ActionRow
              title={anyOptionLabel}
              isSelected={value === null}
              onPress={() => selectOption(null)}
            />
            {options.map((option) => (
              <ActionRow
                key={option}
                title={labels[option]}
                description={descriptions[option]}
                isSelected={option === value}
                onPress={() => selectOption(option)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
