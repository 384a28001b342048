import {windowed} from 'es-toolkit/array';
import {range} from 'es-toolkit/math';
import {splitGraphemes} from '../../content/orthography';
import {getWordsInCategory} from '../../content/words';
import {GRID_SIZE} from '../../domain/games/wordSearch';

// These functions turn what a driver reads from the screen into finger paths.
// A target is {label, isSelected, center}; a cell's label is its text.

// A repeated wrong choice counts once, so consecutive wrong answers must differ.
let wrongPathCount = 0;

function pickWrongPath(paths) {
  if (paths.length === 0) {
    throw new Error('paths is empty: the board has no wrong answer left');
  }
  wrongPathCount += 1;
  return paths[wrongPathCount % paths.length];
}

export function getPicturedWord(picture) {
  return getWordsInCategory('object').find(
    word => word.english === picture.label,
  );
}

export function parsePathData(pathData) {
  return [...pathData.matchAll(/[ML]([-\d.]+) ([-\d.]+)/g)].map(([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));
}

/** Returns a line along the top edge of canvas, which no letter reaches. */
export function getFailingStroke({x, y, width}) {
  return [0.2, 0.5].map(fraction => ({x: x + width * fraction, y: y + 4}));
}

function listMatchUpLines({pictures, words}) {
  const openWords = words.filter(word => !word.isSelected);
  return pictures
    .filter(picture => !picture.isSelected)
    .flatMap(picture =>
      openWords.map(word => ({
        path: [picture.center, word.center],
        isCorrect: getPicturedWord(picture).thaana === word.label,
      })),
    );
}

export function findCorrectLine(board) {
  return listMatchUpLines(board).find(line => line.isCorrect).path;
}

export function findWrongLine(board) {
  const wrongLines = listMatchUpLines(board).filter(line => !line.isCorrect);
  return pickWrongPath(wrongLines.map(line => line.path));
}

/** Returns every right-to-left and downward run of cellCount cells; cells are in reading order. */
function listRuns(cells, cellCount) {
  const lines = range(GRID_SIZE).flatMap(lineIndex => [
    cells.slice(lineIndex * GRID_SIZE, (lineIndex + 1) * GRID_SIZE),
    cells.filter((_, index) => index % GRID_SIZE === lineIndex),
  ]);
  return lines
    .flatMap(line => windowed(line, cellCount))
    .map(run => ({
      text: run.map(cell => cell.label).join(''),
      path: [run[0].center, run.at(-1).center],
    }));
}

/** Returns {hint, path} for each word that is still hidden. */
export function listHiddenRuns({cells, hints}) {
  return hints
    .filter(hint => !hint.isSelected)
    .map(hint => {
      const {thaana} = getPicturedWord(hint);
      const runs = listRuns(cells, splitGraphemes(thaana).length);
      return {hint, path: runs.find(run => run.text === thaana).path};
    });
}

export function findCorrectRun(board) {
  return listHiddenRuns(board)[0].path;
}

export function findWrongRun({cells, hints}) {
  const hiddenTexts = hints
    .map(hint => getPicturedWord(hint).thaana)
    .flatMap(thaana => [thaana, splitGraphemes(thaana).reverse().join('')]);
  const wrongRuns = listRuns(cells, 2).filter(
    run => !hiddenTexts.includes(run.text),
  );
  return pickWrongPath(wrongRuns.map(run => run.path));
}
