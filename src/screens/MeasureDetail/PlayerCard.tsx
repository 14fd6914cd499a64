import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Pause, Play, RefreshCw, RotateCcw, RotateCw, WifiOff } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { createStylesHook, useTheme } from '../../components/theme/ThemeProvider';
import { radius } from '../../components/theme/tokens';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { Clip } from '../../utils/content';
import { SeekBar, SKIP_SECONDS } from './SeekBar';
import type { Playback } from './usePlayback';

const ACTION_GLYPHS = { play: Play, pause: Pause, replay: RefreshCw };
const ACTION_BY_STATUS = {
  idle: 'play',
  paused: 'play',
  playing: 'pause',
  ended: 'replay',
} as const;

export function PlayerCard({ clip, playback }: { clip: Clip; playback: Playback }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { status, isBuffering, positionSeconds, seek } = playback;

  const getMessage = (): string => {
    if (status === 'failed' || status === 'ended') {
      return t(`player.${status}`);
    }
    const cue = clip.cues.filter(({ startSeconds }) => startSeconds <= positionSeconds).at(-1);
    return isBuffering || !cue ? t('player.buffering') : cue.text;
  };
  const message = getMessage();
  useAnnouncement(status === 'idle' || status === 'paused' ? null : message);

  if (status === 'failed') {
    return (
      <Card>
        <Notice glyph={WifiOff} tone="neutral" text={message} />
        <Button glyph={RefreshCw} label={t('common.tryAgain')} onPress={playback.togglePlayback} />
      </Card>
    );
  }

  const action = ACTION_BY_STATUS[status];
  return (
    <Card style={styles.card}>
      <View style={styles.cue}>
        <Text variant="heading" centered>
          {message}
        </Text>
      </View>
      <SeekBar
        positionSeconds={positionSeconds}
        durationSeconds={clip.durationSeconds}
        onSeek={seek}
      />
      <Row gap="xl" style={styles.controls}>
        <IconButton
          glyph={RotateCcw}
          label={t('player.rewind', { seconds: SKIP_SECONDS })}
          onPress={() => seek(positionSeconds - SKIP_SECONDS)}
        />
        <Touchable
          aria-label={t(`player.${action}`)}
          onPress={playback.togglePlayback}
          style={styles.mainControl}
        >
          {isBuffering ? (
            <ActivityIndicator aria-hidden color={colors.onPrimary} />
          ) : (
            <Icon
              glyph={ACTION_GLYPHS[action]}
              size={26}
              color="onPrimary"
              fill={action === 'replay' ? undefined : 'onPrimary'}
            />
          )}
        </Touchable>
        <IconButton
          glyph={RotateCw}
          label={t('player.forward', { seconds: SKIP_SECONDS })}
          onPress={() => seek(positionSeconds + SKIP_SECONDS)}
        />
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  card: { gap: 0 },
  // Room for three lines, so that the controls stay put when the cue changes.
  cue: { minHeight: 78, justifyContent: 'center' },
  controls: { justifyContent: 'center' },
  mainControl: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
