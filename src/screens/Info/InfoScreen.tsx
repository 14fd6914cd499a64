import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ArticleList } from '../../components/ArticleList';
import { ListCard } from '../../components/Card';
import { Carousel } from '../../components/Carousel';
import { History, Lock, Settings } from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { Illustration } from '../../components/Illustration';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';
import { TabTitle } from '../../components/screen/TabTitle';
import { Section } from '../../components/Section';
import { useContent } from '../../services/content/ContentContext';
import { useCompletedCount } from '../../services/queries/results';
import type { Article, ArticleGroup } from '../../utils/content';
import { DeleteAllDataRow } from './DeleteAllDataRow';
import { FeaturedArticle } from './FeaturedArticle';

export function InfoScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { articles } = useContent();
  const completedCount = useCompletedCount();
  const filterByGroup = (group: ArticleGroup): Article[] =>
    articles.filter(article => article.group === group);

  if (completedCount === undefined) {
    return <Screen />;
  }
  return (
    <Screen>
      <TabTitle title={t('tabs.Info')} />
      <Carousel>
        {filterByGroup('featured').map(article => (
          <FeaturedArticle key={article.id} article={article} />
        ))}
      </Carousel>
      <ArticleList articles={filterByGroup('background')}>
        <ListRow
          title={t('workAreas.title')}
          subtitle={t('workAreas.subtitle')}
          leading={<Illustration name="signpost" shape="tile" />}
          onPress={() => navigation.navigate('WorkAreas')}
        />
      </ArticleList>
      <Section title={t('info.help')}>
        <ArticleList articles={filterByGroup('help')} />
      </Section>
      <Section title={t('info.data')}>
        <ListCard>
          <ListRow
            title={t('privacy.title')}
            subtitle={t('privacy.subtitle')}
            leading={<IconTile glyph={Lock} />}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            title={t('history.title')}
            subtitle={t('history.savedCount', { count: completedCount })}
            leading={<IconTile glyph={History} />}
            onPress={() => navigation.navigate('History')}
          />
          <ListRow
            title={t('settings.title')}
            subtitle={t('settings.subtitle')}
            leading={<IconTile glyph={Settings} />}
            onPress={() => navigation.navigate('Settings')}
          />
          <DeleteAllDataRow completedCount={completedCount} />
        </ListCard>
      </Section>
    </Screen>
  );
}
