import { readFileSync } from 'node:fs';

interface TextSource {
  path: string;
  /** Matches the terms, without the file's own title and copyright notice. */
  pattern: RegExp;
}

const TEXT_SOURCES: Record<string, TextSource> = {
  'Apache-2.0': {
    path: 'node_modules/detect-libc/LICENSE',
    pattern: /Apache License[^]*END OF TERMS AND CONDITIONS/,
  },
  'BSD-3-Clause': { path: 'node_modules/qs/LICENSE.md', pattern: /Redistribution and use[^]*/ },
  ISC: { path: 'node_modules/intl-pluralrules/LICENSE', pattern: /Permission to use[^]*/ },
  MIT: { path: 'node_modules/react/LICENSE', pattern: /Permission is hereby granted[^]*/ },
  'OFL-1.1': { path: 'assets/fonts/Figtree-OFL.txt', pattern: /SIL OPEN FONT LICENSE Version[^]*/ },
};

/** Removes hard line breaks and rules, so that the text wraps to the width of a phone. */
function unwrapParagraphs(text: string): string {
  return text
    .replace(/^-{3,}/gm, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');
}

function readLicenseText(spdxId: string): string {
  const source = TEXT_SOURCES[spdxId];
  const text = source && readFileSync(source.path, 'utf8').match(source.pattern)?.[0];
  if (!text) {
    throw new Error(`TEXT_SOURCES yields no text for the license ${spdxId}`);
  }
  return unwrapParagraphs(text);
}

/** Maps each distinct SPDX ID to its text. */
export function readLicenseTexts(spdxIds: string[]): Record<string, string> {
  return Object.fromEntries([...new Set(spdxIds)].sort().map(id => [id, readLicenseText(id)]));
}
