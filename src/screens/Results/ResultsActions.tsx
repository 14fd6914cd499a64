import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EqualColumns } from '../../components/EqualColumns';
import { ArrowLeftRight, Send } from '../../components/icons';
import { useCompletedCount } from '../../services/queries/results';

export function ResultsActions({ assessmentId }: { assessmentId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const completedCount = useCompletedCount() ?? 0;
  return (
    <EqualColumns minColumnWidth={150}>
      {completedCount >= 2 && (
        <Button
          variant="secondary"
          glyph={ArrowLeftRight}
          label={t('compare.title')}
          onPress={() => navigation.navigate('Compare')}
        />
      )}
      <Button
        variant="secondary"
        glyph={Send}
        label={t('results.share')}
        onPress={() => navigation.navigate('Share', { assessmentId })}
      />
    </EqualColumns>
  );
}
