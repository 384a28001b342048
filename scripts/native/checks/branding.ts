import assert from 'node:assert/strict';
import {basename} from 'node:path';
import sharp from 'sharp';
import {FONTS} from '../../../config/theme';
import {
  assertContains,
  assertInfoPlistValue,
  assertManifestAttribute,
  assertXcodeSetting,
} from '../assertions';
import {ADAPTIVE_ICON_LAYERS, ICONS, renderIcon} from '../icons';
import {getBytes, PATHS, type ProjectFiles} from '../projectFiles';

const ICON_FONT_FILE = 'MaterialDesignIcons.ttf';
const LAUNCH_BACKGROUND = '#AEE1FF';
// Resampling differs slightly between processors. Channel values are 0..255.
const MAX_MEAN_CHANNEL_DIFFERENCE = 1;

function arePixelsSimilar(actual: Buffer, expected: Buffer): boolean {
  if (actual.length !== expected.length) {
    return false;
  }
  const totalDifference = actual.reduce(
    (sum, value, index) => sum + Math.abs(value - expected[index]),
    0,
  );
  return totalDifference / actual.length <= MAX_MEAN_CHANNEL_DIFFERENCE;
}

export async function checkIconImages(files: ProjectFiles): Promise<void> {
  for (const icon of ICONS) {
    const {sourcePath, outputPath} = icon;
    const actual = sharp(getBytes(files, outputPath));
    const expected = renderIcon(icon, getBytes(files, sourcePath));
    assert.ok(
      arePixelsSimilar(
        await actual.raw().toBuffer(),
        await expected.raw().toBuffer(),
      ),
      `${outputPath} differs from ${sourcePath}; run npm run generate:icons`,
    );
  }
}

export function checkIconReferences(files: ProjectFiles): void {
  assertManifestAttribute(files, 'application', 'icon', '@mipmap/ic_launcher');
  for (const layer of ADAPTIVE_ICON_LAYERS) {
    assertContains(
      files,
      PATHS.adaptiveIcon,
      `<${layer} android:drawable="@mipmap/ic_launcher_${layer}"`,
    );
  }
  assertXcodeSetting(files, 'ASSETCATALOG_COMPILER_APPICON_NAME', 'AppIcon');
}

export function checkLaunchScreen(files: ProjectFiles): void {
  assertManifestAttribute(
    files,
    'activity',
    'theme',
    '@style/Theme.App.SplashScreen',
  );
  assertContains(files, PATHS.styles, '@drawable/splashscreen_logo');
  assertContains(
    files,
    PATHS.colors,
    `"splashscreen_background">${LAUNCH_BACKGROUND}<`,
  );
  assertContains(
    files,
    PATHS.mainActivity,
    'SplashScreenManager.registerOnActivity(this)',
  );
  assertInfoPlistValue(
    files,
    'UILaunchStoryboardName',
    basename(PATHS.launchStoryboard, '.storyboard'),
  );
  assertContains(files, PATHS.launchStoryboard, 'image="SplashScreenLogo"');
}

export function checkFonts(files: ProjectFiles): void {
  for (const fontName of Object.values(FONTS)) {
    const fileName = `${fontName}.ttf`;
    const sourcePath = `assets/fonts/${fileName}`;
    const androidPath = `android/app/src/main/${sourcePath}`;
    assert.ok(
      getBytes(files, androidPath).equals(getBytes(files, sourcePath)),
      `${androidPath} must be a copy of ${sourcePath}`,
    );
    assertContains(
      files,
      PATHS.xcodeProject,
      `/* ${fileName} in Resources */,`,
    );
    assertContains(files, PATHS.infoPlist, `<string>${fileName}</string>`);
  }
  // The icon library copies its own font, but iOS loads only listed fonts.
  assertContains(files, PATHS.infoPlist, `<string>${ICON_FONT_FILE}</string>`);
}
