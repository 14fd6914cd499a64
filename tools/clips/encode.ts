import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { SAMPLE_RATE, type Track } from './audio/track';
import { createDocument } from './video/svg';

const FRAME_RATE = 30;
const TARGET_LOUDNESS_LUFS = -20;

/** The ffmpeg arguments of one stream, which go before and after the last input. */
interface Stream {
  inputArguments: string[];
  outputArguments: string[];
}

/** Runs ffmpeg and returns its log. */
function runFfmpeg(ffmpegArguments: string[]): string {
  const { error, status, stderr } = spawnSync(
    'ffmpeg',
    ['-hide_banner', '-nostats', '-y', ...ffmpegArguments],
    { encoding: 'utf8' },
  );
  if (error) {
    throw error;
  }
  if (status !== 0) {
    throw new Error(`ffmpeg exited with status ${status}:\n${stderr}`);
  }
  return stderr;
}

export function measureLoudness(inputArguments: string[]): { lufs: number; truePeakDb: number } {
  const filter = 'ebur128=peak=true:framelog=verbose';
  const log = runFfmpeg([...inputArguments, '-vn', '-af', filter, '-f', 'null', '-']);
  const match = /Summary:.*?I:\s+(\S+) LUFS.*?Peak:\s+(\S+) dBFS/s.exec(log);
  if (!match) {
    throw new Error(`ffmpeg log has no ebur128 summary:\n${log}`);
  }
  return { lufs: Number(match[1]), truePeakDb: Number(match[2]) };
}

/** Normalizes with a constant gain, because dynamic normalization would flatten the breath swells. */
export function writeAudioStream(track: Track, outputDirectory: string): Stream {
  const pcmPath = path.join(outputDirectory, 'audio.pcm');
  writeFileSync(pcmPath, track.samples);
  const inputArguments = ['-f', 'f32le', '-ar', `${SAMPLE_RATE}`, '-ac', '2', '-i', pcmPath];
  const gainDb = TARGET_LOUDNESS_LUFS - measureLoudness(inputArguments).lufs;
  return {
    inputArguments,
    outputArguments: ['-af', `volume=${gainDb}dB`, '-c:a', 'aac', '-b:a', '64k'],
  };
}

/** Writes one file per frame, because ffmpeg cannot split piped SVG documents into frames. */
export function writeVideoStream(
  drawFrame: (time: number) => string[],
  durationSeconds: number,
  outputDirectory: string,
): Stream {
  for (let index = 0; index < durationSeconds * FRAME_RATE; index++) {
    const document = createDocument(drawFrame(index / FRAME_RATE));
    writeFileSync(path.join(outputDirectory, `${index}.svg`), document);
  }
  return {
    inputArguments: ['-framerate', `${FRAME_RATE}`, '-i', path.join(outputDirectory, '%d.svg')],
    outputArguments: [
      // Players assume BT.709 at 720p, while ffmpeg converts with BT.601 by default.
      ['-vf', 'scale=out_color_matrix=bt709:flags=accurate_rnd,format=yuv420p'],
      ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'iec61966-2-1'],
      ['-c:v', 'libx264', '-preset', 'slow', '-tune', 'animation', '-crf', '27', '-level', '4.0'],
      // The output of x264 depends on its thread count.
      ['-threads', '1'],
    ].flat(),
  };
}

export function encodeStreams(streams: Stream[], outputPath: string): void {
  runFfmpeg([
    ...streams.flatMap(stream => stream.inputArguments),
    ...streams.flatMap(stream => stream.outputArguments),
    ...['-fflags', '+bitexact', '-movflags', '+faststart', outputPath],
  ]);
}
