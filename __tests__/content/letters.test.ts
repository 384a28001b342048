import {range} from 'es-toolkit';
import {LETTERS, STROKE_BOX_SIZE} from '../../content/letters';
import strokeRows from '../../content/source/strokes.json';

const ALPHABET =
  'haa shaviyani noonu raa baa lhaviyani kaafu alifu vaavu meemu faafu dhaalu ' +
  'thaa laamu gaafu gnaviyani seenu daviyani zaviyani taviyani yaa paviyani ' +
  'javiyani chaviyani';

const findLetterNames = predicate =>
  LETTERS.filter(predicate).map(letter => letter.nameLatin);

test('the letters are in alphabet order', () => {
  expect(LETTERS.map(letter => letter.nameLatin)).toEqual(ALPHABET.split(' '));
});

test('the glyphs are U+0780 to U+0797', () => {
  expect(LETTERS.map(letter => letter.glyph)).toEqual(
    range(0x0780, 0x0798).map(codePoint => String.fromCodePoint(codePoint)),
  );
});

test('every name starts with its letter', () => {
  expect(
    findLetterNames(letter => !letter.nameThaana.startsWith(letter.glyph)),
  ).toEqual([]);
});

describe('picture words', () => {
  test('start with their letter, except that of shaviyani', () => {
    expect(
      findLetterNames(
        letter => letter.pictureWord.firstLetterIndex !== letter.index,
      ),
    ).toEqual(['shaviyani']);
  });

  test('contain their letter', () => {
    expect(
      findLetterNames(
        letter => !letter.pictureWord.thaana.includes(letter.glyph),
      ),
    ).toEqual([]);
  });
});

describe('strokes', () => {
  test('are listed in the order of the letters', () => {
    expect(strokeRows.map(row => row.glyph)).toEqual(
      LETTERS.map(letter => letter.glyph),
    );
  });

  test('exist for every letter', () => {
    expect(findLetterNames(letter => letter.strokes.length === 0)).toEqual([]);
  });

  test('have at least two points', () => {
    expect(
      findLetterNames(letter =>
        letter.strokes.some(stroke => stroke.length < 2),
      ),
    ).toEqual([]);
  });

  test('stay inside the stroke box', () => {
    const isInside = ({x, y}) =>
      Math.min(x, y) >= 0 && Math.max(x, y) <= STROKE_BOX_SIZE;

    expect(
      findLetterNames(letter => !letter.strokes.flat().every(isInside)),
    ).toEqual([]);
  });
});
