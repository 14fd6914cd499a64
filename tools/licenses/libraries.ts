import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

interface Library {
  name: string;
  /** An SPDX ID. */
  license: string;
  copyright: string;
}

interface PackageManifest {
  license: string;
  dependencies?: Record<string, string>;
}

/**
 * These packages declare build tools or code for other platforms as dependencies. Only the listed
 * dependencies are bundled. `npm run bundle` fails if a bundle contains an unlisted package.
 */
const SHIPPED_DEPENDENCIES: Record<string, string[]> = {
  axios: [],
  invariant: [],
  'prop-types': [],
  'react-native': [
    '@react-native/assets-registry',
    '@react-native/js-polyfills',
    '@react-native/normalize-colors',
    '@react-native/virtualized-lists',
    'abort-controller',
    'base64-js',
    'flow-enums-runtime',
    'invariant',
    'memoize-one',
    'metro-runtime',
    'nullthrows',
    'promise',
    'regenerator-runtime',
    'scheduler',
    'stacktrace-parser',
    'whatwg-fetch',
  ],
  'react-native-bootsplash': ['react-native-is-edge-to-edge'],
  'react-native-gesture-handler': ['hoist-non-react-statics', 'invariant'],
  'react-native-svg': [],
  promise: [],
  'stacktrace-parser': [],
};

const META_COPYRIGHT = 'Copyright (c) Meta Platforms, Inc. and affiliates.';

/** For packages that are published without a license file. */
const COPYRIGHT_BY_PACKAGE: Record<string, string> = {
  '@react-native/assets-registry': META_COPYRIGHT,
  '@react-native/js-polyfills': META_COPYRIGHT,
  '@react-native/normalize-colors': META_COPYRIGHT,
  '@react-native/virtualized-lists': META_COPYRIGHT,
  'fast-base64-decode': 'Copyright (c) Linus Unnebäck',
  'metro-runtime': META_COPYRIGHT,
};

/** Gradle and CocoaPods download these for React Native and the native modules. */
const NATIVE_LIBRARIES: Library[] = [
  {
    name: 'AndroidX',
    license: 'Apache-2.0',
    copyright: 'Copyright (c) The Android Open Source Project',
  },
  {
    name: 'double-conversion',
    license: 'BSD-3-Clause',
    copyright: 'Copyright (c) the V8 project authors',
  },
  { name: 'fast_float', license: 'MIT', copyright: 'Copyright (c) The fast_float authors' },
  { name: 'fbjni', license: 'Apache-2.0', copyright: META_COPYRIGHT },
  {
    name: 'fmt',
    license: 'MIT',
    copyright: 'Copyright (c) Victor Zverovich and {fmt} contributors',
  },
  { name: 'Folly', license: 'Apache-2.0', copyright: META_COPYRIGHT },
  { name: 'Fresco', license: 'MIT', copyright: META_COPYRIGHT },
  { name: 'glog', license: 'BSD-3-Clause', copyright: 'Copyright (c) Google Inc.' },
  { name: 'Guava', license: 'Apache-2.0', copyright: 'Copyright (c) The Guava Authors' },
  { name: 'Hermes', license: 'MIT', copyright: META_COPYRIGHT },
  {
    name: 'Kotlin',
    license: 'Apache-2.0',
    copyright: 'Copyright (c) JetBrains s.r.o. and contributors',
  },
  {
    name: 'Material Components',
    license: 'Apache-2.0',
    copyright: 'Copyright (c) The Android Open Source Project',
  },
  { name: 'OkHttp', license: 'Apache-2.0', copyright: 'Copyright (c) Square, Inc.' },
  { name: 'Okio', license: 'Apache-2.0', copyright: 'Copyright (c) Square, Inc.' },
  { name: 'SocketRocket', license: 'BSD-3-Clause', copyright: 'Copyright (c) Facebook, Inc.' },
  { name: 'SoLoader', license: 'Apache-2.0', copyright: META_COPYRIGHT },
  { name: 'TrustKit', license: 'MIT', copyright: 'Copyright (c) The TrustKit Project Authors' },
];

const FONT_DIRECTORY = 'assets/fonts';
const FONT_LICENSE_SUFFIX = '-OFL.txt';

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

function readCopyright(licensePath: string): string {
  const notices = readFileSync(licensePath, 'utf8').match(/^[# ]*Copyright (\([cC]\)|©|\d).*/gm);
  if (!notices) {
    throw new Error(`${licensePath} contains no copyright notice`);
  }
  // Email addresses and URLs add size, and are not part of the notice.
  return notices.map(notice => notice.replace(/^[# ]+| <.*?>| \(http.*?\)/g, '').trim()).join('\n');
}

function describePackage(name: string): Library {
  const directory = path.join('node_modules', name);
  const licenseFile = readdirSync(directory).find(file => /^licen[cs]e/i.test(file));
  const copyright = licenseFile
    ? readCopyright(path.join(directory, licenseFile))
    : COPYRIGHT_BY_PACKAGE[name];
  if (!copyright) {
    throw new Error(`${name} has no license file and no entry in COPYRIGHT_BY_PACKAGE`);
  }
  return { name, license: readManifest(directory).license, copyright };
}

function listDependencies(directory: string): string[] {
  return Object.keys(readManifest(directory).dependencies ?? {});
}

function listPackages(): Library[] {
  const names = new Set(listDependencies('.'));
  // A Set's iterator also visits the entries that the loop adds.
  for (const name of names) {
    const dependencies =
      SHIPPED_DEPENDENCIES[name] ?? listDependencies(path.join('node_modules', name));
    dependencies.forEach(dependency => names.add(dependency));
  }
  return [...names].map(describePackage);
}

function listFonts(): Library[] {
  return readdirSync(FONT_DIRECTORY)
    .filter(file => file.endsWith(FONT_LICENSE_SUFFIX))
    .map(file => ({
      name: path.basename(file, FONT_LICENSE_SUFFIX),
      license: 'OFL-1.1',
      copyright: readCopyright(path.join(FONT_DIRECTORY, file)),
    }));
}

/** Lists the libraries and fonts that ship in the app, sorted by name. */
export function listLibraries(): Library[] {
  return [...listPackages(), ...NATIVE_LIBRARIES, ...listFonts()].sort((first, second) =>
    first.name.localeCompare(second.name, 'en'),
  );
}
