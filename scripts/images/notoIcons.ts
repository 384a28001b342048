import {icons} from '@iconify-json/noto';
import {addOutline, wrapInSvg} from './svg';

/** Noto icons that illustrate no word, keyed by image id. */
export const EXTRA_NOTO_ICONS: Readonly<Record<string, string>> = {
  'art-crayon': 'crayon',
  'art-hand': 'backhand-index-pointing-up-medium-skin-tone',
  'art-jellyfish': 'jellyfish',
  'art-magnifier': 'magnifying-glass-tilted-left',
  'art-sparkles': 'sparkles',
  'art-tropical-fish': 'tropical-fish',
};

/** Icons that need an outline to be visible on a white card. */
const PALE_ICONS = new Set([
  'cloud',
  'cloud-with-rain',
  'fork-and-knife-with-plate',
  'tooth',
]);

const PALE_ICON_OUTLINE = {color: '#AEBBC7', blurRadius: 1};

export function getNotoSvg(iconName: string): string {
  const icon = icons.icons[iconName];
  if (!icon) {
    throw new Error(
      `iconName must be in @iconify-json/noto, received "${iconName}"`,
    );
  }
  const {body, width = icons.width, height = icons.height} = icon;
  return wrapInSvg(
    PALE_ICONS.has(iconName) ? addOutline(body, PALE_ICON_OUTLINE) : body,
    width,
    height,
  );
}
