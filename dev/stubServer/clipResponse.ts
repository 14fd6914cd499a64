import { readFileSync } from 'node:fs';
import type { ServerResponse } from 'node:http';
import { extname, join } from 'node:path';

import { sendJson } from './sendJson';

const CONTENT_TYPE_BY_EXTENSION: Record<string, string> = {
  '.m4a': 'audio/mp4',
  '.mp4': 'video/mp4',
};

/** Serves one ten-second file for every .m4a path, and another for every .mp4 path. */
export function respondWithClip(response: ServerResponse, path: string, rangeHeader = ''): void {
  const extension = extname(path);
  const contentType = CONTENT_TYPE_BY_EXTENSION[extension];
  if (contentType === undefined) {
    sendJson(response, 404, { error: 'not_found' });
    return;
  }

  const clip = readFileSync(join(__dirname, 'clips', `stub${extension}`));
  const range = parseRange(rangeHeader, clip.length);
  response.setHeader('Content-Type', contentType).setHeader('Accept-Ranges', 'bytes');

  if (range === null) {
    response.writeHead(200, { 'Content-Length': clip.length }).end(clip);
  } else if (range.start >= range.stop) {
    response.writeHead(416, { 'Content-Range': `bytes */${clip.length}` }).end();
  } else {
    response
      .writeHead(206, {
        'Content-Length': range.stop - range.start,
        'Content-Range': `bytes ${range.start}-${range.stop - 1}/${clip.length}`,
      })
      .end(clip.subarray(range.start, range.stop));
  }
}

function parseRange(header: string, size: number): { start: number; stop: number } | null {
  const [, first, last] = /^bytes=(\d*)-(\d*)$/.exec(header) ?? [];
  if (first) {
    return { start: Number(first), stop: last ? Math.min(Number(last) + 1, size) : size };
  }
  return last ? { start: Math.max(size - Number(last), 0), stop: size } : null;
}
