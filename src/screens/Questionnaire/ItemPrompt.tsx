import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { spacing } from '../../components/theme/tokens';
import { useAnimatedNumber } from '../../components/theme/useAnimatedNumber';
import { useDependencies } from '../../services/dependencies';

interface ItemPromptProps {
  text: string;
  position: string;
  compact: boolean;
}

/** Slides in and takes the screen reader's focus when it mounts. */
export function ItemPrompt({ text, position, compact }: ItemPromptProps): ReactElement {
  const { t } = useTranslation();
  const { screenReader } = useDependencies();
  const promptRef = useRef<View>(null);
  const opacity = useAnimatedNumber(1, 0);
  const translateX = opacity.interpolate({ inputRange: [0, 1], outputRange: [spacing.xl, 0] });

  useEffect(() => {
    if (promptRef.current) {
      screenReader.focus(promptRef.current);
    }
  }, [screenReader]);

  return (
    <Animated.View style={[styles.container, { opacity, transform: [{ translateX }] }]}>
      <View
        ref={promptRef}
        accessible
        role="heading"
        aria-label={`${position}. ${t('questionnaire.period')}: ${text}`}
        style={[styles.prompt, !compact && styles.spacious]}
      >
        <Text variant="caption" color="textMuted">
          {t('questionnaire.period')}
        </Text>
        <Text variant={compact ? 'heading' : 'title'}>{text}</Text>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  prompt: { outlineWidth: 0 },
  spacious: { gap: spacing.sm, paddingTop: spacing.lg },
});
