export const SERVER_PORT = Number(process.env.LEEWAY_E2E_PORT ?? 8200);
export const PREVIEW_PORT = SERVER_PORT + 1;
export const SERVER_URL = `http://127.0.0.1:${SERVER_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
