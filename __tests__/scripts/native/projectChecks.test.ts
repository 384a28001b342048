import sharp from 'sharp';
import {readLibraryManifests} from '../../../scripts/native/autolinking';
import {PROJECT_CHECKS} from '../../../scripts/native/projectChecks';
import {
  getText,
  PATHS,
  readProjectFiles,
} from '../../../scripts/native/projectFiles';

const ANDROID_ICON_PATH =
  'android/app/src/main/res/mipmap-mdpi/ic_launcher.png';
const ANDROID_FONT_PATH = 'android/app/src/main/assets/fonts/Baloo2-Bold.ttf';
const LIBRARY = {
  name: '@dr.pogodin/react-native-fs',
  directory: 'node_modules/@dr.pogodin/react-native-fs',
};
const LIBRARY_MANIFEST_PATH = `${LIBRARY.directory}/android/src/main/AndroidManifest.xml`;
const LIBRARY_PRIVACY_PATH = `${LIBRARY.directory}/ios/PrivacyInfo.xcprivacy`;

const VALID_FILES = new Map([
  ...readProjectFiles(),
  ...readLibraryManifests([LIBRARY]),
]);

// For each check: [path, search, replacement, text expected in the error].
// prettier-ignore
const BREAKING_EDITS = {
  'app name': [
    [PATHS.strings, 'Akuru Dhoni', 'Other', 'Akuru Dhoni'],
    [PATHS.infoPlist, 'Akuru Dhoni', 'Other', 'CFBundleDisplayName'],
    [PATHS.mainManifest, '"@style/AppTheme"', '"@style/AppTheme', 'not well-formed'],
  ],
  'application id': [
    [PATHS.appGradle, "applicationId 'com", "applicationId 'org", 'applicationId'],
    [PATHS.xcodeProject, 'com.akurudhoni', 'org.other', 'PRODUCT_BUNDLE_IDENTIFIER'],
  ],
  'app version': [
    [PATHS.appGradle, 'versionName "', 'versionName "9', 'versionName'],
    [PATHS.xcodeProject, 'MARKETING_VERSION = ', '$&9', 'MARKETING_VERSION'],
  ],
  'release signing': [
    [PATHS.appGradle, 'signingConfigs.release', 'signingConfigs.debug', 'signingConfigs.release'],
    [PATHS.appGradle, /keyPassword .*/, "keyPassword 'literal'", 'KEY_PASSWORD'],
  ],
  'forbidden text': [
    [PATHS.podfile, 'AkuruDhoni', 'HelloWorld', 'template leftover'],
    [PATHS.xcodeProject, '../assets', '/Users/someone/assets', 'machine path'],
    ['ios/.xcode.env', '$(command -v node)', '/opt/homebrew/bin/node', 'machine path'],
    ['package-lock.json', '"integrity"', '"resolved": "https://example.test/a.tgz", $&', 'registry host'],
    ['.npmrc', /^/, 'registry=https://example.test\n', 'registry host'],
  ],
  'icon references': [
    [PATHS.mainManifest, '@mipmap/ic_launcher', '@drawable/other', '@mipmap/ic_launcher'],
    [PATHS.adaptiveIcon, /<monochrome.*/, '', 'monochrome'],
    [PATHS.xcodeProject, '= AppIcon', '= Other', 'APPICON_NAME'],
  ],
  'launch screen': [
    [PATHS.mainManifest, 'Theme.App.SplashScreen', 'AppTheme', 'theme of <activity>'],
    [PATHS.colors, '#AEE1FF', '#FFFFFF', '#AEE1FF'],
    [PATHS.mainActivity, /SplashScreenManager\.register.*/, '', 'registerOnActivity'],
    [PATHS.infoPlist, '>SplashScreen<', '>Other<', 'UILaunchStoryboardName'],
  ],
  'linked fonts': [
    [ANDROID_FONT_PATH, /^/, 'other', 'must be a copy'],
    [PATHS.xcodeProject, '/* Baloo2-Bold.ttf in Resources */,', ',', 'Baloo2-Bold.ttf'],
    [PATHS.infoPlist, 'NotoSansThaana-Medium', 'Other', 'NotoSansThaana-Medium.ttf'],
    [PATHS.infoPlist, 'MaterialDesignIcons', 'Other', 'MaterialDesignIcons.ttf'],
  ],
  'screen support': [
    [PATHS.mainManifest, '"unspecified"', '"portrait"', 'screenOrientation'],
    [PATHS.infoPlist, /.*LandscapeLeft.*/, '', 'UISupportedInterfaceOrientations'],
    [PATHS.xcodeProject, '"1,2"', '1', 'TARGETED_DEVICE_FAMILY'],
  ],
  'light appearance': [
    [PATHS.styles, '.Light.', '.DayNight.', 'Light'],
    [PATHS.infoPlist, '>Light<', '>Automatic<', 'UIUserInterfaceStyle'],
  ],
  'layout direction': [
    [PATHS.mainManifest, 'supportsRtl="false"', 'supportsRtl="true"', 'supportsRtl'],
    [PATHS.appDelegate, 'allowRTL(false)', 'allowRTL(true)', 'allowRTL'],
  ],
  'hardware back': [
    [PATHS.mainManifest, 'Callback="false"', 'Callback="true"', 'enableOnBackInvokedCallback'],
  ],
  'scene lifecycle': [
    [PATHS.infoPlist, 'UIApplicationSceneManifest', 'Other', 'UIApplicationSceneManifest'],
    [PATHS.appDelegate, ', ExpoReactNativeFactoryProvider', '', 'ExpoReactNativeFactoryProvider'],
  ],
  'Android permissions': [
    [PATHS.mainManifest, 'permission.RECORD_AUDIO', 'permission.VIBRATE', 'VIBRATE'],
    [PATHS.releaseManifest, /.*WRITE_EXTERNAL_STORAGE.*/, '', 'WRITE_EXTERNAL_STORAGE'],
    [PATHS.releaseManifest, 'INTERNET" tools:node="remove"', 'INTERNET"', 'INTERNET'],
    [PATHS.releaseManifest, 'INTERNET', 'RECORD_AUDIO', 'must not remove'],
    [PATHS.debugManifest, /.*INTERNET.*/, '', 'INTERNET'],
    [LIBRARY_MANIFEST_PATH, 'WRITE_EXTERNAL_STORAGE', 'CAMERA', 'adds android.permission.CAMERA'],
  ],
  'optional microphone': [
    [PATHS.mainManifest, 'required="false"', 'required="true"', 'required of <uses-feature>'],
    [PATHS.mainManifest, /<uses-feature.*/, '', 'android.hardware.microphone'],
  ],
  'iOS permissions': [
    [PATHS.infoPlist, '<dict>', '$&<key>NSCameraUsageDescription</key><string>a</string>', 'NSCamera'],
    [PATHS.infoPlist, /A grown-up[^<]*/, 'Microphone', 'NSMicrophoneUsageDescription'],
    [PATHS.podfile, "'Microphone'", "$&, 'Camera'", 'setup_permissions'],
  ],
  'backup exclusion': [
    [PATHS.mainManifest, 'allowBackup="false"', 'allowBackup="true"', 'allowBackup'],
    [PATHS.mainManifest, /android:dataExtractionRules.*/, '', 'dataExtractionRules'],
    [PATHS.extractionRules, /.*"sharedpref".*/, '', 'cloud-backup'],
    [PATHS.extractionRules, /<device-transfer>.*<\/device-transfer>/s, '', 'device-transfer'],
    [PATHS.infoPlist, '<dict>', '$&<key>RCTAsyncStorageExcludeFromBackup</key><false/>', 'RCTAsyncStorage'],
  ],
  'privacy manifest': [
    [PATHS.xcodeProject, '/* PrivacyInfo.xcprivacy in Resources */,', ',', 'PrivacyInfo.xcprivacy'],
    [PATHS.privacyManifest, '<false/>', '<true/>', 'NSPrivacyTracking'],
    [PATHS.privacyManifest, '<array/>', '<array><dict/></array>', 'NSPrivacyCollectedDataTypes'],
    [LIBRARY_PRIVACY_PATH, 'CategoryDiskSpace', 'CategoryActiveKeyboards', 'ActiveKeyboards'],
  ],
};

