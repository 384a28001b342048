import {LETTERS} from '../../../content/letters';
import {FILI} from '../../../content/orthography';
import {convertText, convertWord} from '../../../scripts/audio/speech/phonemes';

const getPhones = word =>
  convertWord(word)
    .map(segment => segment.phone)
    .join(' ');
const getDurationMs = (word, phone) =>
  convertWord(word).find(segment => segment.phone === phone).durationMs;

describe('phones', () => {
  test.each([
    ['a letter precedes its fili', 'ބުޅާ', 'b uh L aa'],
    ['alifu is silent', 'އިރު', 'ih r uh'],
    ['a letter with sukun has no vowel', 'މަސް', 'm a s'],
    ['gnaviyani is n with a palatal glide', 'ޏަމު', 'n y a m uh'],
    ['bare noonu is m before baa', 'އަނބު', 'a m b uh'],
    ['bare noonu is retroflex before daviyani', 'ގޮނޑި', 'g oh N D ih'],
    ['bare noonu is n before dhaalu', 'ހަނދު', 'h a n dh uh'],
    ['bare noonu can start a tile', 'ނގާ', 'n g aa'],
    ['noonu with sukun is n before a stop', 'ފަންކާ', 'f a n k aa'],
    ['noonu with sukun merges with a nasal', 'މަންމަ', 'm a m a'],
    ['alifu with sukun merges with a consonant', 'ބައްޕަ', 'b a p a'],
    ['alifu with sukun is n before haa', 'އެއްހާ', 'eh n h aa'],
    ['final shaviyani with sukun has no phone', 'ރަށް', 'r a'],
    ['thaa with sukun is a glide', 'ފޮތް', 'f oh y'],
    ['thaa with sukun adds no glide after ibifili', 'ހިތް', 'h ih'],
    ['a and i form a diphthong', 'ފައި', 'f ay'],
    ['a and u form a diphthong', 'އައު', 'aw'],
    ['v links a rounded vowel to the next vowel', 'މާމުއި', 'm aa m uh v ih'],
    ['y links a front vowel to the next vowel', 'ރޭޑިއޯ', 'r ee D ih y oo'],
    ['y links a to e', 'ހައެއް', 'h a y eh'],
  ])('%s', (_rule, word, expected) => {
    expect(getPhones(word)).toBe(expected);
  });

  test('the 240 letter-and-fili syllables all differ', () => {
    const phones = LETTERS.flatMap(letter =>
      FILI.map(fili => getPhones(letter.glyph + fili.mark)),
    );

    expect(new Set(phones).size).toBe(240);
  });
});

describe('word endings', () => {
  test.each([
    ['alifu', 'glottal-stop', 'ބޮއް'],
    ['shaviyani', 'glottal-stop', 'ރަށް'],
    ['thaa', 'glottal-stop', 'ފޮތް'],
    ['noonu', 'velar-nasal', 'ފެން'],
    ['seenu', undefined, 'މަސް'],
  ])('final %s with sukun has the ending %s', (_letter, expected, word) => {
    expect(convertWord(word).at(-1).ending).toBe(expected);
  });
});

describe('durations', () => {
  test('a long vowel lasts over twice as long as a short one', () => {
    expect(getDurationMs('ކާޅު', 'aa')).toBeGreaterThan(
      2 * getDurationMs('ކަޅު', 'a'),
    );
  });

  test('a word-final vowel is lengthened', () => {
    const [, firstVowel, , finalVowel] = convertWord('ހިނި');

    expect(finalVowel.durationMs).toBeGreaterThan(firstVowel.durationMs);
  });

  test.each([
    ['alifu', 'ބައްޕަ', 'ޕަ', 'p'],
    ['noonu', 'ކަންނެލި', 'ނެ', 'n'],
  ])(
    '%s with sukun doubles the next consonant',
    (_letter, geminated, single, phone) => {
      expect(getDurationMs(geminated, phone)).toBeGreaterThan(
        2 * getDurationMs(single, phone),
      );
    },
  );

  test('bare noonu lasts under half as long as noonu with sukun', () => {
    expect(getDurationMs('ޑިނގާ', 'n')).toBeLessThan(
      getDurationMs('ސިންގާ', 'n') / 2,
    );
  });
});

describe('invalid spelling', () => {
  test.each([
    ['an empty word', '', 'only the 24 Thaana letters'],
    ['Latin letters', 'mas', 'only the 24 Thaana letters'],
    ['a dotted letter', 'ޝާ', 'only the 24 Thaana letters'],
    ['two marks on one letter', 'މ\u07A6\u07A8', 'at most one mark'],
    ['a bare letter', 'މަސ', 'letter at index 1 of "މަސ" must carry'],
    ['bare noonu before kaafu', 'ފަނކާ', 'must carry a fili or sukun'],
    ['a glottal stop with no vowel', 'އް', 'must follow a fili'],
  ])('rejects %s', (_description, word, expectedMessage) => {
    expect(() => convertWord(word)).toThrow(expectedMessage);
  });
});

describe('convertText', () => {
  test('converts each word separately', () => {
    expect(convertText('ދިގު އަކަ')).toEqual([
      convertWord('ދިގު'),
      convertWord('އަކަ'),
    ]);
  });

  test('ignores a question mark', () => {
    expect(convertText('ކާކު؟')).toEqual([convertWord('ކާކު')]);
  });
});
