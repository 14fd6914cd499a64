import { screen } from '@testing-library/react-native';

import { openInfoRow, openTab, pressControl } from '../../../dev/testing/actions';
import { CONTENT_BY_LANGUAGE } from '../../../dev/testing/content';
import { TestPhone } from '../../../dev/testing/TestPhone';
import { palettes } from '../../components/theme/tokens';
import { getById } from '../../utils/content';

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.create();
});

it("follows the device's language by default", async () => {
  phone.languageTags = ['de-AT'];

  await phone.launch();

  expect(screen.getByText('Deine Analyse')).toBeOnTheScreen();
});

it('keeps a response when the language changes in the middle of a block', async () => {
  await phone.seedOpenAssessment(4);
  await phone.launch();
  await pressControl('Continue');
  await pressControl('Often', 'radio');
  await pressControl('Close');

  await openInfoRow('Settings');
  await pressControl('Deutsch', 'radio');
  await pressControl('Zurück');
  await openTab('Analysis');
  await pressControl('Weiter');
  await pressControl('Zurück');

  expect(screen.getByText(CONTENT_BY_LANGUAGE.de.blocks[0]!.items[4]!.text)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Oft' })).toBeChecked();
});

it('keeps the dark appearance across a restart', async () => {
  await phone.launch();
  await openInfoRow('Settings');
  await pressControl('Dark', 'radio');

  await phone.restart();

  expect(screen.getByText('Your analysis')).toHaveStyle({ color: palettes.dark.text });
});

it('passes the appearance to the system', async () => {
  await phone.launch();
  await openInfoRow('Settings');

  await pressControl('Dark', 'radio');

  expect(phone.applyAppearance).toHaveBeenLastCalledWith('dark');
});

it('reorders the measures for a new job context', async () => {
  await phone.seedCompletedAssessment({ time_pressure: 5 });
  await phone.launch();
  await openInfoRow('Settings');

  await pressControl('Field', 'radio');
  await pressControl('Back');
  await openTab('Measures');

  const fieldMeasure = getById(CONTENT_BY_LANGUAGE.en.measures, 'field_day_prep');
  const firstCard = await screen.findByRole('button', { name: /^Start here/ });
  expect(firstCard).toHaveTextContent(new RegExp(fieldMeasure.title));
});

it('lists the licenses', async () => {
  await phone.launch();
  await openInfoRow('Settings');

  await pressControl('Licences');

  expect(await screen.findByText('Apache-2.0')).toBeOnTheScreen();
});
