import type { ReactElement } from 'react';

import { ListCard } from '../../components/Card';
import { Fill, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { createStylesHook } from '../../components/theme/ThemeProvider';
import { spacing } from '../../components/theme/tokens';
import type { Step } from '../../utils/content';

export function GuideSteps({ steps }: { steps: Step[] }): ReactElement {
  const styles = useStyles();
  return (
    <ListCard>
      {steps.map((step, index) => (
        <Row key={step.title} accessible alignTop gap="md" style={styles.step}>
          <Text variant="heading" style={styles.number}>
            {index + 1}
          </Text>
          <Fill gap="xs">
            <Text variant="bodyStrong">{step.title}</Text>
            <Text color="textMuted">{step.text}</Text>
          </Fill>
        </Row>
      ))}
    </ListCard>
  );
}

const useStyles = createStylesHook(colors => ({
  step: { paddingVertical: spacing.lg },
  number: { minWidth: 16, marginTop: -2, color: colors.primary },
}));
