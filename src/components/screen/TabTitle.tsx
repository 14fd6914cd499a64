import type { ReactElement, ReactNode } from 'react';

import { Row } from '../Stack';
import { Text } from '../Text';

export function TabTitle({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Row wrap spread>
      <Text variant="display" role="heading">
        {title}
      </Text>
      {children}
    </Row>
  );
}
