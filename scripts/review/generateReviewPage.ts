import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {flattenObject, kebabCase} from 'es-toolkit';
import {COLORS, FONTS, SHADOW, TONES} from '../../config/theme';
import {PHRASES} from '../../content/phrases';
import {listClips} from '../audio/clipCatalog';
import {getClipPath} from '../audio/clipFiles';
import {readDataUri, renderEach, renderImage, renderThaana} from './html';
import {createSections, type Section} from './sections';

const OUTPUT_DIRECTORY = 'output/review';

/** Exposes the app's theme to review.css: TONES.pink.base is --pink-base. */
function renderThemeCss(): string {
  const tokens = flattenObject(
    {...COLORS, ...TONES, shadow: SHADOW},
    {delimiter: '-'},
  );
  const variables = renderEach(
    Object.entries(tokens),
    ([name, value]) => `--${kebabCase(name)}: ${value};`,
  );
  const fontFaces = renderEach(Object.entries(FONTS), ([role, fontName]) => {
    const source = readDataUri(`assets/fonts/${fontName}.ttf`, 'font/ttf');
    return `@font-face {font-family: ${kebabCase(role)}; src: url(${source});}`;
  });
  return `:root {${variables}}${fontFaces}`;
}

function renderClipSourcesJson(): string {
  const entries = listClips().map(({id}) => [
    id,
    readDataUri(getClipPath(id), 'audio/mpeg'),
  ]);
  return JSON.stringify(Object.fromEntries(entries));
}

function renderLink({id, title, itemCount}: Section): string {
  return `<a href="#${id}">${title} <small>${itemCount}</small></a>`;
}

function renderSection({
  id,
  title,
  instructions,
  contentHtml,
}: Section): string {
  return `<section id="${id}"><h2>${title}</h2><p>${instructions}</p>${contentHtml}</section>`;
}

function renderPage(sections: Section[]): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Akuru Dhoni: teacher's review</title>
    <style>${renderThemeCss()}${readFileSync('scripts/review/review.css', 'utf8')}</style>
  </head>
  <body>
    <header>
      ${renderImage('word-dhoni', 'A dhoni')}
      <div>
        <h1>Akuru Dhoni ${renderThaana(PHRASES['app-name'].thaana)}</h1>
        <p>This is all the Dhivehi that the app teaches. No Dhivehi speaker has
          checked it yet, and the voice is made by a computer.</p>
        <p><strong>Tap a green or yellow button to hear it.</strong> To report a
          mistake, quote the small name on the button. To replace a sound with
          your own voice, give your recording that name, like word-fish.m4a.</p>
      </div>
    </header>
    <nav>${renderEach(sections, renderLink)}</nav>
    <main>${renderEach(sections, renderSection)}</main>
    <audio></audio>
    <script id="clip-sources" type="application/json">${renderClipSourcesJson()}</script>
    <script type="module">${readFileSync('scripts/review/player.js', 'utf8')}</script>
  </body>
</html>`;
}

const pagePath = `${OUTPUT_DIRECTORY}/index.html`;
mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
writeFileSync(pagePath, renderPage(createSections()));
console.log(`Wrote ${pagePath}`);
