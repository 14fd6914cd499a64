import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import demo from '../../../dev/server/demo.json';
import type { StubServer } from '../../../dev/stubServer/stubServer';
import { flushUpdates, openTab, pressControl, typeText } from '../../../dev/testing/actions';
import {
  consentToCompany,
  consentToResearch,
  createSharingPhone,
  openShare,
  sendAndWaitForText,
} from '../../../dev/testing/sharing';
import type { TestPhone } from '../../../dev/testing/TestPhone';

let phone: TestPhone;
let stub: StubServer;

beforeEach(async () => {
  ({ phone, stub } = await createSharingPhone());
  await phone.launch();
  await openShare();
});

afterEach(() => stub.close());

it('keeps the sent status across a restart', async () => {
  await consentToResearch();
  await sendAndWaitForText('Sent');

  await phone.restart();
  await openShare();

  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

it('announces the outcome', async () => {
  await consentToResearch();

  await sendAndWaitForText('Done');
  await flushUpdates();

  expect(phone.screenReader.announce).toHaveBeenLastCalledWith('Thank you for sharing');
});

it('disables Send while sending', async () => {
  stub.setIntakeMode('slow');
  await consentToResearch();

  await pressControl('Send');

  expect(screen.getByRole('button', { name: 'Sending…' })).toBeDisabled();
  await screen.findByText('Sent');
});

it('sends nothing if the consent cannot be stored', async () => {
  await consentToResearch();
  phone.shouldFailWrite = () => true;

  await sendAndWaitForText(/That wasn’t saved/);

  expect(stub.requests).toEqual([]);
});

it('shows a failure message for status 400', async () => {
  stub.setIntakeMode({ status: 400, body: '{"error":"invalid"}' });
  await consentToResearch();

  await sendAndWaitForText('Failed');

  expect(screen.getByText('The server didn’t accept this')).toBeOnTheScreen();
});

describe('an unknown code', () => {
  beforeEach(async () => {
    await consentToCompany('WRONG');
    await sendAndWaitForText('Code not recognised');
  });

  it('fails the submission (acceptance check 9)', async () => {
    expect(await phone.database.query('SELECT status FROM submissions')).toEqual([
      { status: 'failed' },
    ]);
    expect(screen.getByText('Failed')).toBeOnTheScreen();
  });

  it('can be corrected after a restart', async () => {
    await phone.restart();
    await openShare();

    await typeText('Team code', demo.teamCode);
    await sendAndWaitForText('Sent');

    expect(stub.storedSubmissionIds.size).toBe(1);
  });
});

describe('sending while offline', () => {
  beforeEach(async () => {
    phone.isConnected = false;
    act(() => onlineManager.setOnline(false));
    await consentToResearch();
    await sendAndWaitForText('Pending');
    phone.isConnected = true;
  });

  afterEach(() => act(() => onlineManager.setOnline(true)));

  it('leaves the submission pending (acceptance check 10)', async () => {
    expect(await phone.database.query('SELECT status FROM submissions')).toEqual([
      { status: 'pending' },
    ]);
  });

  it('offers a retry (acceptance check 10)', () => {
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('sends nothing on reconnect', async () => {
    act(() => onlineManager.setOnline(true));
    await flushUpdates();

    expect(stub.requests).toEqual([]);
  });

  it('sends nothing on the next launch', async () => {
    await phone.restart();
    await openShare();

    expect(stub.requests).toEqual([]);
  });

  it('is shown on Results', async () => {
    await phone.restart();

    await openTab('Results');

    expect(await screen.findByText('A submission is pending')).toBeOnTheScreen();
  });

  it('is sent on Retry', async () => {
    await pressControl('Retry');

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
  });

  it('withdraws the consent on Stop trying', async () => {
    await pressControl('Stop trying');

    expect(await screen.findByRole('switch', { name: 'Share with research' })).not.toBeChecked();
  });
});

describe('a reply that is lost after the server stored the row', () => {
  beforeEach(async () => {
    stub.setIntakeMode('storeThenDrop');
    await consentToCompany();
    await sendAndWaitForText('Pending');
    stub.setIntakeMode('normal');
  });

  async function retryAfterRestart(): Promise<void> {
    await phone.restart();
    await openShare();
    await pressControl('Retry');
    await screen.findByText('Sent');
  }

  it('is retried with the same bytes', async () => {
    await retryAfterRestart();

    expect(stub.requests[1]?.body).toBe(stub.requests[0]?.body);
  });

  it('leaves one row after a retry', async () => {
    await retryAfterRestart();

    expect(stub.storedSubmissionIds.size).toBe(1);
  });

  it('makes the codes read-only after Stop trying', async () => {
    await pressControl('Stop trying');

    await pressControl('Share with my company', 'switch');

    expect(screen.getByLabelText('Team code')).toHaveProp('readOnly', true);
  });

  it('leaves one row when shared again after Stop trying', async () => {
    await pressControl('Stop trying');
    await phone.restart();
    await openShare();

    await consentToCompany();
    await sendAndWaitForText('Sent');

    expect(stub.storedSubmissionIds.size).toBe(1);
  });
});

it('shows the codes of a pending submission', async () => {
  phone.isConnected = false;
  await consentToCompany('4trw 9hcx');

  await sendAndWaitForText('Pending');

  expect(screen.getByText(/^Codes: .* 4TRW9HCX$/)).toBeOnTheScreen();
});
