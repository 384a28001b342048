import {readdirSync, readFileSync} from 'node:fs';
import {difference} from 'es-toolkit';
import {
  EFFECT_CLIP_IDS,
  FEEDBACK_CLIP_IDS,
  getPhraseClipId,
  getSyllableClipId,
  MUSIC_CLIP_ID,
} from '../../content/clips';
import {LETTERS} from '../../content/letters';
import {FILI} from '../../content/orthography';
import {PHRASES} from '../../content/phrases';
import {getWordsInCategory, WORDS} from '../../content/words';
import {listClips} from '../../scripts/audio/clipCatalog';
import {findOutdatedClips, getClipPath} from '../../scripts/audio/clipFiles';

const CATALOG_IDS = listClips()
  .map(clip => clip.id)
  .sort();
const FILI_CLIP_IDS = LETTERS.flatMap(letter =>
  FILI.map(fili => getSyllableClipId(letter.glyph + fili.mark)),
);

const getContentIds = items => items.map(item => item.contentId);

test.each([
  ['letter', getContentIds(LETTERS)],
  ['word', getContentIds(WORDS)],
  [
    'syllable tile',
    WORDS.flatMap(word => word.syllables.map(getSyllableClipId)),
  ],
  ['letter with each fili', FILI_CLIP_IDS],
  ['phrase', Object.keys(PHRASES).map(getPhraseClipId)],
  ['sound effect', [...FEEDBACK_CLIP_IDS, ...EFFECT_CLIP_IDS, MUSIC_CLIP_ID]],
])('the catalog has a clip for every %s', (_kind, clipIds) => {
  expect(difference(clipIds, CATALOG_IDS)).toEqual([]);
});

test('assets/audio holds exactly the clips of the catalog', () => {
  const fileNames = readdirSync('assets/audio').filter(fileName =>
    fileName.endsWith('.mp3'),
  );

  expect(fileNames.sort()).toEqual(
    CATALOG_IDS.map(clipId => `${clipId}.mp3`).sort(),
  );
});

// Jest resolves every MP3 to the same value, so the map is read as text.
test('assets/clips.ts maps each clip id to its own file', () => {
  const source = readFileSync('assets/clips.ts', 'utf8');
  const entries = source.matchAll(
    /([\w-]+)'?: require\('\.\/audio\/\1\.mp3'\)/g,
  );

  expect([...entries].map(([, clipId]) => clipId)).toEqual(CATALOG_IDS);
});

test('every clip was generated from its current spelling or recording', () => {
  expect(findOutdatedClips(listClips()).map(clip => clip.id)).toEqual([]);
});

test.each([
  ['letters', getContentIds(LETTERS)],
  ['fili syllables', FILI_CLIP_IDS],
  ['objects', getContentIds(getWordsInCategory('object'))],
  ['numbers', getContentIds(getWordsInCategory('number'))],
  ['colours', getContentIds(getWordsInCategory('colour'))],
  ['shapes', getContentIds(getWordsInCategory('shape'))],
])('no two %s have identical audio', (_kind, clipIds) => {
  const fileContents = clipIds.map(clipId =>
    readFileSync(getClipPath(clipId), 'base64'),
  );

  expect(new Set(fileContents).size).toBe(clipIds.length);
});
