import {getPhraseClipId} from '../../content/clips';
import type {PhraseId} from '../../content/phrases';
import {getWord} from '../../content/words';
import {readTable} from '../content/readTable';

/** Every stroke order is inferred; the shapes of these letters allow several. */
const DOUBTFUL_LETTER_IDS = [
  'letter-raa',
  'letter-baa',
  'letter-kaafu',
  'letter-zaviyani',
  'letter-taviyani',
  'letter-chaviyani',
];

function readDoubtfulRowIds(tableName: string): string[] {
  return readTable(tableName)
    .filter(row => row.confidence !== 'high')
    .map(row => row.id);
}

const DOUBTFUL_CLIP_IDS = new Set([
  ...DOUBTFUL_LETTER_IDS,
  ...readDoubtfulRowIds('words').map(wordId => getWord(wordId).contentId),
  ...readDoubtfulRowIds('phrases').map(phraseId =>
    getPhraseClipId(phraseId as PhraseId),
  ),
]);

export function isDoubtful(clipId: string): boolean {
  return DOUBTFUL_CLIP_IDS.has(clipId);
}
