import {statSync} from 'node:fs';
import {sumBy} from 'es-toolkit';
import {FONTS} from '../../../config/theme';
import {measureAppSize} from '../../../scripts/native/appSize';
import {
  checkAppSize,
  checkBundledModules,
  checkResourceNames,
} from '../../../scripts/native/checks/bundle';

const APP_MODULES = [
  'index.js',
  'services/native/createNativeServices.ts',
  'node_modules/react-native/index.js',
  'node_modules/library/dev/index.js',
];

describe('checkBundledModules', () => {
  test('accepts app and library modules', () => {
    expect(() => checkBundledModules(APP_MODULES)).not.toThrow();
  });

  test.each([
    'dev/sqlJsDatabase.ts',
    'test/fakeAudio.ts',
    'node_modules/sql.js/dist/sql-wasm.js',
    'node_modules/react-native-web/dist/index.js',
  ])('rejects %s', path => {
    expect(() => checkBundledModules([...APP_MODULES, path])).toThrow(path);
  });

  test('rejects a bundle without the native services', () => {
    expect(() => checkBundledModules(['index.js'])).toThrow(
      'createNativeServices',
    );
  });
});

describe('checkResourceNames', () => {
  test('accepts distinct names', () => {
    expect(() =>
      checkResourceNames([
        'audio/word-fish.mp3',
        'audio/word-dish.mp3',
        'images/word-fish.webp',
      ]),
    ).not.toThrow();
  });

  test.each([
    ['a hyphen', 'audio/word-ice-cream.mp3', 'audio/word-icecream.mp3'],
    ['case', 'audio/Wow.mp3', 'audio/wow.mp3'],
    ['the extension', 'images/fish.png', 'images/fish.webp'],
    ['a separator', 'audio/word/fish.mp3', 'audio/word_fish.mp3'],
  ])('rejects names that differ only by %s', (_, firstPath, secondPath) => {
    expect(() => checkResourceNames([firstPath, secondPath])).toThrow(
      secondPath,
    );
  });
});

describe('checkAppSize', () => {
  test('accepts 14 MB', () => {
    expect(() => checkAppSize(14_000_000)).not.toThrow();
  });

  test('rejects one byte more', () => {
    expect(() => checkAppSize(14_000_001)).toThrow('at most 14.00 MB');
  });
});

test('measureAppSize totals bytecode, assets, text fonts and the icon font', () => {
  const bundle = {
    bytecodePath: 'index.js',
    assetPaths: ['assets/branding/icon.png', 'assets/branding/splash.png'],
  };
  const expectedPaths = [
    bundle.bytecodePath,
    ...bundle.assetPaths,
    ...Object.values(FONTS).map(fontName => `assets/fonts/${fontName}.ttf`),
    'node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
  ];

  expect(measureAppSize(bundle).totalBytes).toBe(
    sumBy(expectedPaths, path => statSync(path).size),
  );
});
