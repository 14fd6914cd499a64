import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Headphones, Info } from '../../components/icons';
import { Illustration } from '../../components/Illustration';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { radius } from '../../components/theme/tokens';
import { useDependencies } from '../../services/dependencies';
import type { Clip } from '../../utils/content';
import { CueList } from './CueList';
import { PlayerCard } from './PlayerCard';
import { usePlayback } from './usePlayback';

export function ClipContent({ clip, title }: { clip: Clip; title: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const { MediaView, server } = useDependencies();
  const playback = usePlayback(clip);
  return (
    <>
      <View aria-hidden style={styles.stage}>
        <Illustration name={clip.cover} shape="hero" />
        {playback.mediaViewProps && (
          <MediaView {...playback.mediaViewProps} style={styles[clip.type]} />
        )}
        {/* A shortcut for touch only: the player's button does the same. */}
        {server && clip.type === 'video' && (
          <Pressable
            testID="videoSurface"
            tabIndex={-1}
            onPress={playback.togglePlayback}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      {title}
      {server ? (
        <PlayerCard clip={clip} playback={playback} />
      ) : (
        <Notice glyph={Info} tone="neutral" text={t('player.unavailable')} />
      )}
      {server && clip.type === 'audio' && (
        <Notice glyph={Headphones} tone="neutral" text={t('player.noVoice')} />
      )}
      <Text color="textMuted">{clip.summary}</Text>
      <CueList cues={clip.cues} />
    </>
  );
}

const styles = StyleSheet.create({
  stage: { borderRadius: radius.hero, overflow: 'hidden' },
  video: { position: 'absolute', width: '100%', height: '100%' },
  audio: { position: 'absolute', width: 0, height: 0 },
});
