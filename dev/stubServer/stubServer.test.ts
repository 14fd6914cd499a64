import demo from '../server/demo.json';
import { SLOW_DELAY_MS, startStubServer, type StubServer } from './stubServer';

const submissionId = 'V1StGXR8_Z5jdHi6B-myT';
let server: StubServer;

beforeEach(async () => {
  server = await startStubServer();
});

afterEach(() => server.close());

function postSubmission(fields: object = {}) {
  const body = JSON.stringify({ submissionId, target: 'research', ...fields });
  return fetch(`${server.url}/submissions`, { method: 'POST', body });
}

function getClip(mediaRef: string, headers: Record<string, string> = {}) {
  return fetch(`${server.url}/media/${mediaRef}`, { headers });
}

describe('intake', () => {
  it('stores a company submission with the demo codes', async () => {
    const codes = { orgCode: demo.organizationCode, teamCode: demo.teamCode };

    const response = await postSubmission({ target: 'company', ...codes });

    expect([response.status, await response.json()]).toEqual([201, { submissionId }]);
    expect([...server.storedSubmissionIds]).toEqual([submissionId]);
  });

  it('refuses other codes', async () => {
    const response = await postSubmission({ target: 'company', orgCode: 'A', teamCode: 'C' });

    expect([response.status, await response.json()]).toEqual([422, { error: 'unknown_code' }]);
    expect(server.storedSubmissionIds.size).toBe(0);
  });

  it('records the raw body', async () => {
    await postSubmission();

    const body = `{"submissionId":"${submissionId}","target":"research"}`;
    expect(server.requests).toMatchObject([{ method: 'POST', path: '/submissions', body }]);
  });

  it('delays the response in slow mode', async () => {
    server.setIntakeMode('slow');
    const startTime = Date.now();

    await postSubmission();

    expect(Date.now() - startTime).toBeGreaterThan(SLOW_DELAY_MS * 0.9);
  });

  it('sends no response in hang mode', async () => {
    server.setIntakeMode('hang');
    const timeout = new Promise(resolve => setTimeout(resolve, 100, 'timeout'));

    expect(await Promise.race([postSubmission(), timeout])).toBe('timeout');
  });

  it.each([
    ['dropConnection', 0],
    ['storeThenDrop', 1],
  ] as const)('fails the request in %s mode, with %i stored', async (mode, expectedCount) => {
    server.setIntakeMode(mode);

    await expect(postSubmission()).rejects.toThrow('fetch failed');
    expect(server.storedSubmissionIds.size).toBe(expectedCount);
  });

  it('sends a fixed response', async () => {
    server.setIntakeMode({ status: 200, body: '<h1>Hotel Wi-Fi</h1>' });

    const response = await postSubmission();

    expect([response.status, await response.text()]).toEqual([200, '<h1>Hotel Wi-Fi</h1>']);
  });
});

describe('media', () => {
  it.each([
    ['any.m4a', 'audio/mp4'],
    ['any.mp4', 'video/mp4'],
  ])('serves %s as %s', async (mediaRef, expectedContentType) => {
    const response = await getClip(mediaRef);

    expect(response.headers.get('Content-Type')).toBe(expectedContentType);
  });

  it('serves a byte range', async () => {
    const response = await getClip('any.mp4', { Range: 'bytes=4-7' });

    expect([response.status, await response.text()]).toEqual([206, 'ftyp']);
  });

  it('responds with 404 in notFound mode', async () => {
    server.setMediaMode('notFound');

    expect((await getClip('any.m4a')).status).toBe(404);
  });

  it('fails the request in dropConnection mode', async () => {
    server.setMediaMode('dropConnection');

    await expect(getClip('any.m4a')).rejects.toThrow('fetch failed');
  });
});
