import {
  assertContains,
  assertInfoPlistValue,
  assertManifestAttribute,
  assertXcodeSetting,
} from '../assertions';
import {PATHS, type ProjectFiles} from '../projectFiles';

const IOS_ORIENTATIONS = [
  'UIInterfaceOrientationPortrait',
  'UIInterfaceOrientationPortraitUpsideDown',
  'UIInterfaceOrientationLandscapeLeft',
  'UIInterfaceOrientationLandscapeRight',
];

export function checkScreenSupport(files: ProjectFiles): void {
  assertManifestAttribute(
    files,
    'activity',
    'screenOrientation',
    'unspecified',
  );
  assertInfoPlistValue(
    files,
    'UISupportedInterfaceOrientations',
    IOS_ORIENTATIONS,
  );
  assertInfoPlistValue(
    files,
    'UISupportedInterfaceOrientations~ipad',
    IOS_ORIENTATIONS,
  );
  // 1 is iPhone and 2 is iPad.
  assertXcodeSetting(files, 'TARGETED_DEVICE_FAMILY', '1,2');
}

export function checkLightAppearance(files: ProjectFiles): void {
  assertContains(files, PATHS.styles, 'Theme.AppCompat.Light.NoActionBar');
  assertInfoPlistValue(files, 'UIUserInterfaceStyle', 'Light');
}

export function checkLayoutDirection(files: ProjectFiles): void {
  assertManifestAttribute(files, 'application', 'supportsRtl', 'false');
  assertContains(files, PATHS.appDelegate, 'allowRTL(false)');
}

export function checkHardwareBack(files: ProjectFiles): void {
  assertManifestAttribute(
    files,
    'application',
    'enableOnBackInvokedCallback',
    'false',
  );
}

/** An app built with Xcode 27 crashes at launch without a scene delegate. */
export function checkSceneLifecycle(files: ProjectFiles): void {
  assertInfoPlistValue(files, 'UIApplicationSceneManifest', {
    UIApplicationSupportsMultipleScenes: false,
    UISceneConfigurations: {
      UIWindowSceneSessionRoleApplication: [
        {
          UISceneConfigurationName: 'Default Configuration',
          UISceneDelegateClassName: 'EXExpoAppSceneDelegate',
        },
      ],
    },
  });
  assertContains(files, PATHS.appDelegate, 'ExpoReactNativeFactoryProvider');
}
