import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IllustrationName } from '../utils/content';
import { Button } from './Button';
import { Illustration } from './Illustration';
import { Column } from './Stack';
import { Text } from './Text';
import { spacing } from './theme/tokens';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  text: string;
  actionLabel: string;
  onAction(): void;
  children?: ReactNode;
}

export function EmptyState(props: EmptyStateProps): ReactElement {
  return (
    <Column gap="md" style={styles.container}>
      <Illustration name={props.illustration} shape="circle" style={styles.illustration} />
      <Text variant="title" role="heading" centered>
        {props.title}
      </Text>
      <Text color="textMuted" centered style={styles.text}>
        {props.text}
      </Text>
      {props.children}
      <Button label={props.actionLabel} onPress={props.onAction} style={styles.action} />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.lg,
  },
  illustration: { marginBottom: spacing.sm },
  text: { width: 300 },
  action: { marginTop: spacing.xs, minWidth: 160 },
});
