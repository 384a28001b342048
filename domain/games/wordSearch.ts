import {range} from 'es-toolkit/math';
import type {Word} from '../../content/words';

export const GRID_SIZE = 6;

/** Column 0 is the rightmost, so both indexes rise in reading order. */
export interface Cell {
  row: number;
  column: number;
}

/** The cells of one row or column from start to end, inclusive. */
export interface Run {
  start: Cell;
  end: Cell;
}

/** One letter with its mark in each cell, indexed by row and then by column. */
export type Grid = readonly (readonly string[])[];

export interface WordRun {
  word: Word;
  run: Run;
}

export interface WordSearchItem {
  grid: Grid;
  hiddenWords: readonly WordRun[];
}

type RunVerdict =
  {type: 'found'; word: Word} | {type: 'wrong'} | {type: 'ignored'};

/** In reading order. */
export const ALL_CELLS: readonly Cell[] = range(GRID_SIZE).flatMap(row =>
  range(GRID_SIZE).map(column => ({row, column})),
);

export function listRemainingWords(
  {hiddenWords}: WordSearchItem,
  foundWords: readonly WordRun[],
): WordRun[] {
  return hiddenWords.filter(
    ({word}) => !foundWords.some(found => found.word === word),
  );
}

export function getRunCells({start, end}: Run): Cell[] {
  const rowOffset = end.row - start.row;
  const columnOffset = end.column - start.column;
  return range(Math.abs(rowOffset + columnOffset) + 1).map(index => ({
    row: start.row + index * Math.sign(rowOffset),
    column: start.column + index * Math.sign(columnOffset),
  }));
}

export function readRun(grid: Grid, run: Run): string {
  return getRunCells(run)
    .map(({row, column}) => grid[row][column])
    .join('');
}

/** Judges a run by its text, so that any occurrence of a hidden word counts. */
export function judgeRun(
  {grid, hiddenWords}: WordSearchItem,
  foundWords: readonly WordRun[],
  run: Run,
): RunVerdict {
  const words = hiddenWords.map(({word}) => word);
  const text = readRun(grid, run);
  const spelledWord = words.find(word => word.thaana === text);
  if (spelledWord) {
    return foundWords.some(({word}) => word === spelledWord)
      ? {type: 'ignored'}
      : {type: 'found', word: spelledWord};
  }
  const reversedText = readRun(grid, {start: run.end, end: run.start});
  const isBackwards = words.some(word => word.thaana === reversedText);
  const isSingleCell = getRunCells(run).length === 1;
  return isBackwards || isSingleCell ? {type: 'ignored'} : {type: 'wrong'};
}
