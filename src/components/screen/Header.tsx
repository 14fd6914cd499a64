import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../IconButton';
import { ChevronLeft, X } from '../icons';
import { Fill, Row } from '../Stack';
import { Text } from '../Text';
import { MIN_TOUCH_SIZE, spacing } from '../theme/tokens';
import { contentColumnStyle } from './ScreenFrame';

interface HeaderProps {
  title: string;
  dismissAction?: 'back' | 'close';
  trailing?: ReactNode;
}

export const Header = memo(function Header({
  title,
  dismissAction = 'back',
  trailing,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="xs" style={[contentColumnStyle, styles.header]}>
      <IconButton
        glyph={dismissAction === 'back' ? ChevronLeft : X}
        label={t(`common.${dismissAction}`)}
        onPress={navigation.goBack}
      />
      <Fill>
        <Text variant="bodyStrong" role="heading" centered maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
      </Fill>
      <View style={styles.trailing}>{trailing}</View>
    </Row>
  );
});

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  trailing: { width: MIN_TOUCH_SIZE },
});
