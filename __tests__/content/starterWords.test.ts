import {STARTER_WORDS} from '../../content/starterWords';

test('every starter word has at most 2 syllables', () => {
  expect(STARTER_WORDS.filter(word => word.syllables.length > 2)).toEqual([]);
});
