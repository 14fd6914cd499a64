import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Section } from '../../components/Section';
import { Fill, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Cue } from '../../utils/content';
import { formatPosition } from '../../utils/formatters';

export const CueList = memo(function CueList({ cues }: { cues: Cue[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('player.readInstead')}>
      {cues.map(cue => (
        <Row key={cue.startSeconds} accessible alignTop gap="md">
          <Text variant="label" color="textMuted" style={styles.position}>
            {formatPosition(cue.startSeconds)}
          </Text>
          <Fill>
            <Text>{cue.text}</Text>
          </Fill>
        </Row>
      ))}
    </Section>
  );
});

const styles = StyleSheet.create({
  position: { minWidth: 30, paddingTop: 4, fontVariant: ['tabular-nums'] },
});
