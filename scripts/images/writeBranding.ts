import {mkdirSync} from 'node:fs';
import {readDrawing} from './drawings';
import {rasterizeSvg, wrapInSvg} from './svg';

const OUTPUT_DIRECTORY = 'assets/branding';
const SIZE_PX = 1024;

// Percentages of the image width. Android may mask everything outside the
// central circle, 66/108 of an adaptive icon wide.
const ICON_LOGO_SIZE = 72;
const ADAPTIVE_LOGO_SIZE = 46;

const SILHOUETTE_FILTER =
  '<filter id="silhouette"><feColorMatrix in="SourceAlpha"/></filter>';

function drawLogo(size: number): string {
  const offset = (100 - size) / 2;
  return `<svg x="${offset}" y="${offset}" width="${size}" height="${size}">${readDrawing('word-dhoni')}</svg>`;
}

/** Writes the app icons and the launch image that app.json names. */
export async function writeBranding(): Promise<void> {
  const background = readDrawing('icon-background');
  const adaptiveLogo = drawLogo(ADAPTIVE_LOGO_SIZE);
  const opaqueImages = {
    icon: background + drawLogo(ICON_LOGO_SIZE),
    'adaptive-background': background,
  };
  const transparentImages = {
    'adaptive-foreground': adaptiveLogo,
    'adaptive-monochrome': `${SILHOUETTE_FILTER}<g filter="url(#silhouette)">${adaptiveLogo}</g>`,
    splash: drawLogo(ICON_LOGO_SIZE),
  };

  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  for (const [name, body] of Object.entries(opaqueImages)) {
    // The App Store rejects an icon that has an alpha channel.
    await rasterizeSvg(wrapInSvg(body), SIZE_PX)
      .removeAlpha()
      .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
  }
  for (const [name, body] of Object.entries(transparentImages)) {
    await rasterizeSvg(wrapInSvg(body), SIZE_PX).toFile(
      `${OUTPUT_DIRECTORY}/${name}.png`,
    );
  }
}
