import { memo, type ReactElement } from 'react';

import { ProgressBar } from '../../components/ProgressBar';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';

interface ItemPositionProps {
  fraction: number;
  label: string;
}

export const ItemPosition = memo(function ItemPosition({
  fraction,
  label,
}: ItemPositionProps): ReactElement {
  return (
    <Column gap="sm">
      <ProgressBar fraction={fraction} />
      <Text variant="label" color="textMuted">
        {label}
      </Text>
    </Column>
  );
});
