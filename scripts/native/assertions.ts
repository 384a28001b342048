import assert from 'node:assert/strict';
import {
  findXmlElements,
  getText,
  parsePlist,
  PATHS,
  type ProjectFiles,
} from './projectFiles';

export function assertValue(
  label: string,
  actual: unknown,
  expected: unknown,
): void {
  assert.deepEqual(
    actual,
    expected,
    `${label} must be ${JSON.stringify(expected)}, found ${JSON.stringify(actual)}`,
  );
}

export function assertContains(
  files: ProjectFiles,
  path: string,
  text: string,
): void {
  assert.ok(
    getText(files, path).includes(text),
    `${path} must contain ${text}`,
  );
}

export function assertInfoPlistValue(
  files: ProjectFiles,
  key: string,
  expected: unknown,
): void {
  const actual = parsePlist(files, PATHS.infoPlist)[key];
  assertValue(`${key} in ${PATHS.infoPlist}`, actual, expected);
}

export function assertManifestAttribute(
  files: ProjectFiles,
  tagName: string,
  attributeName: string,
  expected: string,
): void {
  const [element] = findXmlElements(files, PATHS.mainManifest, tagName);
  assertValue(
    `${attributeName} of <${tagName}> in ${PATHS.mainManifest}`,
    element?.getAttribute(`android:${attributeName}`),
    expected,
  );
}

/** Checks the setting in both the Debug and the Release configuration. */
export function assertXcodeSetting(
  files: ProjectFiles,
  name: string,
  expected: string,
): void {
  const matches = getText(files, PATHS.xcodeProject).matchAll(
    new RegExp(`\\b${name} = "?(.*?)"?;`, 'g'),
  );
  const values = [...matches].map(match => match[1]);
  assertValue(`${name} in ${PATHS.xcodeProject}`, values, [expected, expected]);
}
