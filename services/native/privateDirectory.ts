import {DocumentDirectoryPath, mkdir} from '@dr.pogodin/react-native-fs';

export function getPrivateDirectoryPath(directoryName: string): string {
  return `${DocumentDirectoryPath}/${directoryName}`;
}

/**
 * Creates the directory if it is missing, and excludes it from iOS backups.
 * On Android, AndroidManifest.xml excludes all data.
 */
export function createPrivateDirectory(directoryName: string): Promise<void> {
  return mkdir(getPrivateDirectoryPath(directoryName), {
    NSURLIsExcludedFromBackupKey: true,
  });
}
