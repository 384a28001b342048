import {LETTERS} from '../../content/letters';
import {getWordsInCategory} from '../../content/words';

export function findWordByEnglish(category, english) {
  return getWordsInCategory(category).find(word => word.english === english);
}

/** Each solver maps what the prompt shows to the label of the right choice. */
export const CHOICE_SOLVERS = {
  findWord: ({promptLabel}) => findWordByEnglish('object', promptLabel).thaana,
  firstLetter: ({promptLabel}) =>
    LETTERS[findWordByEnglish('object', promptLabel).firstLetterIndex]
      .nameLatin,
  count: ({pictureCount}) =>
    getWordsInCategory('number')[pictureCount - 1].thaana,
  colours: ({promptLabel}) => findWordByEnglish('colour', promptLabel).thaana,
  shapes: ({promptLabel}) => findWordByEnglish('shape', promptLabel).thaana,
};
