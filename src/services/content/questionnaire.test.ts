import { CONTENT_BY_LANGUAGE, content } from '../../../dev/testing/content';
import catalog from '../../../server/submissions/catalog.json';

const items = content.blocks.flatMap(block => block.items);

it("matches the server's scale catalog", () => {
  const scales = content.scales.map(({ id, blockId, kind, personal }) => ({
    id,
    blockId,
    kind,
    personal,
  }));

  expect({ blockIds: content.blocks.map(block => block.id), scales }).toEqual(catalog);
});

it('has 88 items with distinct IDs', () => {
  expect(new Set(items.map(item => item.id)).size).toBe(88);
});

it.each(content.scales)('gives $id three plain items and one reversed', scale => {
  expect(scale.items.map(item => item.reversed).sort()).toEqual([false, false, false, true]);
});

it('never asks two items of one scale in a row', () => {
  expect(items.filter((item, index) => item.scaleId === items[index - 1]?.scaleId)).toEqual([]);
});

describe.each([
  ['en', /\b(not|no|never|rarely|sometimes|often|always|usually)\b|n’t/i],
  ['de', /\b(nicht|kein\w*|nie|selten|manchmal|oft|immer|meist\w*)\b/i],
] as const)('the %s items', (language, negationOrFrequency) => {
  const texts = CONTENT_BY_LANGUAGE[language].scales.flatMap(scale =>
    scale.items.map(item => item.text),
  );

  it('have at most 14 words', () => {
    expect(texts.filter(text => text.split(' ').length > 14)).toEqual([]);
  });

  it('have no negation and no frequency word', () => {
    expect(texts.filter(text => negationOrFrequency.test(text))).toEqual([]);
  });
});
