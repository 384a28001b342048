import {STICKERS} from '../../content/stickers';
import {readTable} from '../content/readTable';
import {listArtDrawingIds, readDrawing} from './drawings';
import {generatePictureSvg} from './generatedPictures';
import {EXTRA_NOTO_ICONS, getNotoSvg} from './notoIcons';
import {addOutline, wrapInSvg} from './svg';

const NOTO_PREFIX = 'noto:';
const STICKER_OUTLINE = {color: '#FFFFFF', blurRadius: 1.8};
const STICKER_SIZE_PX = 352;

/** Drawings that are shown much larger or smaller than a word picture. */
const DRAWING_SIZES_PX: Readonly<Record<string, number>> = {
  'art-dolphin-asleep': 640,
  'art-fish-school': 128,
  'art-island': 224,
  'art-island-dusk': 224,
  'art-island-night': 224,
  'art-moonlight': 320,
  'art-reef': 384,
  'art-sticker-island-tall': 960,
  'art-sticker-island-wide': 680,
  'art-thicket': 224,
};

/** Drawings that suit the island better than the word picture, keyed by sticker id. */
const STICKER_DRAWING_IDS: Readonly<Record<string, string>> = {
  dhoni: 'art-dhoni-afloat',
  rainbow: 'art-rainbow',
};

interface ImageSource {
  imageId: string;
  svg: string;
  /** Length of the shorter side, where it differs from the default. */
  sizePx?: number;
}

/** `picture` is the value of the column of that name in words.tsv. */
export function getWordSvg(wordId: string, picture: string): string {
  if (picture.startsWith(NOTO_PREFIX)) {
    return getNotoSvg(picture.slice(NOTO_PREFIX.length));
  }
  if (picture === 'draw') {
    return readDrawing(`word-${wordId}`);
  }
  if (picture === 'generate') {
    return generatePictureSvg(wordId);
  }
  throw new Error(
    `picture of "${wordId}" must be noto:<icon>, draw or generate, received "${picture}"`,
  );
}

function drawSticker(svg: string): string {
  const picture = `<svg x="4" y="4" width="92" height="92">${svg}</svg>`;
  return wrapInSvg(addOutline(picture, STICKER_OUTLINE));
}

export function listImageSources(): ImageSource[] {
  const wordSvgs = Object.fromEntries(
    readTable('words').map(row => [row.id, getWordSvg(row.id, row.picture)]),
  );
  return [
    ...Object.entries(wordSvgs).map(([wordId, svg]) => ({
      imageId: `word-${wordId}`,
      svg,
    })),
    ...STICKERS.map(({id, imageId}) => ({
      imageId,
      svg: drawSticker(
        id in STICKER_DRAWING_IDS
          ? readDrawing(STICKER_DRAWING_IDS[id])
          : wordSvgs[id],
      ),
      sizePx: STICKER_SIZE_PX,
    })),
    ...listArtDrawingIds().map(imageId => ({
      imageId,
      svg: readDrawing(imageId),
      sizePx: DRAWING_SIZES_PX[imageId],
    })),
    ...Object.entries(EXTRA_NOTO_ICONS).map(([imageId, iconName]) => ({
      imageId,
      svg: getNotoSvg(iconName),
    })),
  ];
}
