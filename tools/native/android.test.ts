import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { name as moduleName } from '../../app.json';
import { dependencies } from '../../package.json';

const MAIN_DIRECTORY = 'android/app/src/main';
const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`;

type Attributes = Record<string, string>;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: tagName => tagName === 'uses-permission',
});

const readText = (filePath: string) => readFileSync(filePath, 'utf8');
const readXml = (filePath: string) => parser.parse(readText(filePath));
const listFiles = (directory: string) =>
  readdirSync(directory, { recursive: true, encoding: 'utf8' }).map(file =>
    path.posix.join(directory, file),
  );

const { manifest } = readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const xmlPaths = listFiles(MAIN_DIRECTORY).filter(file => file.endsWith('.xml'));
const mainActivity = readText(`${MAIN_DIRECTORY}/java/app/leeway/MainActivity.kt`);
const buildScript = readText('android/app/build.gradle');

/** Applies the manifest merger's rule to the manifests in node_modules. Maven libraries are absent. */
function listMergedPermissions(): string[] {
  const libraryManifests = Object.keys(dependencies)
    .flatMap(name => ['android', 'platforms/android'].map(root => `node_modules/${name}/${root}`))
    .map(projectDirectory => `${projectDirectory}/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .map(manifestPath => readXml(manifestPath).manifest);
  const permissions: Attributes[] = [manifest, ...libraryManifests].flatMap(
    source => source['uses-permission'] ?? [],
  );
  const removedNames = permissions.filter(({ node }) => node === 'remove').map(({ name }) => name);
  const names = permissions.map(({ name }) => name!).filter(name => !removedNames.includes(name));
  return [...new Set(names)].sort();
}

function isResourceDefined(reference: string): boolean {
  const [type, name] = reference.slice(1).split('/');
  const filePattern = new RegExp(`/${type}(-[\\w-]+)?/${name}\\.`);
  const defaultValues = listFiles(`${RESOURCE_DIRECTORY}/values`).map(readText).join('');
  return (
    listFiles(RESOURCE_DIRECTORY).some(file => filePattern.test(file)) ||
    defaultValues.includes(`<${type} name="${name}"`)
  );
}

describe('privacy', () => {
  it('disables backups before Android 12', () => {
    expect(manifest.application.allowBackup).toBe('false');
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes the database from %s', mode => {
    const rulesPath = `${RESOURCE_DIRECTORY}/${manifest.application.dataExtractionRules.slice(1)}.xml`;

    expect(readXml(rulesPath)['data-extraction-rules'][mode].exclude).toContainEqual({
      domain: 'database',
      path: '.',
    });
  });

  it('leaves cleartext traffic to the build type, with no overriding configuration', () => {
    expect(manifest.application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
    expect(manifest.application.networkSecurityConfig).toBeUndefined();
    expect(buildScript).not.toContain('usesCleartextTraffic');
  });

  it('requests only the permissions that the app uses', () => {
    expect(listMergedPermissions()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  it('disables the snapshot of the app switcher', () => {
    expect(mainActivity).toMatch(/super\.onCreate\(.*\)\s+disableAppSwitcherSnapshot\(\)/);
  });
});

describe('release', () => {
  it('signs with the release key', () => {
    expect(buildScript).toMatch(/release \{\s+signingConfig signingConfigs\.release\s/);
  });

  it('starts the component that JavaScript registers', () => {
    expect(mainActivity).toContain(`getMainComponentName(): String = "${moduleName}"`);
  });

  it('declares the media service of react-native-video', () => {
    const { name, foregroundServiceType } = manifest.application.service;
    const classPath = `node_modules/react-native-video/android/src/main/java/${name.replaceAll('.', '/')}.kt`;

    expect(existsSync(classPath)).toBe(true);
    expect(foregroundServiceType).toBe('mediaPlayback');
  });

  it('declares English and German', () => {
    expect(readXml(`${RESOURCE_DIRECTORY}/xml/locale_config.xml`)['locale-config'].locale).toEqual([
      { name: 'en' },
      { name: 'de' },
    ]);
  });

  it('can resolve tel: links', () => {
    expect(manifest.queries.intent.data.scheme).toBe('tel');
  });
});

describe('resources', () => {
  it.each(xmlPaths)('%s is well-formed', xmlPath => {
    expect(XMLValidator.validate(readText(xmlPath))).toBe(true);
  });

  it('defines every resource that it references', () => {
    // Names that start with abc_ belong to AppCompat.
    const references = xmlPaths.flatMap(file => readText(file).match(/@\w+\/(?!abc_)\w+/g) ?? []);

    expect(references).toContain('@mipmap/ic_launcher');
    expect(references.filter(reference => !isResourceDefined(reference))).toEqual([]);
  });
});
