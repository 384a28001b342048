import {difference} from 'es-toolkit';
import {assertValue} from '../assertions';

// The expo package depends on these and links them itself.
const EXPO_MODULE_PATTERN = /^(expo-|@expo\/)/;

export function checkAutolinking(
  linkedNames: string[],
  dependencyNames: string[],
): void {
  assertValue(
    'Native dependencies that are not linked',
    difference(dependencyNames, linkedNames),
    [],
  );
  assertValue(
    'Linked libraries that package.json does not list',
    difference(linkedNames, dependencyNames).filter(
      name => !EXPO_MODULE_PATTERN.test(name),
    ),
    [],
  );
}

export function checkCodegen(headerNames: string[], specNames: string[]): void {
  assertValue(
    'Specs without a generated header',
    specNames.filter(specName => !headerNames.includes(`${specName}.h`)),
    [],
  );
}
