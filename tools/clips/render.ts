import { mkdirSync, mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import clips from '../../assets/content/clips.json';
import { applyFades, applyReverb } from './audio/effects';
import { createTrack } from './audio/track';
import type { Clip } from './clip';
import { createComposition } from './compositions';
import { encodeStreams, measureLoudness, writeAudioStream, writeVideoStream } from './encode';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../server/clips/files');

function getClip(id: string): Clip {
  const clip = clips.find(candidate => candidate.id === id);
  if (!clip) {
    const validIds = clips.map(candidate => candidate.id).join(', ');
    throw new Error(`clip ID must be one of ${validIds}, received ${id}`);
  }
  return clip;
}

function renderClip(clip: Clip, outputPath: string): void {
  const { addAudio, drawFrame } = createComposition(clip);
  const track = createTrack(clip.durationSeconds);
  addAudio(track);
  applyReverb(track);
  applyFades(track);

  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'leeway-clip-'));
  try {
    const streams = [writeAudioStream(track, temporaryDirectory)];
    if (drawFrame) {
      streams.push(writeVideoStream(drawFrame, clip.durationSeconds, temporaryDirectory));
    }
    encodeStreams(streams, outputPath);
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

const requestedIds = process.argv.slice(2);
const selectedClips = requestedIds.length > 0 ? requestedIds.map(getClip) : clips;

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const clip of selectedClips) {
  const outputPath = path.join(OUTPUT_DIRECTORY, clip.mediaRef);
  renderClip(clip, outputPath);
  const megabytes = (statSync(outputPath).size / 1e6).toFixed(2);
  const { lufs, truePeakDb } = measureLoudness(['-i', outputPath]);
  console.log(`${clip.mediaRef}: ${megabytes} MB, ${lufs} LUFS, ${truePeakDb} dBTP`);
}
