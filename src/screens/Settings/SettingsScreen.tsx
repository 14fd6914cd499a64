import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { version } from '../../../package.json';
import { ListCard } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { ScrollText } from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { JobContextPicker } from '../../components/JobContextPicker';
import { ListRow } from '../../components/ListRow';
import { Header } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { usePreferences, useSavePreferences } from '../../services/queries/preferences';
import { APPEARANCES, LANGUAGES } from '../../utils/preferences';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const preferences = usePreferences();
  const { mutate: savePreferences } = useSavePreferences();

  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <Section title={t('settings.language')}>
        <ChipGroup
          label={t('settings.language')}
          values={['system', ...LANGUAGES]}
          selectedValue={preferences.language}
          getLabel={language => t(`settings.languages.${language}`)}
          onSelect={language => savePreferences({ language })}
        />
      </Section>
      <Section title={t('settings.appearance')}>
        <ChipGroup
          label={t('settings.appearance')}
          values={APPEARANCES}
          selectedValue={preferences.appearance}
          getLabel={appearance => t(`settings.appearances.${appearance}`)}
          onSelect={appearance => savePreferences({ appearance })}
        />
      </Section>
      <Section title={t('settings.jobContext')}>
        <JobContextPicker
          value={preferences.jobContext}
          onChange={jobContext => savePreferences({ jobContext })}
        />
        <Text variant="caption" color="textMuted">
          {t('settings.jobContextHint')}
        </Text>
      </Section>
      <Section title={t('settings.about')}>
        <ListCard>
          <ListRow
            title={t('licenses.title')}
            subtitle={t('licenses.subtitle')}
            leading={<IconTile glyph={ScrollText} />}
            onPress={() => navigation.navigate('Licenses')}
          />
        </ListCard>
        <Text variant="caption" color="textMuted" centered>
          {t('settings.version', { version })}
        </Text>
      </Section>
    </Screen>
  );
}
