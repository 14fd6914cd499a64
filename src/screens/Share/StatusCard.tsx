import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdaptiveRow } from '../../components/AdaptiveRow';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Check, Clock, RefreshCw } from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useRetrySubmission, useStopSubmission } from '../../services/queries/submissions';
import type { Submission } from '../../utils/submission';
import { TARGET_GLYPHS } from './targetGlyphs';

interface StatusCardProps {
  /** Sent or pending. */
  submission: Submission;
  isSending: boolean;
  onStop(): void;
}

export function StatusCard({ submission, isSending, onStop }: StatusCardProps): ReactElement {
  const { t } = useTranslation();
  const retry = useRetrySubmission();
  const { mutate: stopSubmission } = useStopSubmission();
  const { payload, status, reason } = submission;

  const handleStop = (): void => {
    onStop();
    stopSubmission(payload);
  };

  return (
    <Card>
      <AdaptiveRow leading={<IconTile glyph={TARGET_GLYPHS[payload.target]} />}>
        <Row wrap spread gap="xs">
          <Text variant="bodyStrong">{t(`share.${payload.target}.name`)}</Text>
          {status === 'sent' ? (
            <Badge tone="buffer" glyph={Check} label={t('share.status.sent')} />
          ) : (
            <Badge tone="neutral" glyph={Clock} label={t('share.status.pending')} />
          )}
        </Row>
        <Text variant="caption" color="textMuted">
          {status === 'pending' ? t(`share.reason.${reason}`) : t(`share.${payload.target}.sent`)}
        </Text>
        {payload.target === 'company' && (
          <Text variant="caption" color="textMuted">
            {t('share.codes', { orgCode: payload.orgCode, teamCode: payload.teamCode })}
          </Text>
        )}
      </AdaptiveRow>
      {status === 'sent' && payload.target === 'company' && (
        <Text variant="caption" color="textMuted">
          {t('share.nextSurvey')}
        </Text>
      )}
      {status === 'pending' && (
        <>
          <Text variant="caption" color="textMuted">
            {t(`share.hint.${reason}`)}
          </Text>
          <Column gap="xs">
            <Button
              glyph={RefreshCw}
              label={t('share.retry')}
              disabled={isSending}
              busy={retry.isPending}
              onPress={() => retry.mutate(payload)}
            />
            <Button
              variant="plain"
              label={t('share.stop')}
              disabled={isSending}
              onPress={handleStop}
            />
          </Column>
        </>
      )}
    </Card>
  );
}
