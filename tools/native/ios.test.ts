import { XMLValidator } from 'fast-xml-parser';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as plist from 'plist';
import * as xcode from 'xcode';

import { name as moduleName } from '../../app.json';
import { version } from '../../package.json';

interface ProjectObject {
  fileRef: string;
  path: string;
  files: { value: string }[];
  name: string;
  shellScript: string;
  buildSettings: Record<string, string>;
}

const ASSET_CATALOG = 'ios/Leeway/Images.xcassets';

const readText = (filePath: string) => readFileSync(filePath, 'utf8');

const info = plist.parse(readText('ios/Leeway/Info.plist'));
const privacyManifest = plist.parse(readText('ios/Leeway/PrivacyInfo.xcprivacy'));
const sceneDelegate = readText('ios/Leeway/SceneDelegate.swift');
const storyboard = readText(`ios/Leeway/${info.UILaunchStoryboardName}.storyboard`);
const fontFiles = readdirSync('assets/fonts').filter(file => file.endsWith('.ttf'));
const sections = xcode.project('ios/Leeway.xcodeproj/project.pbxproj').parseSync().hash.project
  .objects as Record<string, Record<string, ProjectObject>>;

/** The parser stores each object's comment as a string beside the object. */
function listObjects(sectionName: string): ProjectObject[] {
  return Object.values(sections[sectionName]!).filter(value => typeof value === 'object');
}

function listBuildPhasePaths(sectionName: string): string[] {
  return listObjects(sectionName)
    .flatMap(phase => phase.files)
    .map(({ value }) => sections.PBXFileReference![sections.PBXBuildFile![value]!.fileRef]!)
    .map(reference => path.posix.join('ios', reference.path.replaceAll('"', '')));
}

function getTargetSettings(configurationName: string): Record<string, string> | undefined {
  return listObjects('XCBuildConfiguration').find(
    ({ name, buildSettings }) => name === configurationName && buildSettings.INFOPLIST_FILE,
  )?.buildSettings;
}

const sourcePaths = listBuildPhasePaths('PBXSourcesBuildPhase');
const resourcePaths = listBuildPhasePaths('PBXResourcesBuildPhase');

describe('privacy', () => {
  it('allows no cleartext traffic', () => {
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  it('enables local networking in the Debug configuration only', () => {
    const scripts = listObjects('PBXShellScriptBuildPhase')
      .map(phase => JSON.parse(phase.shellScript))
      .filter(script => script.includes('NSAppTransportSecurity'));

    expect(scripts).toEqual([
      expect.stringMatching(/^#.*\nif \[ "\$CONFIGURATION" = Debug \]; then\n.*\nfi\n$/),
    ]);
  });

  it('requests no permission', () => {
    expect(Object.keys(info).filter(key => key.endsWith('UsageDescription'))).toEqual([]);
  });

  it('bundles a privacy manifest that declares no tracking', () => {
    expect(resourcePaths).toContain('ios/Leeway/PrivacyInfo.xcprivacy');
    expect(privacyManifest.NSPrivacyTracking).toBe(false);
  });

  it('declares shared scores and codes as not linked to the user', () => {
    expect(privacyManifest.NSPrivacyCollectedDataTypes).toMatchObject(
      ['Health', 'OtherDataTypes'].map(type => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: false,
        NSPrivacyCollectedDataTypeTracking: false,
      })),
    );
  });

  it('overlays the window while the scene is inactive', () => {
    expect(sceneDelegate).toMatch(
      /func sceneWillResignActive(?:(?!func )[^])*addSubview\(privacyOverlay\)/,
    );
  });
});

describe('release', () => {
  it.each(['Debug', 'Release'])('has the version of package.json in %s', configurationName => {
    expect(getTargetSettings(configurationName)?.MARKETING_VERSION).toBe(version);
  });

  it('overrides the entry file in the Debug configuration only', () => {
    expect(getTargetSettings('Debug')?.ENTRY_FILE).toBe('dev/phone/index.ts');
    expect(getTargetSettings('Release')).not.toHaveProperty('ENTRY_FILE');
  });

  it('adopts the scene life cycle', () => {
    expect(info.UIApplicationSceneManifest).toHaveProperty(
      'UISceneConfigurations.UIWindowSceneSessionRoleApplication.0.UISceneDelegateClassName',
      '$(PRODUCT_MODULE_NAME).SceneDelegate',
    );
    expect(sourcePaths).toContain('ios/Leeway/SceneDelegate.swift');
  });

  it('starts the component that JavaScript registers', () => {
    expect(sceneDelegate).toContain(`withModuleName: "${moduleName}"`);
  });

  it('has audio as its only background mode', () => {
    expect(info.UIBackgroundModes).toEqual(['audio']);
  });

  it('declares English and German', () => {
    expect(info.CFBundleLocalizations).toEqual(['en', 'de']);
  });

  it('can resolve tel: links', () => {
    expect(info.LSApplicationQueriesSchemes).toEqual(['tel']);
  });
});

describe('resources', () => {
  it('references only files that exist', () => {
    expect([...sourcePaths, ...resourcePaths].filter(file => !existsSync(file))).toEqual([]);
  });

  it.each(fontFiles)('bundles and registers %s', fontFile => {
    expect(resourcePaths).toContain(`assets/fonts/${fontFile}`);
    expect(info.UIAppFonts).toContain(fontFile);
  });

  it('has a well-formed launch screen', () => {
    expect(XMLValidator.validate(storyboard)).toBe(true);
  });

  it('has an app icon without an alpha channel, as the App Store requires', () => {
    const PNG_COLOR_TYPE_OFFSET = 25;
    const PNG_COLOR_TYPE_RGB = 2;

    const icon = readFileSync(`${ASSET_CATALOG}/AppIcon.appiconset/icon.png`);

    expect(icon[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
  });
});
