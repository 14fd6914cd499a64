import type { ColorName } from './tokens';

/** Pairs of a text color and the tint that it stands on. The zones are tones too. */
export const TONES = {
  primary: { color: 'primary', tint: 'primaryTint' },
  danger: { color: 'danger', tint: 'developmentTint' },
  development: { color: 'development', tint: 'developmentTint' },
  neutral: { color: 'neutral', tint: 'neutralTint' },
  buffer: { color: 'buffer', tint: 'bufferTint' },
} satisfies Record<string, { color: ColorName; tint: ColorName }>;

export type Tone = keyof typeof TONES;
