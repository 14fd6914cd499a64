import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';

import { useAppSelector } from '../redux/store';
import { hideToast } from '../redux/toastSlice';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { CircleAlert, X } from './icons';
import { contentColumnStyle } from './screen/ScreenFrame';
import { Fill, Row } from './Stack';
import { Text } from './Text';
import { createStylesHook } from './theme/ThemeProvider';
import { radius, spacing } from './theme/tokens';
import { useAnnouncement } from './useAnnouncement';

const VISIBLE_DURATION_MS = 8000;

export function Toast(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useDispatch();
  const toast = useAppSelector(state => state.toast);
  const text = toast.message && t(`toast.${toast.message}`);
  useAnnouncement(text);

  useEffect(() => {
    if (toast.message) {
      const timer = setTimeout(() => dispatch(hideToast()), VISIBLE_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [dispatch, toast]);

  if (text === null) {
    return null;
  }
  return (
    <View style={[contentColumnStyle, styles.overlay, { top: insets.top + spacing.xs }]}>
      <Row gap="md" style={styles.toast}>
        <Icon glyph={CircleAlert} color="onPrimary" />
        <Fill>
          <Text variant="captionStrong" color="onPrimary" role="alert">
            {text}
          </Text>
        </Fill>
        <IconButton
          glyph={X}
          color="onPrimary"
          label={t('common.dismiss')}
          onPress={() => dispatch(hideToast())}
        />
      </Row>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  overlay: { position: 'absolute', paddingHorizontal: spacing.md },
  toast: {
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.danger,
  },
}));
