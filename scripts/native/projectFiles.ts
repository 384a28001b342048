import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {DOMParser} from '@xmldom/xmldom';
import plist, {type PlistObject} from 'plist';
import {globSync} from 'tinyglobby';

/** Maps a path, relative to the repository root, to the file's contents. */
export type ProjectFiles = ReadonlyMap<string, Buffer>;

export const PATHS = {
  appGradle: 'android/app/build.gradle',
  mainManifest: 'android/app/src/main/AndroidManifest.xml',
  debugManifest: 'android/app/src/debug/AndroidManifest.xml',
  releaseManifest: 'android/app/src/release/AndroidManifest.xml',
  mainActivity: 'android/app/src/main/java/com/akurudhoni/app/MainActivity.kt',
  adaptiveIcon: 'android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml',
  colors: 'android/app/src/main/res/values/colors.xml',
  strings: 'android/app/src/main/res/values/strings.xml',
  styles: 'android/app/src/main/res/values/styles.xml',
  extractionRules: 'android/app/src/main/res/xml/data_extraction_rules.xml',
  podfile: 'ios/Podfile',
  xcodeProject: 'ios/AkuruDhoni.xcodeproj/project.pbxproj',
  appDelegate: 'ios/AkuruDhoni/AppDelegate.swift',
  infoPlist: 'ios/AkuruDhoni/Info.plist',
  privacyManifest: 'ios/AkuruDhoni/PrivacyInfo.xcprivacy',
  launchStoryboard: 'ios/AkuruDhoni/SplashScreen.storyboard',
} as const;

export function readFiles(patterns: string[]): ProjectFiles {
  const paths = globSync(patterns, {
    // Local builds write these, and Git ignores them.
    ignore: [
      '**/{build,DerivedData,Pods,xcuserdata}/**',
      '**/local.properties',
    ],
  });
  return new Map(paths.map(path => [path, readFileSync(path)]));
}

export function readProjectFiles(): ProjectFiles {
  return readFiles([
    '{android,ios}/**',
    'ios/.xcode.env',
    'assets/{branding,fonts}/*',
    '{app,package,package-lock}.json',
    '.npmrc',
  ]);
}

export function findPaths(files: ProjectFiles, pattern: RegExp): string[] {
  return [...files.keys()].filter(path => pattern.test(path));
}

export function getBytes(files: ProjectFiles, path: string): Buffer {
  const bytes = files.get(path);
  assert.ok(bytes, `${path} is missing`);
  return bytes;
}

export function getText(files: ProjectFiles, path: string): string {
  return getBytes(files, path).toString('utf8');
}

export function parsePlist(files: ProjectFiles, path: string): PlistObject {
  return plist.parse(getText(files, path)) as PlistObject;
}

export function findXmlElements(
  files: ProjectFiles,
  path: string,
  tagName: string,
): Element[] {
  const parser = new DOMParser({
    errorHandler: (_level, message) =>
      assert.fail(`${path} is not well-formed XML: ${message}`),
  });
  const xmlDocument = parser.parseFromString(getText(files, path), 'text/xml');
  return Array.from(xmlDocument.getElementsByTagName(tagName));
}
