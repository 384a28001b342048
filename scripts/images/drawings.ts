import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {basename} from 'node:path';

const DRAWINGS_DIRECTORY = 'assets/drawings';

export function readDrawing(drawingId: string): string {
  const filePath = `${DRAWINGS_DIRECTORY}/${drawingId}.svg`;
  if (!existsSync(filePath)) {
    throw new Error(`drawingId "${drawingId}" has no file at ${filePath}`);
  }
  return readFileSync(filePath, 'utf8');
}

export function listArtDrawingIds(): string[] {
  return readdirSync(DRAWINGS_DIRECTORY)
    .filter(fileName => /^art-.+\.svg$/.test(fileName))
    .map(fileName => basename(fileName, '.svg'));
}
