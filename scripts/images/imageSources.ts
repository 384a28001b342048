import {readTable} from '../content/readTable';
import {listArtDrawingIds, readDrawing} from './drawings';
import {generatePictureSvg} from './generatedPictures';
import {EXTRA_NOTO_ICONS, getNotoSvg} from './notoIcons';

const NOTO_PREFIX = 'noto:';

interface ImageSource {
  imageId: string;
  svg: string;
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

export function listImageSources(): ImageSource[] {
  return [
    ...readTable('words').map(row => ({
      imageId: `word-${row.id}`,
      svg: getWordSvg(row.id, row.picture),
    })),
    ...listArtDrawingIds().map(imageId => ({
      imageId,
      svg: readDrawing(imageId),
    })),
    ...Object.entries(EXTRA_NOTO_ICONS).map(([imageId, iconName]) => ({
      imageId,
      svg: getNotoSvg(iconName),
    })),
  ];
}
