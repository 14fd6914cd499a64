import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { Button } from '../../components/Button';
import { Lock } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { OperatorNotice } from '../../components/OperatorNotice';
import { Screen } from '../../components/screen/Screen';
import { ScrollReset } from '../../components/screen/ScrollReset';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import type { Server } from '../../services/dependencies';
import { useFormatters } from '../../services/localization/LocalizationProvider';
import { useIsSending } from '../../services/queries/submissions';
import type { Results } from '../../utils/results';
import { canConsent, findSubmission, TARGETS, type Submission } from '../../utils/submission';
import { AgeNotice } from './AgeNotice';
import { ConsentCard } from './ConsentCard';
import { PayloadPreview } from './PayloadPreview';
import { StatusCard } from './StatusCard';
import { StatusHeadline } from './StatusHeadline';
import { useShareForm } from './useShareForm';

interface ShareFormProps {
  header: ReactElement;
  server: Server;
  results: Results;
  submissions: Submission[];
}

export function ShareForm({ header, server, results, submissions }: ShareFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { form, payloads, sendPayloads, attemptCount } = useShareForm(results, submissions);
  const isSending = useIsSending() || form.formState.isSubmitting;
  const codeFieldsRef = useRef<View>(null);
  const date = formatDate(results.assessment.completedLocalTime);
  const showsForm = payloads.length > 0 || submissions.every(canConsent);

  return (
    <Screen
      header={header}
      footer={
        showsForm ? (
          <Button
            label={t(isSending ? 'share.sending' : 'share.send')}
            disabled={payloads.length === 0}
            busy={isSending}
            onPress={sendPayloads}
          />
        ) : (
          <Button variant="secondary" label={t('common.done')} onPress={navigation.goBack} />
        )
      }
    >
      {/* The code fields stay mounted after an attempt only if it failed. */}
      <ScrollReset resetKey={attemptCount} visibleRef={codeFieldsRef} />
      <StatusHeadline submissions={submissions} compact={showsForm} isSending={isSending} />
      {showsForm && (
        <Text variant="caption" color="textMuted">
          {t('share.lead', { date })}
        </Text>
      )}
      {canConsent(findSubmission(submissions, 'company')) && showsForm && (
        <AgeNotice assessment={results.assessment} />
      )}
      {TARGETS.map(target => {
        const submission = findSubmission(submissions, target);
        return submission && !canConsent(submission) ? (
          <StatusCard
            key={target}
            submission={submission}
            isSending={isSending}
            onStop={() => form.setValue(target, false)}
          />
        ) : (
          <ConsentCard
            key={target}
            target={target}
            control={form.control}
            submission={submission}
            disabled={isSending}
            codeFieldsRef={codeFieldsRef}
          />
        );
      })}
      {!showsForm && submissions.every(({ status }) => status === 'sent') && (
        <Text variant="caption" color="textMuted" centered>
          {t('share.analysisDate', { date })}
        </Text>
      )}
      {showsForm && (
        <Section title={t('share.preview.title')}>
          {payloads.length === 0 && <Text color="textMuted">{t('share.preview.empty')}</Text>}
          {payloads.map(payload => (
            <PayloadPreview key={payload.target} payload={payload} />
          ))}
          <Notice glyph={Lock} text={t('share.neverSent')} />
          <OperatorNotice server={server} />
        </Section>
      )}
    </Screen>
  );
}
