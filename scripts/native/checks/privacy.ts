import assert from 'node:assert/strict';
import {partition} from 'es-toolkit';
import type {PlistObject} from 'plist';
import appConfig from '../../../app.json';
import {
  assertContains,
  assertInfoPlistValue,
  assertManifestAttribute,
  assertValue,
} from '../assertions';
import {
  findPaths,
  findXmlElements,
  parsePlist,
  PATHS,
  type ProjectFiles,
} from '../projectFiles';

const RECORD_AUDIO = 'android.permission.RECORD_AUDIO';
const MICROPHONE_USAGE_KEY = 'NSMicrophoneUsageDescription';
const BACKUP_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

function readPermissions(
  files: ProjectFiles,
  manifestPath: string,
): {declared: string[]; removed: string[]} {
  const [removed, declared] = partition(
    findXmlElements(files, manifestPath, '*').filter(element =>
      element.tagName.startsWith('uses-permission'),
    ),
    element => element.getAttribute('tools:node') === 'remove',
  );
  return {
    declared: declared.map(getAndroidName),
    removed: removed.map(getAndroidName),
  };
}

function getAndroidName(element: Element): string {
  return element.getAttribute('android:name') ?? '';
}

/** files must include the manifests of the linked libraries. */
export function checkAndroidPermissions(files: ProjectFiles): void {
  const {declared} = readPermissions(files, PATHS.mainManifest);
  assertValue(`Permissions in ${PATHS.mainManifest}`, declared, [RECORD_AUDIO]);

  const {removed} = readPermissions(files, PATHS.releaseManifest);
  assert.ok(
    !removed.includes(RECORD_AUDIO),
    `${PATHS.releaseManifest} must not remove ${RECORD_AUDIO}`,
  );

  for (const path of findPaths(files, /src\/(main|release)\/AndroidManifest/)) {
    for (const permission of readPermissions(files, path).declared) {
      assert.ok(
        permission === RECORD_AUDIO || removed.includes(permission),
        `${path} adds ${permission}; remove it in ${PATHS.releaseManifest}`,
      );
    }
  }
  assertContains(files, PATHS.debugManifest, 'android.permission.INTERNET');
}

export function checkOptionalMicrophone(files: ProjectFiles): void {
  assertManifestAttribute(
    files,
    'uses-feature',
    'name',
    'android.hardware.microphone',
  );
  assertManifestAttribute(files, 'uses-feature', 'required', 'false');
}

export function checkIosPermissions(files: ProjectFiles): void {
  const usageKeys = Object.keys(parsePlist(files, PATHS.infoPlist)).filter(
    key => key.endsWith('UsageDescription'),
  );
  assertValue(`Usage descriptions in ${PATHS.infoPlist}`, usageKeys, [
    MICROPHONE_USAGE_KEY,
  ]);
  assertInfoPlistValue(
    files,
    MICROPHONE_USAGE_KEY,
    appConfig.expo.ios.infoPlist[MICROPHONE_USAGE_KEY],
  );
  assertContains(files, PATHS.podfile, "setup_permissions(['Microphone'])");
}

/** On iOS, services/native/ excludes its own directories at run time. */
export function checkBackupExclusion(files: ProjectFiles): void {
  assertManifestAttribute(files, 'application', 'allowBackup', 'false');
  assertManifestAttribute(
    files,
    'application',
    'dataExtractionRules',
    '@xml/data_extraction_rules',
  );
  const exclusions = findXmlElements(files, PATHS.extractionRules, 'exclude');
  for (const section of ['cloud-backup', 'device-transfer']) {
    const excludedDomains = exclusions
      .filter(element => element.parentNode?.nodeName === section)
      .filter(element => element.getAttribute('path') === '.')
      .map(element => element.getAttribute('domain'));
    assertValue(
      `Domains excluded from ${section}`,
      excludedDomains,
      BACKUP_DOMAINS,
    );
  }
  // Without these keys, AsyncStorage is excluded and Documents is private.
  assertInfoPlistValue(files, 'RCTAsyncStorageExcludeFromBackup', undefined);
  assertInfoPlistValue(files, 'UIFileSharingEnabled', undefined);
}

function listAccessedApis(privacyManifest: PlistObject): unknown[] {
  const entries = (privacyManifest.NSPrivacyAccessedAPITypes ??
    []) as PlistObject[];
  return entries.map(entry => entry.NSPrivacyAccessedAPIType);
}

/** files must include the privacy manifests of the linked libraries. */
export function checkPrivacyManifest(files: ProjectFiles): void {
  assertContains(
    files,
    PATHS.xcodeProject,
    '/* PrivacyInfo.xcprivacy in Resources */,',
  );
  const declaredApis = listAccessedApis(
    parsePlist(files, PATHS.privacyManifest),
  );

  for (const path of findPaths(files, /\.xcprivacy$/)) {
    const manifest = parsePlist(files, path);
    assert.ok(!manifest.NSPrivacyTracking, `${path} sets NSPrivacyTracking`);
    assertValue(
      `NSPrivacyCollectedDataTypes in ${path}`,
      manifest.NSPrivacyCollectedDataTypes ?? [],
      [],
    );
    for (const api of listAccessedApis(manifest)) {
      assert.ok(
        declaredApis.includes(api),
        `${path} uses ${api}; declare it in ${PATHS.privacyManifest}`,
      );
    }
  }
}
