import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ArticleList } from '../../components/ArticleList';
import { Header } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { Text } from '../../components/Text';
import { useContent } from '../../services/content/ContentContext';
import { getById } from '../../utils/content';

export function WorkAreasScreen(): ReactElement {
  const { t } = useTranslation();
  const { articles, blocks } = useContent();
  // Each block's article has the ID of its block.
  const blockArticles = blocks.map(block => ({
    ...getById(articles, block.id),
    summary: block.category,
  }));
  return (
    <Screen header={<Header title={t('tabs.Info')} />}>
      <Text variant="title" role="heading">
        {t('workAreas.title')}
      </Text>
      <Text color="textMuted">{t('workAreas.lead')}</Text>
      <ArticleList articles={blockArticles} />
    </Screen>
  );
}
