import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Illustration } from '../../components/Illustration';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme/tokens';
import { Touchable } from '../../components/Touchable';
import { calculateReadingMinutes } from '../../utils/articles';
import type { Article } from '../../utils/content';

export function FeaturedArticle({ article }: { article: Article }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card flush style={styles.card}>
      <Touchable onPress={() => navigation.navigate('Article', { articleId: article.id })}>
        <Illustration name={article.illustration} shape="banner" style={styles.illustration} />
        <View style={styles.labels}>
          <Text variant="bodyStrong">{article.title}</Text>
          <Text variant="caption" color="textMuted">
            {t('article.readingTime', { minutes: calculateReadingMinutes(article) })}
          </Text>
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: 260 },
  illustration: { aspectRatio: 1.6 },
  labels: { gap: 2, paddingHorizontal: 14, paddingVertical: spacing.md },
});
