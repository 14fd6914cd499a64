import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import type { Article } from '../utils/content';
import { ListCard } from './Card';
import { Illustration } from './Illustration';
import { ListRow } from './ListRow';

interface ArticleListProps {
  articles: Article[];
  /** Rows that precede the articles. */
  children?: ReactNode;
}

export function ArticleList({ articles, children }: ArticleListProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ListCard>
      {children}
      {articles.map(article => (
        <ListRow
          key={article.id}
          title={article.title}
          subtitle={article.summary}
          leading={<Illustration name={article.illustration} shape="tile" />}
          onPress={() => navigation.navigate('Article', { articleId: article.id })}
        />
      ))}
    </ListCard>
  );
}
