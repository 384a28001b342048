import {getWordSvg} from '../../../scripts/images/imageSources';

test.each([
  ['an unknown Noto icon', 'noto:no-such-icon', 'received "no-such-icon"'],
  ['a missing drawing', 'draw', 'assets/drawings/word-seahorse.svg'],
  ['a word that has no generated picture', 'generate', 'received "seahorse"'],
  ['an unknown picture type', 'photo', 'received "photo"'],
])(
  'getWordSvg names the value at fault for %s',
  (_description, picture, message) => {
    expect(() => getWordSvg('seahorse', picture)).toThrow(message);
  },
);
