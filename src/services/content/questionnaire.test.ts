import { ALL_ITEMS, CONTENT_BY_LANGUAGE, content } from '../../../dev/testing/content';
import catalog from '../../../server/submissions/catalog.json';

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
  expect(new Set(ALL_ITEMS.map(item => item.id)).size).toBe(88);
});

it.each(content.scales)('gives $id one reversed item out of four', scale => {
  expect(scale.items.map(item => item.reversed).sort()).toEqual([false, false, false, true]);
});

it('has no consecutive items of one scale', () => {
  expect(ALL_ITEMS.filter((item, index) => item.scaleId === ALL_ITEMS[index - 1]?.scaleId)).toEqual(
    [],
  );
});

describe.each([
  ['en', /\b(not|no|never)\b|n’t/i, /\b(rarely|sometimes|often|always|usually)\b/i],
  ['de', /\b(nicht|kein\w*|nie)\b/i, /\b(selten|manchmal|oft|immer|meist\w*)\b/i],
] as const)('the %s items', (language, negationPattern, frequencyPattern) => {
  const texts = CONTENT_BY_LANGUAGE[language].scales.flatMap(scale =>
    scale.items.map(item => item.text),
  );

  it('have at most 14 words', () => {
    expect(texts.filter(text => text.split(' ').length > 14)).toEqual([]);
  });

  it('have no negation', () => {
    expect(texts.filter(text => negationPattern.test(text))).toEqual([]);
  });

  it('have no frequency word', () => {
    expect(texts.filter(text => frequencyPattern.test(text))).toEqual([]);
  });
});
