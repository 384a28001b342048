import {LETTERS} from '../../../content/letters';
import {listClips} from '../../../scripts/audio/clipCatalog';
import {readTable} from '../../../scripts/content/readTable';
import {createSections} from '../../../scripts/review/sections';
import {renderStrokeDiagram} from '../../../scripts/review/strokeDiagram';

const sections = createSections();

const findCaptures = (html, pattern) =>
  [...html.matchAll(pattern)].map(([, capture]) => capture);
const findClipIds = section =>
  findCaptures(section.contentHtml, /data-clip-id="(.+?)"/g);

test('the page has a button for every Dhivehi clip', () => {
  const expected = listClips()
    .map(clip => clip.id)
    .filter(clipId => /^(letter|word|syllable|phrase)-/.test(clipId));

  expect(new Set(sections.flatMap(findClipIds))).toEqual(new Set(expected));
});

test('the first section holds every word whose confidence is not high', () => {
  const expected = readTable('words')
    .filter(row => row.confidence !== 'high')
    .map(row => `word-${row.id}`);

  expect(findClipIds(sections[0])).toEqual(expect.arrayContaining(expected));
});

test('a stroke diagram numbers the strokes from 1', () => {
  const raa = LETTERS.find(letter => letter.nameLatin === 'raa');

  expect(findCaptures(renderStrokeDiagram(raa), /(\d+)<\/text>/g)).toEqual([
    '1',
    '2',
  ]);
});
