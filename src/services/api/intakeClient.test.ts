import { startStubServer, type StubServer } from '../../../dev/stubServer/stubServer';
import { createTestCompanyPayload, createTestResearchPayload } from '../../../dev/testing/payloads';
import { createIntakeClient } from './intakeClient';

const PAYLOAD = createTestResearchPayload();

let stub: StubServer;

beforeEach(async () => {
  stub = await startStubServer();
});

afterEach(() => stub.close());

it('reports a receipt as stored', async () => {
  expect(await createIntakeClient({ baseUrl: stub.url }).submit(PAYLOAD)).toBe('stored');
});

it('reports an unknown code', async () => {
  const payload = createTestCompanyPayload(undefined, 'UNKNOWN');

  expect(await createIntakeClient({ baseUrl: stub.url }).submit(payload)).toBe('unknown_code');
});

it.each([
  [200, '<html>Sign in to this network</html>', 'unreachable'],
  [201, '<html></html>', 'unreachable'],
  [201, '{"submissionId":"another"}', 'unreachable'],
  [408, '', 'unreachable'],
  [429, '{"error":"throttled"}', 'unreachable'],
  [500, '', 'unreachable'],
  [503, '{"error":"unknown_code"}', 'unreachable'],
  [400, '{"error":"invalid"}', 'rejected'],
  [403, '', 'rejected'],
  [422, '{"error":"other"}', 'rejected'],
])('reports status %d with body %j as %s', async (status, body, expectedOutcome) => {
  stub.setIntakeMode({ status, body });

  expect(await createIntakeClient({ baseUrl: stub.url }).submit(PAYLOAD)).toBe(expectedOutcome);
});

it('reports a dropped connection as unreachable', async () => {
  stub.setIntakeMode('dropConnection');

  expect(await createIntakeClient({ baseUrl: stub.url }).submit(PAYLOAD)).toBe('unreachable');
});

it('reports a timeout as unreachable', async () => {
  stub.setIntakeMode('hang');

  const outcome = await createIntakeClient({ baseUrl: stub.url, timeoutMs: 50 }).submit(PAYLOAD);

  expect(outcome).toBe('unreachable');
});

it('makes no request if the transport cannot be prepared', async () => {
  const prepareTransport = (): Promise<void> => Promise.reject(new Error('pinning failed'));

  await createIntakeClient({ baseUrl: stub.url, prepareTransport }).submit(PAYLOAD);

  expect(stub.requests).toEqual([]);
});

it('sends a constant User-Agent', async () => {
  await createIntakeClient({ baseUrl: stub.url }).submit(PAYLOAD);

  expect(stub.requests[0]?.headers['user-agent']).toBe('Leeway');
});
