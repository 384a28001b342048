import pictureConflicts from './generated/pictureConflicts.json';
import wordRows from './generated/words.json';
import {getFirstLetterIndex} from './orthography';

type WordCategory = 'object' | 'number' | 'colour' | 'shape';

export interface Word {
  id: string;
  /** Names the word in stored progress; also its clip id and its image id. */
  contentId: string;
  thaana: string;
  latin: string;
  english: string;
  category: WordCategory;
  topic: string;
  syllables: readonly string[];
  firstLetterIndex: number;
}

export const WORDS: readonly Word[] = wordRows.map(row => ({
  ...row,
  contentId: `word-${row.id}`,
  category: row.category as WordCategory,
  firstLetterIndex: getFirstLetterIndex(row.thaana),
}));

/** Groups of word ids that one picture could stand for. */
export const PICTURE_CONFLICTS: readonly (readonly string[])[] =
  pictureConflicts;

const WORDS_BY_ID = new Map(WORDS.map(word => [word.id, word]));

export function getWord(wordId: string): Word {
  const word = WORDS_BY_ID.get(wordId);
  if (!word) {
    throw new Error(`wordId must be in words.tsv, received "${wordId}"`);
  }
  return word;
}

export function getWordsInCategory(category: WordCategory): Word[] {
  return WORDS.filter(word => word.category === category);
}
