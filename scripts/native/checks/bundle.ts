import assert from 'node:assert/strict';
import {groupBy} from 'es-toolkit';
import {formatMegabytes, MAX_APP_SIZE_BYTES} from '../appSize';
import {assertValue} from '../assertions';

const DEVELOPMENT_MODULE_PATTERN =
  /^(dev|test|__tests__|e2e|scripts)\/|node_modules\/(sql\.js|react-native-web|react-dom)\//;
const NATIVE_SERVICES_PATH = 'services/native/createNativeServices.ts';

export function checkBundledModules(modulePaths: string[]): void {
  // Also proves that modulePaths has the format that the pattern expects.
  assert.ok(
    modulePaths.includes(NATIVE_SERVICES_PATH),
    `The bundle must contain ${NATIVE_SERVICES_PATH}`,
  );
  assertValue(
    'Development modules in the bundle',
    modulePaths.filter(path => DEVELOPMENT_MODULE_PATTERN.test(path)),
    [],
  );
}

/** Follows getAndroidResourceIdentifier in @react-native/assets-registry. */
function getAndroidResourceName(assetPath: string): string {
  return assetPath
    .replace(/\.\w+$/, '')
    .toLowerCase()
    .replaceAll('/', '_')
    .replace(/\W/g, '');
}

export function checkResourceNames(assetPaths: string[]): void {
  const pathGroups = Object.values(groupBy(assetPaths, getAndroidResourceName));
  assertValue(
    'Assets with the same Android resource name',
    pathGroups.filter(paths => paths.length > 1),
    [],
  );
}

export function checkAppSize(totalBytes: number): void {
  assert.ok(
    totalBytes <= MAX_APP_SIZE_BYTES,
    `Bytecode plus assets must be at most ${formatMegabytes(MAX_APP_SIZE_BYTES)}, found ${formatMegabytes(totalBytes)}`,
  );
}
