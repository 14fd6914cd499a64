import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { Card } from '../../components/Card';
import { Illustration } from '../../components/Illustration';
import { ScaleAxis, ScaleBar } from '../../components/results/ScaleBar';
import { ScaleKindFilter } from '../../components/results/ScaleKindFilter';
import { ZoneBadge } from '../../components/results/ZoneBadge';
import { Section } from '../../components/Section';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme/tokens';
import { Touchable } from '../../components/Touchable';
import { setScaleKind } from '../../redux/resultsSlice';
import { useAppSelector } from '../../redux/store';
import { useContent } from '../../services/content/ContentContext';
import { useFormatters } from '../../services/localization/LocalizationProvider';
import type { Results } from '../../utils/results';
import { useScoreLink } from './useScoreLink';

export function AllScales({ results }: { results: Results }): ReactElement {
  const { t } = useTranslation();
  const { blocks } = useContent();
  const { formatMean } = useFormatters();
  const dispatch = useDispatch();
  const kind = useAppSelector(state => state.results.scaleKind);
  const getLinkProps = useScoreLink(results.assessment.id);

  return (
    <Section title={t('results.allScales')}>
      <ScaleKindFilter selectedKind={kind} onSelect={newKind => dispatch(setScaleKind(newKind))} />
      <Text variant="caption" color="textMuted">
        {t(`kind.${kind}.barHint`)}
      </Text>
      {blocks.map(block => (
        <Card key={block.id}>
          <Row>
            <Illustration name={block.illustration} shape="marker" />
            <Text variant="label" color="textMuted" role="heading">
              {block.title}
            </Text>
          </Row>
          <Column gap="sm">
            {results.scores
              .filter(({ scale }) => scale.blockId === block.id && scale.kind === kind)
              .map(score => (
                <Touchable key={score.scale.id} style={styles.score} {...getLinkProps(score)}>
                  <Row wrap spread gap="xs">
                    <Text variant="bodyStrong">{score.scale.name}</Text>
                    <Row wrap gap="md" style={styles.value}>
                      <ZoneBadge plain zone={score.zone} />
                      <Text variant="bodyStrong">{formatMean(score.mean)}</Text>
                    </Row>
                  </Row>
                  <ScaleBar score={score} />
                </Touchable>
              ))}
            <ScaleAxis />
          </Column>
        </Card>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  score: { gap: spacing.sm, paddingVertical: 3 },
  value: { flexGrow: 1, justifyContent: 'flex-end', rowGap: 0 },
});
