import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ArrowLeftRight, Send } from '../../components/icons';
import { Row } from '../../components/Stack';
import { useCompletedCount } from '../../services/queries/results';

export function ResultsActions({ assessmentId }: { assessmentId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const completedCount = useCompletedCount() ?? 0;
  return (
    <Row wrap gap="md">
      {completedCount >= 2 && (
        <Button
          variant="secondary"
          glyph={ArrowLeftRight}
          label={t('compare.title')}
          onPress={() => navigation.navigate('Compare')}
          style={styles.button}
        />
      )}
      <Button
        variant="secondary"
        glyph={Send}
        label={t('results.share')}
        onPress={() => navigation.navigate('Share', { assessmentId })}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '47%' },
});
