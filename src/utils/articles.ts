import type { Article, HelpLine } from './content';

const WORDS_PER_MINUTE = 150;

export function countArticleWords({ lead, sections }: Article): number {
  const texts = sections.flatMap(({ heading, paragraphs, bullets = [] }) => [
    heading,
    ...paragraphs,
    ...bullets,
  ]);
  return [lead, ...texts].join(' ').split(/\s+/).length;
}

export function calculateReadingMinutes(article: Article): number {
  return Math.ceil(countArticleWords(article) / WORDS_PER_MINUTE);
}

export function sortHelpLines(helpLines: HelpLine[], deviceRegionCode: string): HelpLine[] {
  return [
    ...helpLines.filter(({ regionCode }) => regionCode === deviceRegionCode),
    ...helpLines.filter(({ regionCode }) => regionCode !== deviceRegionCode),
  ];
}
