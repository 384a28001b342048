import {icons} from '@iconify-json/noto';
import {getIconData, iconToHTML, iconToSVG} from '@iconify/utils';

/** Noto icons that illustrate no word, keyed by image id. */
export const EXTRA_NOTO_ICONS: Readonly<Record<string, string>> = {
  'art-crayon': 'crayon',
  'art-hand': 'backhand-index-pointing-up-medium-skin-tone',
  'art-jellyfish': 'jellyfish',
  'art-magnifier': 'magnifying-glass-tilted-left',
  'art-sparkles': 'sparkles',
  'art-tropical-fish': 'tropical-fish',
};

export function getNotoSvg(iconName: string): string {
  const icon = getIconData(icons, iconName);
  if (!icon) {
    throw new Error(
      `iconName must be in @iconify-json/noto, received "${iconName}"`,
    );
  }
  const {attributes, body} = iconToSVG(icon, {height: 'auto'});
  return iconToHTML(body, attributes);
}
