import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { EqualColumns } from '../../components/EqualColumns';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ZONE_GLYPHS } from '../../components/results/ZoneBadge';
import { Section } from '../../components/Section';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { createStylesHook } from '../../components/theme/ThemeProvider';
import { radius, spacing } from '../../components/theme/tokens';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../services/localization/LocalizationProvider';
import { getResultLabel, selectMostRelevant } from '../../utils/relevance';
import type { Results } from '../../utils/results';
import type { ScaleScore } from '../../utils/scoring';
import { useScoreLink } from './useScoreLink';

function Mean({ score }: { score: ScaleScore }): ReactElement {
  const { formatMean } = useFormatters();
  return (
    <Text variant="heading" color={score.zone}>
      {formatMean(score.mean)}
    </Text>
  );
}

export function MostRelevant({ results }: { results: Results }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const getLinkProps = useScoreLink(results.assessment.id);
  const { developmentFields, bufferZones } = selectMostRelevant(results.scores);

  return (
    <Section title={t('results.mostRelevant')}>
      {developmentFields.length === 0 ? (
        <Notice glyph={ZONE_GLYPHS.development} tone="neutral" text={t('results.noDevelopment')} />
      ) : (
        <ListCard>
          {developmentFields.map(score => (
            <ListRow
              key={score.scale.id}
              title={getResultLabel(score)}
              subtitle={t('zone.development')}
              leading={<IconTile glyph={ZONE_GLYPHS.development} tone="development" />}
              trailing={<Mean score={score} />}
              {...getLinkProps(score, getResultLabel(score))}
            />
          ))}
        </ListCard>
      )}
      {bufferZones.length === 0 ? (
        <Notice glyph={ZONE_GLYPHS.buffer} tone="neutral" text={t('results.noBuffer')} />
      ) : (
        <EqualColumns minColumnWidth={150}>
          {bufferZones.map(score => (
            <Touchable
              key={score.scale.id}
              style={styles.tile}
              {...getLinkProps(score, getResultLabel(score))}
            >
              <Row spread style={styles.tileHeader}>
                <Icon glyph={ZONE_GLYPHS.buffer} color="buffer" />
                <Mean score={score} />
              </Row>
              <Text variant="bodyStrong">{getResultLabel(score)}</Text>
              <Text variant="caption" color="textMuted">
                {t('zone.buffer')}
              </Text>
            </Touchable>
          ))}
        </EqualColumns>
      )}
    </Section>
  );
}

const useStyles = createStylesHook(colors => ({
  tile: {
    flexGrow: 1,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.bufferTint,
  },
  tileHeader: { marginBottom: spacing.sm },
}));
