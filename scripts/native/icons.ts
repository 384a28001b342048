import sharp, {type Sharp} from 'sharp';

export interface Icon {
  sourcePath: string;
  outputPath: string;
  sizePx: number;
  /** Transparent border added on each side. */
  marginPx: number;
}

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSET_CATALOG = 'ios/AkuruDhoni/Images.xcassets';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_SCALES = {image: 1, 'image@2x': 2, 'image@3x': 3};

export const ADAPTIVE_ICON_LAYERS = ['foreground', 'background', 'monochrome'];

const LEGACY_ICON_DP = 48;
const ADAPTIVE_ICON_DP = 108;
// Android crops the launch image to a 192 dp circle on a 288 dp canvas.
const SPLASH_CANVAS_DP = 288;
const SPLASH_IMAGE_DP = 180;

function defineIcon(
  sourceName: string,
  outputPath: string,
  sizePx: number,
  marginPx = 0,
): Icon {
  const sourcePath = `assets/branding/${sourceName}.png`;
  return {sourcePath, outputPath, sizePx, marginPx};
}

function listAndroidIcons(density: string, scale: number): Icon[] {
  const mipmapDirectory = `${ANDROID_RESOURCES}/mipmap-${density}`;
  return [
    defineIcon(
      'icon',
      `${mipmapDirectory}/ic_launcher.png`,
      LEGACY_ICON_DP * scale,
    ),
    ...ADAPTIVE_ICON_LAYERS.map(layer =>
      defineIcon(
        `adaptive-${layer}`,
        `${mipmapDirectory}/ic_launcher_${layer}.png`,
        ADAPTIVE_ICON_DP * scale,
      ),
    ),
    defineIcon(
      'splash',
      `${ANDROID_RESOURCES}/drawable-${density}/splashscreen_logo.png`,
      SPLASH_IMAGE_DP * scale,
      ((SPLASH_CANVAS_DP - SPLASH_IMAGE_DP) / 2) * scale,
    ),
  ];
}

const IOS_APP_ICON = defineIcon(
  'icon',
  `${IOS_ASSET_CATALOG}/AppIcon.appiconset/App-Icon-1024x1024@1x.png`,
  1024,
);

/** Every app icon and launch image of the two native projects. */
export const ICONS: Icon[] = [
  IOS_APP_ICON,
  ...Object.entries(IOS_SCALES).map(([fileName, scale]) =>
    defineIcon(
      'splash',
      `${IOS_ASSET_CATALOG}/SplashScreenLogo.imageset/${fileName}.png`,
      SPLASH_IMAGE_DP * scale,
    ),
  ),
  ...Object.entries(ANDROID_SCALES).flatMap(([density, scale]) =>
    listAndroidIcons(density, scale),
  ),
];

export function renderIcon(icon: Icon, source: Buffer): Sharp {
  const image = sharp(source).resize(icon.sizePx, icon.sizePx);
  // App Store Connect rejects an app icon that has an alpha channel.
  return icon === IOS_APP_ICON
    ? image.removeAlpha()
    : image.extend({
        top: icon.marginPx,
        right: icon.marginPx,
        bottom: icon.marginPx,
        left: icon.marginPx,
        background: 'transparent',
      });
}
