import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { Clock, Zap } from '../../components/icons';
import { useDescribeDuration } from '../../components/measures/useDescribeDuration';
import { ZONE_GLYPHS } from '../../components/results/ZoneBadge';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useResults } from '../../services/queries/results';
import type { Measure } from '../../utils/content';
import { isQuickWin } from '../../utils/ranking';
import { sortByPriority } from '../../utils/relevance';

interface MeasureTitleProps {
  measure: Measure;
  assessmentId: string | null;
}

export function MeasureTitle({ measure, assessmentId }: MeasureTitleProps): ReactElement {
  const describeDuration = useDescribeDuration();
  const scores = useResults(assessmentId)?.scores ?? [];
  const linkedScores = scores.filter(({ scale }) => measure.scaleIds.includes(scale.id));
  return (
    <Column gap="sm">
      <Text variant="title" role="heading">
        {measure.title}
      </Text>
      <Row wrap>
        <Badge
          tone="primary"
          glyph={isQuickWin(measure) ? Zap : Clock}
          label={describeDuration(measure)}
        />
        {sortByPriority(linkedScores).map(({ scale, zone }) => (
          <Badge key={scale.id} tone={zone} glyph={ZONE_GLYPHS[zone]} label={scale.name} />
        ))}
      </Row>
    </Column>
  );
}
