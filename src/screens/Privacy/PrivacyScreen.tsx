import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { FeatureRow } from '../../components/FeatureRow';
import { EyeOff, Send, Server, Smartphone, Trash2, UsersRound } from '../../components/icons';
import { OperatorNotice } from '../../components/OperatorNotice';
import { Header } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { Text } from '../../components/Text';
import { useDependencies } from '../../services/dependencies';

const TOPICS = [
  { name: 'storage', glyph: Smartphone },
  { name: 'sharing', glyph: Send },
  { name: 'company', glyph: UsersRound },
  { name: 'server', glyph: Server },
  { name: 'limits', glyph: EyeOff },
  { name: 'deletion', glyph: Trash2 },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const { server } = useDependencies();
  return (
    <Screen header={<Header title={t('privacy.title')} />}>
      <Text variant="title" role="heading">
        {t('privacy.headline')}
      </Text>
      {TOPICS.map(({ name, glyph }) => (
        <Card key={name}>
          <FeatureRow glyph={glyph} title={t(`privacy.topics.${name}.title`)} />
          <Text color="textMuted">{t(`privacy.topics.${name}.text`)}</Text>
        </Card>
      ))}
      {server && <OperatorNotice server={server} />}
    </Screen>
  );
}
