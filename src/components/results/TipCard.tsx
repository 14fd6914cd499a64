import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScaleScore } from '../../utils/scoring';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Lightbulb } from '../icons';
import { Column } from '../Stack';
import { Text } from '../Text';

export function TipCard({ score: { scale, zone } }: { score: ScaleScore }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Column gap="sm">
        <Badge plain tone="primary" glyph={Lightbulb} label={t(`tip.${zone}`)} />
        <Text>{zone === 'buffer' ? scale.bufferTip : scale.tip}</Text>
      </Column>
    </Card>
  );
}
