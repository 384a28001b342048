import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {applyRecordings} from '../../../scripts/audio/recordings';
import {createSpeechClip} from '../../../scripts/audio/speech/speechClip';

const synthesizedClip = createSpeechClip('word-fish', 'މަސް');
let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'recordings-'));
});

afterEach(() => {
  rmSync(directory, {recursive: true});
});

function applyFiles(fileNames, fileContent = 'audio') {
  for (const fileName of fileNames) {
    writeFileSync(path.join(directory, fileName), fileContent);
  }
  return applyRecordings([synthesizedClip], directory)[0];
}

test.each(['word-fish.wav', 'word-fish.mp3', 'word-fish.M4A', 'Word-fish.m4a'])(
  '%s replaces synthesis',
  fileName => {
    expect(applyFiles([fileName]).render).not.toBe(synthesizedClip.render);
  },
);

test('a new recording under the same name changes the clip input', () => {
  const firstClip = applyFiles(['word-fish.wav'], 'first');
  const secondClip = applyFiles(['word-fish.wav'], 'second');

  expect(secondClip.input).not.toEqual(firstClip.input);
});

test.each(['README.md', '.DS_Store'])('ignores %s', fileName => {
  expect(applyFiles([fileName])).toBe(synthesizedClip);
});

test.each([
  ['an unknown clip id', ['fish.wav'], 'no clip has the id "fish"'],
  ['an unsupported format', ['word-fish.ogg'], 'extension must be one of'],
  [
    'two files for one clip',
    ['word-fish.mp3', 'word-fish.wav'],
    'already has the recording',
  ],
])('rejects %s', (_description, fileNames, expectedMessage) => {
  expect(() => applyFiles(fileNames)).toThrow(expectedMessage);
});
