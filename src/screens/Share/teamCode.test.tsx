import { screen } from '@testing-library/react-native';

import type { StubServer } from '../../../dev/stubServer/stubServer';
import { openInfoRow, press } from '../../../dev/testing/actions';
import {
  consentToCompany,
  createSharingPhone,
  openShare,
  sendUntil,
} from '../../../dev/testing/sharing';
import type { TestPhone } from '../../../dev/testing/TestPhone';

const RESERVED_MESSAGE = /already shared an analysis with this team code/;

let phone: TestPhone;
let stub: StubServer;

beforeEach(async () => {
  ({ phone, stub } = await createSharingPhone());
  await phone.launch();
  await openShare();
  await consentToCompany();
});

afterEach(() => stub.close());

async function shareNextAssessment(teamCode?: string): Promise<void> {
  phone.isConnected = true;
  stub.setIntakeMode('normal');
  await phone.seedCompleted();
  await phone.restart();
  await openShare();
  await consentToCompany(teamCode);
  await press('Send');
}

async function deleteSharedAssessment(): Promise<void> {
  await press('Done');
  await openInfoRow('Past analyses');
  await press(/^Delete the analysis/);
  await press('Delete analysis');
}

it('refuses a second assessment for one team code, however it is typed', async () => {
  await sendUntil('Sent');

  await shareNextAssessment('4trw-9hcd');

  expect(await screen.findByText(RESERVED_MESSAGE)).toBeOnTheScreen();
  expect(stub.requests).toHaveLength(1);
});

it('refuses it after the shared assessment is deleted', async () => {
  await sendUntil('Sent');
  await deleteSharedAssessment();

  await shareNextAssessment();

  expect(await screen.findByText(RESERVED_MESSAGE)).toBeOnTheScreen();
});

it('refuses it while the first is pending', async () => {
  phone.isConnected = false;
  await sendUntil('Pending');

  await shareNextAssessment();

  expect(await screen.findByText(RESERVED_MESSAGE)).toBeOnTheScreen();
});

it('refuses it if a stopped request may have arrived', async () => {
  stub.setIntakeMode('storeThenDrop');
  await sendUntil('Pending');
  await press('Stop trying');

  await shareNextAssessment();

  expect(await screen.findByText(RESERVED_MESSAGE)).toBeOnTheScreen();
});

it('accepts it if the stopped submission never left the phone', async () => {
  phone.isConnected = false;
  await sendUntil('Pending');
  await press('Stop trying');

  await shareNextAssessment();

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

it('accepts it if the deleted assessment never left the phone', async () => {
  phone.isConnected = false;
  await sendUntil('Pending');
  await deleteSharedAssessment();

  await shareNextAssessment();

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

it('accepts it if the server refused the first', async () => {
  stub.setIntakeMode({ status: 422, body: '{"error":"unknown_code"}' });
  await sendUntil('Code not recognised');

  await shareNextAssessment();

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});
