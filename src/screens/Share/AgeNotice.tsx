import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { History } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { useDependencies } from '../../services/dependencies';
import { useResults } from '../../services/queries/results';
import { isOutdated, type CompletedAssessment } from '../../utils/assessment';

/** A phone shares one assessment per team code, so an old one would block the current one. */
export function AgeNotice({
  assessment,
}: {
  assessment: CompletedAssessment;
}): ReactElement | null {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const latestId = useResults(null)?.assessment.id;

  if (latestId !== undefined && latestId !== assessment.id) {
    return <Notice glyph={History} tone="development" text={t('share.age.earlier')} />;
  }
  if (isOutdated(assessment, clock.now())) {
    return <Notice glyph={History} tone="development" text={t('share.age.outdated')} />;
  }
  return null;
}
