import {statSync} from 'node:fs';
import {sumBy} from 'es-toolkit';
import {globSync} from 'tinyglobby';
import type {ReleaseBundle} from './releaseBundle';

export interface AppSize {
  bytecodeBytes: number;
  assetBytes: number;
  fontBytes: number;
  totalBytes: number;
}

export const MAX_APP_SIZE_BYTES = 14_000_000;

// The native projects link these fonts, so Metro does not copy them.
const FONT_PATTERNS = [
  'assets/fonts/*.ttf',
  'node_modules/@react-native-vector-icons/*/fonts/*.ttf',
];

function sumFileSizes(paths: string[]): number {
  return sumBy(paths, path => statSync(path).size);
}

export function measureAppSize(bundle: ReleaseBundle): AppSize {
  const bytecodeBytes = sumFileSizes([bundle.bytecodePath]);
  const assetBytes = sumFileSizes(bundle.assetPaths);
  const fontBytes = sumFileSizes(globSync(FONT_PATTERNS));
  const totalBytes = bytecodeBytes + assetBytes + fontBytes;
  return {bytecodeBytes, assetBytes, fontBytes, totalBytes};
}

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}
