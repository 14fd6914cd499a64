import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { JOB_CONTEXTS, type JobContext } from '../utils/content';
import { ChipGroup } from './ChipGroup';

interface JobContextPickerProps {
  value: JobContext | null;
  onChange(value: JobContext | null): void;
}

/** The choice is optional, so a second tap clears it. */
export function JobContextPicker({ value, onChange }: JobContextPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipGroup
      label={t('settings.jobContext')}
      values={JOB_CONTEXTS}
      selectedValue={value}
      getLabel={jobContext => t(`jobContext.${jobContext}`)}
      onSelect={jobContext => onChange(jobContext === value ? null : jobContext)}
    />
  );
}
