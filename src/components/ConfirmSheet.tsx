import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Column } from './Stack';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(): void;
  /** Called on both answers, before `onConfirm`. */
  onClose(): void;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  const handleConfirm = (): void => {
    props.onClose();
    props.onConfirm();
  };
  return (
    <Sheet label={props.title} onClose={props.onClose}>
      <ScrollView bounces={false}>
        <Column gap="xl">
          <Column gap="md">
            <Text variant="title" role="heading">
              {props.title}
            </Text>
            <Text color="textMuted">{props.text}</Text>
          </Column>
          <Column gap="md">
            <Button variant="danger" label={props.confirmLabel} onPress={handleConfirm} />
            <Button variant="secondary" label={props.cancelLabel} onPress={props.onClose} />
          </Column>
        </Column>
      </ScrollView>
    </Sheet>
  );
}
