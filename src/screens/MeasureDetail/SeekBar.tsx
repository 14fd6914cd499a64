import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';

import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { createStylesHook } from '../../components/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../components/theme/tokens';
import { formatPosition } from '../../utils/formatters';

export const SKIP_SECONDS = 15;

const THUMB_SIZE = 16;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SeekBarProps {
  positionSeconds: number;
  durationSeconds: number;
  onSeek(positionSeconds: number): void;
}

export function SeekBar({ positionSeconds, durationSeconds, onSeek }: SeekBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const track = useRef({ left: 0, width: 1 });
  const [draggedSeconds, setDraggedSeconds] = useState<number | null>(null);
  const shownSeconds = Math.min(draggedSeconds ?? positionSeconds, durationSeconds);
  const position = formatPosition(shownSeconds);
  const duration = formatPosition(durationSeconds);

  const getTouchedSeconds = ({ nativeEvent }: GestureResponderEvent): number => {
    const fraction = (nativeEvent.pageX - track.current.left) / track.current.width;
    return Math.min(Math.max(fraction, 0), 1) * durationSeconds;
  };

  return (
    <View>
      <View
        accessible
        // iOS maps no trait to role="slider".
        accessibilityRole="adjustable"
        aria-label={t('player.position')}
        aria-valuemin={0}
        aria-valuemax={durationSeconds}
        aria-valuenow={Math.floor(shownSeconds)}
        aria-valuetext={t('player.positionValue', { position, duration })}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onSeek(positionSeconds + (nativeEvent.actionName === 'increment' ? 1 : -1) * SKIP_SECONDS)
        }
        onLayout={({ nativeEvent }) => {
          track.current.width = nativeEvent.layout.width;
        }}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={event => {
          // On Android, locationX is wrong once the finger has left the view; pageX stays right.
          track.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
          setDraggedSeconds(getTouchedSeconds(event));
        }}
        onResponderMove={event => setDraggedSeconds(getTouchedSeconds(event))}
        onResponderTerminate={() => setDraggedSeconds(null)}
        onResponderRelease={event => {
          setDraggedSeconds(null);
          onSeek(getTouchedSeconds(event));
        }}
        style={styles.touchArea}
      >
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${(100 * shownSeconds) / durationSeconds}%` }]} />
          <View style={styles.thumb} />
        </View>
      </View>
      <Row spread aria-hidden style={styles.labels}>
        <Text variant="label" color="textMuted">
          {position}
        </Text>
        <Text variant="label" color="textMuted">
          {duration}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  touchArea: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: {
    height: 6,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
    pointerEvents: 'none',
  },
  fill: { height: 6, borderRadius: radius.pill, backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginHorizontal: -THUMB_SIZE / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  labels: { marginTop: -spacing.md, pointerEvents: 'none' },
}));
