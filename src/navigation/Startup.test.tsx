import { screen } from '@testing-library/react-native';

import { openTab, pressControl } from '../../dev/testing/actions';
import { TestPhone } from '../../dev/testing/TestPhone';

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.create();
  await phone.seedCompletedAssessment();
});

it('hides the splash screen once the first screen is ready', async () => {
  await phone.launch();

  expect(phone.splashScreen.hide).toHaveBeenCalledTimes(1);
});

it('hides the splash screen to show a failure', async () => {
  phone.failsToOpen = true;

  await phone.launch();

  expect(phone.splashScreen.hide).toHaveBeenCalledTimes(1);
});

describe('a database that fails to open', () => {
  beforeEach(async () => {
    phone.failsToOpen = true;
    await phone.launch();
  });

  it('is reported to the user', () => {
    expect(screen.getByText('We can’t open your data')).toBeOnTheScreen();
  });

  it('opens with its data unchanged on a retry', async () => {
    phone.failsToOpen = false;

    await pressControl('Try again');

    expect(await screen.findByText('All five blocks done')).toBeOnTheScreen();
  });
});

it('asks for an update if the database is from a newer version', async () => {
  await phone.database.query('PRAGMA user_version = 999');

  await phone.launch();

  expect(screen.getByText('Please update Leeway')).toBeOnTheScreen();
});

describe('an error while rendering a screen', () => {
  beforeEach(async () => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    await phone.launch();
    phone.failsToRead = true;
    await openTab('Info');
  });

  afterEach(() => jest.mocked(console.error).mockRestore());

  it('reaches the error boundary', async () => {
    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  });

  it('is recovered from by a retry', async () => {
    phone.failsToRead = false;

    await pressControl('Try again');

    expect(await screen.findByText('Your data')).toBeOnTheScreen();
  });
});
