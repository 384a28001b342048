import {readdirSync, readFileSync, statSync} from 'node:fs';
import {difference, sumBy} from 'es-toolkit';
import sharp from 'sharp';
import {COLOUR_VALUES} from '../../content/colours';
import {SHAPE_PATHS} from '../../content/shapes';
import {getWordsInCategory, WORDS} from '../../content/words';
import {listImageSources} from '../../scripts/images/imageSources';

const fileNames = readdirSync('assets/images').sort();

describe('pictures', () => {
  test('every word has a file', () => {
    const expectedFileNames = WORDS.map(word => `${word.contentId}.webp`);

    expect(difference(expectedFileNames, fileNames)).toEqual([]);
  });

  test('the directory holds one file for each source', () => {
    const expectedFileNames = listImageSources().map(
      source => `${source.imageId}.webp`,
    );

    expect(fileNames).toEqual(expectedFileNames.sort());
  });

  test('the image map requires each file under its own name', () => {
    const entries = readFileSync('assets/images.ts', 'utf8').matchAll(
      /'(.+)': require\('\.\/images\/\1\.webp'\)/g,
    );

    expect([...entries].map(entry => `${entry[1]}.webp`).sort()).toEqual(
      fileNames,
    );
  });

  test('all files together take under 3 MB', () => {
    const byteCount = sumBy(
      fileNames,
      fileName => statSync(`assets/images/${fileName}`).size,
    );

    expect(byteCount).toBeLessThan(3_000_000);
  });

  test.each([
    ['colour', COLOUR_VALUES],
    ['shape', SHAPE_PATHS],
  ] as const)('the %s table has one entry for each word', (category, table) => {
    const wordIds = getWordsInCategory(category).map(word => word.id);

    expect(Object.keys(table).sort()).toEqual(wordIds.sort());
  });
});

describe('app icon', () => {
  test('is 1024 px square with no alpha channel', async () => {
    const metadata = await sharp('assets/branding/icon.png').metadata();

    expect(metadata).toMatchObject({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });

  test.each(['adaptive-foreground', 'adaptive-monochrome'])(
    '%s stays inside the Android safe zone',
    async name => {
      const {data, info} = await sharp(`assets/branding/${name}.png`)
        .extractChannel('alpha')
        .raw()
        .toBuffer({resolveWithObject: true});
      const center = info.width / 2;

      const maxRadius = data.reduce((radius, alpha, index) => {
        const x = (index % info.width) - center;
        const y = index / info.width - center;
        return alpha > 0 ? Math.max(radius, Math.hypot(x, y)) : radius;
      }, 0);

      expect(maxRadius).toBeGreaterThan(0);
      expect(maxRadius).toBeLessThanOrEqual(center * (66 / 108));
    },
  );
});
