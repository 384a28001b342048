import {writeFileSync} from 'node:fs';
import {readTable} from './readTable';

function writeJson(fileName: string, value: unknown): void {
  writeFileSync(
    `content/generated/${fileName}.json`,
    `${JSON.stringify(value, null, 2)}\n`,
  );
}

writeJson(
  'letters',
  readTable('letters').map(row => ({
    glyph: row.glyph,
    nameLatin: row.name_latin,
    nameThaana: row.name_thaana,
    pictureWordId: row.picture_word_id,
  })),
);

writeJson(
  'words',
  readTable('words').map(row => ({
    id: row.id,
    thaana: row.thaana,
    latin: row.latin,
    english: row.english,
    category: row.category,
    topic: row.topic,
    syllables: row.syllables.split('-'),
  })),
);

writeJson(
  'phrases',
  Object.fromEntries(
    readTable('phrases').map(row => [
      row.id,
      {english: row.english, thaana: row.thaana},
    ]),
  ),
);

writeJson(
  'pictureConflicts',
  readTable('picture-conflicts').map(row => row.word_ids.split(/\s*,\s*/)),
);

writeJson(
  'wordSearchBlocklist',
  readTable('word-search-blocklist').map(row => row.thaana),
);
