import {useReloadApp} from '../../../contexts/ReloadContext';
import {useServices} from '../../../contexts/ServicesContext';
import {useStorageWrite} from '../../../contexts/useStorageWrite';
import type {AudioService} from '../../../services/types';
import {deleteAllRows} from '../../../storage/deleteAllRows';
import {deleteSettings} from '../../../storage/settingsStore';

async function deleteAudioFiles(audio: AudioService): Promise<void> {
  const filePaths = await audio.listFiles();
  await Promise.all(filePaths.map(filePath => audio.delete(filePath)));
}

export function useDeleteAllData(): () => Promise<void> {
  const {audio, database, keyValueStore} = useServices();
  const writeToStorage = useStorageWrite();
  const reloadApp = useReloadApp();

  return async () => {
    // Rows go first, so that a failed transaction leaves everything in place.
    if (await writeToStorage(() => deleteAllRows(database))) {
      await writeToStorage(() => deleteAudioFiles(audio));
      await writeToStorage(() => deleteSettings(keyValueStore));
      reloadApp();
    }
  };
}
