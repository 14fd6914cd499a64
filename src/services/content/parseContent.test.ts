import { parseContent } from './parseContent';
import { translation } from './translations/de';

it('names an entity whose translation is missing', () => {
  const questionnaire = { ...translation.questionnaire, blocks: {} };

  expect(() => parseContent({ ...translation, questionnaire })).toThrow('"work_content"');
});

it('rejects an empty text', () => {
  const items = { ...translation.questionnaire.items, autonomy_1: '' };
  const questionnaire = { ...translation.questionnaire, items };

  expect(() => parseContent({ ...translation, questionnaire })).toThrow('autonomy_1');
});
