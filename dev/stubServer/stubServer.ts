import { once } from 'node:events';
import { createServer } from 'node:http';
import type { IncomingHttpHeaders, IncomingMessage, ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers';

import { respondWithClip } from './clipResponse';
import { processSubmission } from './intake';
import { sendJson } from './sendJson';

export const SLOW_DELAY_MS = 1_000;

type NetworkMode = 'normal' | 'slow' | 'hang' | 'dropConnection';
type IntakeMode = NetworkMode | 'storeThenDrop' | { status: number; body: string };
type MediaMode = NetworkMode | 'notFound';

interface RecordedRequest {
  method: string;
  path: string;
  headers: IncomingHttpHeaders;
  body: string;
}

export interface StubServer {
  url: string;
  /** Every request received, with its raw body. */
  requests: RecordedRequest[];
  storedSubmissionIds: Set<string>;
  setIntakeMode(mode: IntakeMode): void;
  setMediaMode(mode: MediaMode): void;
  /** Stops the server and drops open connections, including hanging ones. */
  close(): Promise<void>;
}

/** Starts a stub of the intake and media endpoints on an ephemeral loopback port. */
export async function startStubServer(): Promise<StubServer> {
  const requests: RecordedRequest[] = [];
  const storedSubmissionIds = new Set<string>();
  let intakeMode: IntakeMode = 'normal';
  let mediaMode: MediaMode = 'normal';

  function handleSubmission(request: RecordedRequest, response: ServerResponse): void {
    if (typeof intakeMode === 'object') {
      response.writeHead(intakeMode.status).end(intakeMode.body);
    } else if (intakeMode === 'storeThenDrop') {
      processSubmission(request.body, storedSubmissionIds);
      response.destroy();
    } else {
      simulateNetwork(intakeMode, response, () => {
        const { status, body } = processSubmission(request.body, storedSubmissionIds);
        sendJson(response, status, body);
      });
    }
  }

  function handleMediaRequest(request: RecordedRequest, response: ServerResponse): void {
    if (mediaMode === 'notFound') {
      sendJson(response, 404, { error: 'not_found' });
    } else {
      simulateNetwork(mediaMode, response, () =>
        respondWithClip(response, request.path, request.headers.range),
      );
    }
  }

  function routeRequest(request: RecordedRequest, response: ServerResponse): void {
    requests.push(request);
    if (request.method === 'POST' && request.path === '/submissions') {
      handleSubmission(request, response);
    } else if (request.path.startsWith('/media/')) {
      handleMediaRequest(request, response);
    } else {
      sendJson(response, 404, { error: 'not_found' });
    }
  }

  const server = createServer((message, response) => {
    readRequest(message).then(
      request => routeRequest(request, response),
      () => response.destroy(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    url: `http://127.0.0.1:${port}`,
    requests,
    storedSubmissionIds,
    setIntakeMode(mode) {
      intakeMode = mode;
    },
    setMediaMode(mode) {
      mediaMode = mode;
    },
    async close() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}

async function readRequest(message: IncomingMessage): Promise<RecordedRequest> {
  const { method = '', url = '', headers } = message;
  return { method, path: url, headers, body: await text(message) };
}

function simulateNetwork(mode: NetworkMode, response: ServerResponse, respond: () => void): void {
  switch (mode) {
    case 'normal':
      respond();
      break;
    case 'slow':
      // Like a real server, this one finishes the request even if its client has timed out.
      setTimeout(respond, SLOW_DELAY_MS).unref();
      break;
    case 'dropConnection':
      response.destroy();
      break;
    case 'hang':
      break;
  }
}
