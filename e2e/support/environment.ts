import path from 'node:path';

export const SERVER_PORT = Number(process.env.LEEWAY_E2E_PORT ?? 8200);
export const PREVIEW_PORT = SERVER_PORT + 1;
export const SERVER_URL = `http://127.0.0.1:${SERVER_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

export const RUN_DIRECTORY = path.join(__dirname, `../../build/e2e-${SERVER_PORT}`);
export const SERVER_DATA_DIRECTORY = path.join(RUN_DIRECTORY, 'server');
