import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Illustration } from '../../components/Illustration';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme/tokens';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { Submission } from '../../utils/submission';

type Headline = 'sent' | 'pending' | 'failed' | 'sentAndPending' | 'sentAndFailed';

function selectHeadline(submissions: Submission[]): Headline {
  const statuses = submissions.map(({ status }) => status);
  const hasSent = statuses.includes('sent');
  if (statuses.includes('failed')) {
    return hasSent ? 'sentAndFailed' : 'failed';
  }
  if (statuses.includes('pending')) {
    return hasSent ? 'sentAndPending' : 'pending';
  }
  return 'sent';
}

interface StatusHeadlineProps {
  submissions: Submission[];
  /** Omits the illustration, to leave room for the form. */
  compact: boolean;
  isSending: boolean;
}

export function StatusHeadline({
  submissions,
  compact,
  isSending,
}: StatusHeadlineProps): ReactElement | null {
  const { t } = useTranslation();
  const activeSubmissions = submissions.filter(({ reason }) => reason !== 'stopped');
  const headline =
    activeSubmissions.length > 0 ? t(`share.headline.${selectHeadline(activeSubmissions)}`) : null;
  const reasons = activeSubmissions.flatMap(({ reason }) =>
    reason && reason !== 'stopped' ? t(`share.reason.${reason}`) : [],
  );
  useAnnouncement(isSending ? t('share.sending') : headline && [headline, ...reasons].join('. '));

  if (headline === null) {
    return null;
  }
  return (
    <Column gap="lg" style={!compact && styles.spacious}>
      {!compact && <Illustration name="socialRelations" shape="circle" />}
      <Text variant="title" role="heading" centered={!compact}>
        {headline}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  spacious: { paddingVertical: spacing.sm },
});
