import {exists, readdir, unlink} from '@dr.pogodin/react-native-fs';
import uuid from 'react-native-uuid';
import {
  createPrivateDirectory,
  getPrivateDirectoryPath,
} from './privateDirectory';

const DIRECTORY_NAME = 'recordings';

export function getAbsolutePath(filePath: string): string {
  return `${getPrivateDirectoryPath(DIRECTORY_NAME)}/${filePath}`;
}

/** Returns an unused filePath whose directory exists. */
export async function allocateFilePath(): Promise<string> {
  await createPrivateDirectory(DIRECTORY_NAME);
  return `${uuid.v4()}.m4a`;
}

export function hasFile(filePath: string): Promise<boolean> {
  return exists(getAbsolutePath(filePath));
}

export async function listFiles(): Promise<string[]> {
  // readdir rejects for a missing directory.
  await createPrivateDirectory(DIRECTORY_NAME);
  return readdir(getPrivateDirectoryPath(DIRECTORY_NAME));
}

export async function deleteFile(filePath: string): Promise<void> {
  // unlink rejects for a missing file.
  if (await hasFile(filePath)) {
    await unlink(getAbsolutePath(filePath));
  }
}
