import {listNativeDependencies} from '../../../scripts/native/autolinking';
import {
  checkAutolinking,
  checkCodegen,
} from '../../../scripts/native/checks/linking';

describe('listNativeDependencies', () => {
  test.each([
    ['react-native-nitro-sound', true],
    ['expo-image', true],
    ['moment', false],
  ])('includes %s: %s', (name, expected) => {
    expect(listNativeDependencies().includes(name)).toBe(expected);
  });
});

describe('checkAutolinking', () => {
  test('accepts the modules that expo depends on', () => {
    expect(() =>
      checkAutolinking(['expo', 'expo-asset'], ['expo']),
    ).not.toThrow();
  });

  test('rejects a native dependency that is not linked', () => {
    expect(() =>
      checkAutolinking(['expo'], ['expo', 'react-native-svg']),
    ).toThrow('react-native-svg');
  });

  test('rejects a linked transitive dependency', () => {
    expect(() =>
      checkAutolinking(['expo', '@react-native-community/slider'], ['expo']),
    ).toThrow('slider');
  });
});

describe('checkCodegen', () => {
  test('accepts a header for each spec', () => {
    expect(() => checkCodegen(['rnsvg.h'], ['rnsvg'])).not.toThrow();
  });

  test('rejects a spec without a header', () => {
    expect(() => checkCodegen(['rnsvg.h'], ['rnsvg', 'rnscreens'])).toThrow(
      'rnscreens',
    );
  });
});
