import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';

import { Button } from '../../components/Button';
import { FeatureRow } from '../../components/FeatureRow';
import { BatteryCharging, Lock, Wind } from '../../components/icons';
import { Illustration } from '../../components/Illustration';
import { JobContextPicker } from '../../components/JobContextPicker';
import { Screen } from '../../components/screen/Screen';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { createStylesHook } from '../../components/theme/ThemeProvider';
import { radius, SCREEN_MARGIN, spacing } from '../../components/theme/tokens';
import { useSavePreferences } from '../../services/queries/preferences';
import type { JobContext } from '../../utils/content';

const FEATURES = [
  { name: 'resources', glyph: BatteryCharging, tone: 'buffer' },
  { name: 'demands', glyph: Wind, tone: 'development' },
  { name: 'privacy', glyph: Lock, tone: 'neutral' },
] as const;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [jobContext, setJobContext] = useState<JobContext | null>(null);
  const { mutate: savePreferences } = useSavePreferences();

  return (
    <Screen
      footer={
        <Button
          label={t('welcome.start')}
          onPress={() => savePreferences({ hasSeenWelcome: true, jobContext })}
        />
      }
      fullBleed
    >
      {/* The illustration behind the status bar is light in both themes. */}
      <StatusBar barStyle="dark-content" />
      <View style={styles.artwork}>
        <Illustration name="welcome" shape="fill" />
      </View>
      <Column gap="lg" style={styles.panel}>
        <Text variant="title" role="heading">
          {t('welcome.title')}
        </Text>
        {FEATURES.map(({ name, glyph, tone }) => (
          <FeatureRow
            key={name}
            glyph={glyph}
            tone={tone}
            title={t(`welcome.${name}.title`)}
            text={t(`welcome.${name}.text`)}
          />
        ))}
        <Column gap="sm" style={styles.jobContext}>
          <Text variant="label" color="textMuted">
            {t('welcome.jobContext')}
          </Text>
          <JobContextPicker value={jobContext} onChange={setJobContext} />
        </Column>
      </Column>
    </Screen>
  );
}

const useStyles = createStylesHook(colors => ({
  artwork: {
    flexGrow: 1,
    minHeight: 150,
    maxHeight: 380,
    marginTop: -spacing.sm,
    marginHorizontal: -SCREEN_MARGIN,
  },
  panel: {
    marginTop: -(radius.hero + spacing.md),
    marginHorizontal: -SCREEN_MARGIN,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.xl + spacing.xs,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.background,
  },
  jobContext: { marginTop: spacing.xs },
}));
