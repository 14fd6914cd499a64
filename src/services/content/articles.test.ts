import { CONTENT_BY_LANGUAGE, content } from '../../../dev/testing/content';
import { countArticleWords } from '../../utils/articles';
import { getById } from '../../utils/content';

it.each(Object.entries(CONTENT_BY_LANGUAGE))('has 250 to 500 words per %s article', (_, texts) => {
  const wordCounts = texts.articles.map(countArticleWords);

  expect(Math.min(...wordCounts)).toBeGreaterThanOrEqual(250);
  expect(Math.max(...wordCounts)).toBeLessThanOrEqual(500);
});

it('has an article for every scale', () => {
  const linkedIds = new Set(content.articles.flatMap(({ scaleIds = [] }) => scaleIds));

  expect(linkedIds).toEqual(new Set(content.scales.map(scale => scale.id)));
});

it('links incivility to the article on getting help', () => {
  expect(getById(content.articles, 'getting_help').scaleIds).toContain('incivility');
});
