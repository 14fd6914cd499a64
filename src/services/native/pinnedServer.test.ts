import axios from 'axios';
import { initializeSslPinning } from 'react-native-ssl-public-key-pinning';

import type { Payload } from '../../utils/submission';
import { createPinnedServer } from './pinnedServer';

jest.mock('react-native-ssl-public-key-pinning', () => ({ initializeSslPinning: jest.fn() }));

const config = {
  serverUrl: 'https://www.example.org:8443',
  primaryKeyPin: `${'A'.repeat(43)}=`,
  backupKeyPin: `${'B'.repeat(43)}=`,
  operatorName: 'Example Operator',
  privacyPolicyUrl: 'https://example.org/privacy',
};

const payload = { target: 'research' } as Payload;

// Replaces the transport of axios, so that no request leaves the process.
const sendRequest = jest.fn();
axios.defaults.adapter = sendRequest;

beforeEach(() => {
  sendRequest.mockReset().mockRejectedValue(new axios.AxiosError('Network Error'));
  jest.mocked(initializeSslPinning).mockReset().mockResolvedValue();
});

it('pins both keys for the exact host name, with no expiration date', async () => {
  await createPinnedServer(config).intakeClient.submit(payload);

  expect(initializeSslPinning).toHaveBeenCalledWith({
    'www.example.org': { publicKeyHashes: [config.primaryKeyPin, config.backupKeyPin] },
  });
});

it('sends a request only after pinning is initialized', async () => {
  let finishInitialization = () => {};
  jest
    .mocked(initializeSslPinning)
    .mockReturnValue(new Promise(resolve => (finishInitialization = resolve)));

  const submission = createPinnedServer(config).intakeClient.submit(payload);
  await new Promise(resolve => setImmediate(resolve));
  expect(sendRequest).not.toHaveBeenCalled();

  finishInitialization();
  await submission;
  expect(sendRequest).toHaveBeenCalledTimes(1);
});

it('sends no request after a failed initialization, including on a retry', async () => {
  jest.mocked(initializeSslPinning).mockRejectedValueOnce(new Error('invalid pin'));
  const { intakeClient } = createPinnedServer(config);

  await intakeClient.submit(payload);
  await intakeClient.submit(payload);

  expect(sendRequest).not.toHaveBeenCalled();
});

it('serves clips from the configured server', () => {
  expect(createPinnedServer(config).mediaBaseUrl).toBe('https://www.example.org:8443/media');
});
