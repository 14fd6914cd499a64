import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Illustration } from '../../components/Illustration';
import { Header } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { Section } from '../../components/Section';
import { Column, Fill, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { createStylesHook } from '../../components/theme/ThemeProvider';
import { radius } from '../../components/theme/tokens';
import { useContent } from '../../services/content/ContentContext';
import { calculateReadingMinutes } from '../../utils/articles';
import { getById, type ArticleSection } from '../../utils/content';
import { HelpLines } from './HelpLines';

function TextSection({ section }: { section: ArticleSection }): ReactElement {
  const styles = useStyles();
  return (
    <Section title={section.heading}>
      {section.paragraphs.map(paragraph => (
        <Text key={paragraph} variant="reading">
          {paragraph}
        </Text>
      ))}
      {section.bullets?.map(bullet => (
        <Row key={bullet} alignTop gap="md">
          <View style={styles.bullet} />
          <Fill>
            <Text variant="reading">{bullet}</Text>
          </Fill>
        </Row>
      ))}
    </Section>
  );
}

export function ArticleScreen({ route }: StaticScreenProps<{ articleId: string }>): ReactElement {
  const { t } = useTranslation();
  const article = getById(useContent().articles, route.params.articleId);
  return (
    <Screen header={<Header title={t('tabs.Info')} />}>
      <Illustration name={article.illustration} shape="hero" />
      <Column gap="xs">
        <Text variant="label" color="textMuted">
          {t('article.readingTime', { minutes: calculateReadingMinutes(article) })}
        </Text>
        <Text variant="title" role="heading">
          {article.title}
        </Text>
      </Column>
      <Text variant="reading" color="textMuted">
        {article.lead}
      </Text>
      {article.helpLinePosition === 'top' && <HelpLines />}
      {article.sections.map(section => (
        <TextSection key={section.heading} section={section} />
      ))}
      {article.helpLinePosition === 'bottom' && <HelpLines />}
      {article.sources && (
        <Section title={t('article.sources')}>
          {article.sources.map(source => (
            <Text key={source} selectable variant="caption" color="textMuted">
              {source}
            </Text>
          ))}
        </Section>
      )}
    </Screen>
  );
}

const useStyles = createStylesHook(colors => ({
  bullet: {
    width: 6,
    height: 6,
    marginTop: 11,
    marginLeft: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
