import { screen } from '@testing-library/react-native';

import { openInfoRow, openTab, pressControl, pressInSheet } from '../../../dev/testing/actions';
import { createTestCompanyPayload } from '../../../dev/testing/payloads';
import { listNonEmptyTables } from '../../../dev/testing/testDatabase';
import { TestPhone } from '../../../dev/testing/TestPhone';
import { saveCheckedIndexes } from '../../services/database/checkedSteps';
import { addFavorite } from '../../services/database/favorites';
import { saveReflection } from '../../services/database/reflections';
import { saveConsent } from '../../services/database/submissions';

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.create();
  const { database, now } = phone;
  const id = await phone.seedCompletedAssessment();
  await saveReflection(database, id, { blockId: 'work_content', text: 'A note' }, now);
  await saveConsent(database, id, [createTestCompanyPayload()], now);
  await saveCheckedIndexes(database, 'plan_your_day', [0]);
  await addFavorite(database, 'plan_your_day', now);
  await phone.launch();
});

async function deleteAllData(): Promise<void> {
  await openInfoRow('Delete all data');
  await pressInSheet('Delete all data?', 'Delete all data');
}

describe('deleting all data (acceptance check 11)', () => {
  beforeEach(async () => {
    await deleteAllData();
  });

  it('returns to Welcome', async () => {
    expect(await screen.findByText('Get started')).toBeOnTheScreen();
  });

  it('leaves no records', async () => {
    await screen.findByText('Get started');

    expect(await listNonEmptyTables(phone.database)).toEqual([]);
  });
});

it('shows no cached results after deleting all data', async () => {
  await openTab('Results');
  await deleteAllData();

  await pressControl('Get started');
  await openTab('Results');

  expect(await screen.findByText(/^Complete all five blocks to see/)).toBeOnTheScreen();
});

it('resets the filters after deleting all data', async () => {
  await openTab('Results');
  await pressControl('Demands', 'radio');
  await deleteAllData();
  await pressControl('Get started');
  await phone.seedCompletedAssessment();
  // Starting an assessment makes the app read the seeded one.
  await pressControl('Start');
  await pressControl('Close');

  await openTab('Results');

  expect(await screen.findByRole('radio', { name: 'Resources' })).toBeChecked();
});

it('empties no table if deleting is declined', async () => {
  const expectedTableNames = await listNonEmptyTables(phone.database);
  await openInfoRow('Delete all data');

  await pressControl('Keep my data');

  expect(await listNonEmptyTables(phone.database)).toEqual(expectedTableNames);
});

it('shows an alert if deleting fails', async () => {
  phone.shouldFailWrite = () => true;

  await deleteAllData();

  expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t be deleted/);
});
