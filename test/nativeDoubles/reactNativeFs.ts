// Replaces @dr.pogodin/react-native-fs. Follows ReactNativeFs.mm and
// ReactNativeFsModule.kt.
import {basename, dirname} from 'node:path';

export const DocumentDirectoryPath = '/container/Documents';

/** Maps the absolute path of each directory to its mkdir options. */
export const directories = new Map();
export const files = new Set();

export function resetFileSystem() {
  directories.clear();
  files.clear();
}

export async function mkdir(path, options = {}) {
  directories.set(path, {...directories.get(path), ...options});
}

export async function exists(path) {
  return files.has(path) || directories.has(path);
}

export async function readdir(path) {
  if (!directories.has(path)) {
    throw new Error('Folder does not exist');
  }
  return [...files]
    .filter(filePath => dirname(filePath) === path)
    .map(filePath => basename(filePath));
}

export async function unlink(path) {
  if (!files.delete(path)) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
}