function replaceFile(path, contents) {
  return new Map(VALID_FILES).set(path, Buffer.from(contents));
}

async function runCheck(name, files) {
  await PROJECT_CHECKS[name](files);
}

test.each(Object.keys(PROJECT_CHECKS))(
  'the committed projects pass "%s"',
  async name => {
    await expect(runCheck(name, VALID_FILES)).resolves.toBeUndefined();
  },
);

describe.each(Object.entries(BREAKING_EDITS))('%s', (name, edits) => {
  test.each(edits)(
    'fails when %s changes %s to "%s"',
    async (path, search, replacement, expectedMessage) => {
      const text = getText(VALID_FILES, path).replace(search, replacement);

      await expect(runCheck(name, replaceFile(path, text))).rejects.toThrow(
        expectedMessage,
      );
    },
  );
});

describe('icon images', () => {
  test('fails when an icon differs from its source', async () => {
    const invertedIcon = await sharp(ANDROID_ICON_PATH).negate().toBuffer();
    const files = replaceFile(ANDROID_ICON_PATH, invertedIcon);

    await expect(runCheck('icon images', files)).rejects.toThrow(
      `${ANDROID_ICON_PATH} differs`,
    );
  });

  test('fails when an icon is missing', async () => {
    const files = new Map(VALID_FILES);
    files.delete(ANDROID_ICON_PATH);

    await expect(runCheck('icon images', files)).rejects.toThrow(
      `${ANDROID_ICON_PATH} is missing`,
    );
  });
});
