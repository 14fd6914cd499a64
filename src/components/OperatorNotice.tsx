import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Server } from '../services/dependencies';
import { Button } from './Button';
import { ExternalLink } from './icons';
import { Column } from './Stack';
import { Text } from './Text';
import { useOpenUrl } from './useOpenUrl';

/** Names who receives shared data. */
export function OperatorNotice({ server }: { server: Server }): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <Column>
      <Text variant="caption" color="textMuted" centered>
        {t('privacy.operator', { operatorName: server.operatorName })}
      </Text>
      <Button
        variant="plain"
        label={t('privacy.policy')}
        trailingGlyph={ExternalLink}
        onPress={() => openUrl(server.privacyPolicyUrl)}
      />
    </Column>
  );
}
