import { screen } from '@testing-library/react-native';

import type { StubServer } from '../../../dev/stubServer/stubServer';
import { openInfoRow, pressControl } from '../../../dev/testing/actions';
import {
  consentToCompany,
  createSharingPhone,
  openShare,
  sendAndWaitForText,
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
  await phone.seedCompletedAssessment();
  await phone.restart();
  await openShare();
  await consentToCompany(teamCode);
  await pressControl('Send');
}

async function deleteSharedAssessment(): Promise<void> {
  await pressControl('Done');
  await openInfoRow('Past analyses');
  await pressControl(/^Delete the analysis/);
  await pressControl('Delete analysis');
}

describe('a second assessment for one team code', () => {
  it('is refused however the code is typed', async () => {
    await sendAndWaitForText('Sent');

    await shareNextAssessment('4trw-9hcd');

    expect(await screen.findByText(RESERVED_MESSAGE)).toBeOnTheScreen();
    expect(stub.requests).toHaveLength(1);
  });

  it('is refused after the shared assessment is deleted', async () => {
    await sendAndWaitForText('Sent');
    await deleteSharedAssessment();

    await shareNextAssessment();

    expect(await screen.findByText(RESERVED_MESSAGE)).toBeOnTheScreen();
  });

  it('is refused while the first is pending', async () => {
    phone.isConnected = false;
    await sendAndWaitForText('Pending');

    await shareNextAssessment();

    expect(await screen.findByText(RESERVED_MESSAGE)).toBeOnTheScreen();
  });

  it('is refused if a stopped request may have arrived', async () => {
    stub.setIntakeMode('storeThenDrop');
    await sendAndWaitForText('Pending');
    await pressControl('Stop trying');

    await shareNextAssessment();

    expect(await screen.findByText(RESERVED_MESSAGE)).toBeOnTheScreen();
  });

  it('is accepted if the stopped submission made no request', async () => {
    phone.isConnected = false;
    await sendAndWaitForText('Pending');
    await pressControl('Stop trying');

    await shareNextAssessment();

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
  });

  it('is accepted if the deleted assessment made no request', async () => {
    phone.isConnected = false;
    await sendAndWaitForText('Pending');
    await deleteSharedAssessment();

    await shareNextAssessment();

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
  });

  it('is accepted if the server refused the first', async () => {
    stub.setIntakeMode({ status: 422, body: '{"error":"unknown_code"}' });
    await sendAndWaitForText('Code not recognised');

    await shareNextAssessment();

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
  });
});
