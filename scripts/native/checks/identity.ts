import assert from 'node:assert/strict';
import appConfig from '../../../app.json';
import {
  assertContains,
  assertInfoPlistValue,
  assertManifestAttribute,
  assertXcodeSetting,
} from '../assertions';
import {PATHS, type ProjectFiles} from '../projectFiles';

const {name, version, android, ios} = appConfig.expo;

const FORBIDDEN_TEXT = {
  'template leftover':
    /HelloWorld|com\.(helloworld|anonymous)|@generated|expo\.modules\.updates|EXUpdates|debug\.keystore/,
  'machine path':
    /(?<![\w./-])\/(Users|home|root|tmp|work|opt|usr\/local)\/|\b[A-Z]:\\+Users/,
  'registry host': /"resolved": "https?:|^(@.+:)?registry\s*=/m,
};

export function checkName(files: ProjectFiles): void {
  assertManifestAttribute(files, 'application', 'label', '@string/app_name');
  assertContains(files, PATHS.strings, `"app_name">${name}<`);
  assertInfoPlistValue(files, 'CFBundleDisplayName', name);
}

/** Android release builds locate their clips by the package in app.json. */
export function checkApplicationId(files: ProjectFiles): void {
  assertContains(files, PATHS.appGradle, `applicationId '${android.package}'`);
  assertXcodeSetting(files, 'PRODUCT_BUNDLE_IDENTIFIER', ios.bundleIdentifier);
}

export function checkVersion(files: ProjectFiles): void {
  assertContains(files, PATHS.appGradle, `versionName "${version}"`);
  assertXcodeSetting(files, 'MARKETING_VERSION', version);
}

export function checkReleaseSigning(files: ProjectFiles): void {
  assertContains(
    files,
    PATHS.appGradle,
    'signingConfig signingConfigs.release',
  );
  for (const suffix of [
    'STORE_FILE',
    'STORE_PASSWORD',
    'KEY_ALIAS',
    'KEY_PASSWORD',
  ]) {
    assertContains(
      files,
      PATHS.appGradle,
      `project.property('AKURU_UPLOAD_${suffix}')`,
    );
  }
}

export function checkForbiddenText(files: ProjectFiles): void {
  const textFiles = [...files].filter(([, bytes]) => !bytes.includes(0));
  for (const [path, bytes] of textFiles) {
    for (const [description, pattern] of Object.entries(FORBIDDEN_TEXT)) {
      const match = pattern.exec(bytes.toString('utf8'));
      assert.ok(!match, `${path} contains a ${description}: ${match?.[0]}`);
    }
  }
}
