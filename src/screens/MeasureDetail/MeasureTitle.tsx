import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { Clock, Zap } from '../../components/icons';
import { useDescribeDuration } from '../../components/measures/useDescribeDuration';
import { ZONE_GLYPHS } from '../../components/results/ZoneBadge';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useResults } from '../../services/queries/results';
import type { Measure } from '../../utils/content';
import { isQuickWin, rankMeasures } from '../../utils/ranking';

interface MeasureTitleProps {
  measure: Measure;
  assessmentId: string | null;
}

export function MeasureTitle({ measure, assessmentId }: MeasureTitleProps): ReactElement {
  const describeDuration = useDescribeDuration();
  const scores = useResults(assessmentId)?.scores ?? [];
  const [ranked] = rankMeasures([measure], scores, null);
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
        {ranked && (
          <Badge
            tone={ranked.score.zone}
            glyph={ZONE_GLYPHS[ranked.score.zone]}
            label={ranked.score.scale.name}
          />
        )}
      </Row>
    </Column>
  );
}
