import type { ReactElement } from 'react';

import { Chip } from './Chip';
import { Check } from './icons';
import { Row } from './Stack';

interface ChipGroupProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value | null;
  getLabel(value: Value): string;
  onSelect(value: Value): void;
}

export function ChipGroup<Value extends string>({
  label,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {values.map(value => (
        <Chip
          key={value}
          role="radio"
          label={getLabel(value)}
          checked={value === selectedValue}
          glyph={value === selectedValue ? Check : undefined}
          onPress={() => onSelect(value)}
        />
      ))}
    </Row>
  );
}
