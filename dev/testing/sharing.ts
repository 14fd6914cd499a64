import { screen } from '@testing-library/react-native';

import demo from '../server/demo.json';
import { startStubServer, type StubServer } from '../stubServer/stubServer';
import { openTab, pressControl, typeText } from './actions';
import { TestPhone } from './TestPhone';

/** Returns a phone with one completed assessment, and the stub server that it shares with. */
export async function createSharingPhone(): Promise<{ phone: TestPhone; stub: StubServer }> {
  const stub = await startStubServer();
  const phone = await TestPhone.create();
  phone.serverUrl = stub.url;
  await phone.seedCompletedAssessment({ time_pressure: 4.5 });
  return { phone, stub };
}

export async function openShare(): Promise<void> {
  await openTab('Results');
  await pressControl('Share');
}

export function consentToResearch(): Promise<void> {
  return pressControl('Share with research', 'switch');
}

export async function consentToCompany(teamCode = demo.teamCode): Promise<void> {
  await pressControl('Share with my company', 'switch');
  await typeText('Organisation code', demo.organizationCode);
  await typeText('Team code', teamCode);
}

export async function sendAndWaitForText(expectedText: string | RegExp): Promise<void> {
  await pressControl('Send');
  await screen.findAllByText(expectedText);
}
