import {difference, uniq, uniqBy} from 'es-toolkit';
import {LETTERS} from '../../content/letters';
import {TOPICS} from '../../content/topics';
import {
  getWord,
  getWordsInCategory,
  PICTURE_CONFLICTS,
  WORDS,
} from '../../content/words';
import {readTable} from '../../scripts/content/readTable';

const CATEGORIES = ['object', 'number', 'colour', 'shape'];
const WORD_IDS = WORDS.map(word => word.id);

const findWordIds = predicate => WORDS.filter(predicate).map(word => word.id);

test('the generated words match words.tsv', () => {
  const expected = readTable('words').map(
    ({id, thaana, latin, english, category, topic, syllables}) => ({
      id,
      thaana,
      latin,
      english,
      category,
      topic,
      syllables: syllables.split('-'),
    }),
  );

  expect(WORDS).toMatchObject(expected);
});

describe('ids', () => {
  test('are unique', () => {
    expect(WORD_IDS).toEqual(uniq(WORD_IDS));
  });

  test('are valid in asset names', () => {
    expect(findWordIds(word => !/^[a-z0-9-]+$/.test(word.id))).toEqual([]);
  });

  test('getWord rejects an unknown id', () => {
    expect(() => getWord('no-such-word')).toThrow('received "no-such-word"');
  });
});

describe('categories', () => {
  test('every word has a known category', () => {
    expect(findWordIds(word => !CATEGORIES.includes(word.category))).toEqual(
      [],
    );
  });

  test.each([
    ['object', 196],
    ['colour', 11],
    ['shape', 8],
  ])('%s has at least %i words', (category, minimumCount) => {
    expect(getWordsInCategory(category).length).toBeGreaterThanOrEqual(
      minimumCount,
    );
  });

  test('the numbers are one to ten, in order', () => {
    expect(getWordsInCategory('number').map(word => word.id)).toEqual(
      'one two three four five six seven eight nine ten'.split(' '),
    );
  });

  test.each(CATEGORIES)('no two %s words share a spelling', category => {
    const words = getWordsInCategory(category);

    expect(
      difference(
        words,
        uniqBy(words, word => word.thaana),
      ),
    ).toEqual([]);
  });
});

describe('spelling', () => {
  test('the syllables spell the word', () => {
    expect(
      findWordIds(
        word => word.syllables.join('') !== word.thaana.replaceAll(' ', ''),
      ),
    ).toEqual([]);
  });

  test('a syllable starts with a letter and its fili, after any bare noonu', () => {
    const syllableStart = /^\u0782?[\u0780-\u0797][\u07A6-\u07AF]/;

    expect(
      findWordIds(word =>
        word.syllables.some(syllable => !syllableStart.test(syllable)),
      ),
    ).toEqual([]);
  });

  test('firstLetterIndex is that of the first glyph', () => {
    expect(
      findWordIds(
        word => LETTERS[word.firstLetterIndex]?.glyph !== word.thaana[0],
      ),
    ).toEqual([]);
  });
});

describe('topics', () => {
  test('TOPICS lists each topic of the words once', () => {
    expect(TOPICS.map(topic => topic.id).sort()).toEqual(
      uniq(WORDS.map(word => word.topic)).sort(),
    );
  });

  test('every topic image is the picture of a word', () => {
    expect(
      difference(
        TOPICS.map(topic => topic.imageId),
        WORDS.map(word => word.contentId),
      ),
    ).toEqual([]);
  });
});

describe('picture conflicts', () => {
  test('name existing words', () => {
    expect(difference(PICTURE_CONFLICTS.flat(), WORD_IDS)).toEqual([]);
  });

  test('hold at least two different words', () => {
    expect(PICTURE_CONFLICTS.filter(group => uniq(group).length < 2)).toEqual(
      [],
    );
  });
});
