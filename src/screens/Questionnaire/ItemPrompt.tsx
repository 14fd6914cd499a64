import { useEffect, useRef, type ReactElement } from 'react';
import { Animated, StyleSheet, type View } from 'react-native';

import { Text } from '../../components/Text';
import { spacing } from '../../components/theme/tokens';
import { useAnimatedNumber } from '../../components/theme/useAnimatedNumber';
import { useDependencies } from '../../services/dependencies';

interface ItemPromptProps {
  id: string;
  text: string;
  label: string;
  compact: boolean;
}

/** Slides in and takes the screen reader's focus when it mounts. */
export function ItemPrompt({ id, text, label, compact }: ItemPromptProps): ReactElement {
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
    <Animated.View
      ref={promptRef}
      accessible
      role="heading"
      aria-label={label}
      style={[styles.prompt, { opacity, transform: [{ translateX }] }]}
    >
      <Text id={id} variant={compact ? 'heading' : 'title'}>
        {text}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  prompt: { outlineWidth: 0 },
});
