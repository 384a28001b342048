import {useReloadApp} from '../../../contexts/ReloadContext';
import {useServices} from '../../../contexts/ServicesContext';
import {useSettings} from '../../../contexts/SettingsContext';
import {useStorageWrite} from '../../../contexts/useStorageWrite';
import type {AudioService} from '../../../services/types';
import {deleteAllRows} from '../../../storage/deleteAllRows';
import {deleteSettings, saveSettings} from '../../../storage/settingsStore';

async function deleteAudioFiles(audio: AudioService): Promise<void> {
  const filePaths = await audio.listFiles();
  await Promise.all(filePaths.map(filePath => audio.delete(filePath)));
}

export function useDeleteAllData(): () => void {
  const {audio, database, keyValueStore} = useServices();
  const {settings} = useSettings();
  const runWrite = useStorageWrite();
  const reloadApp = useReloadApp();

  async function deleteAllData(): Promise<void> {
    // Settings go first, because only they can be restored after a failure.
    await deleteSettings(keyValueStore);
    try {
      await deleteAllRows(database);
    } catch (error) {
      await saveSettings(keyValueStore, settings);
      throw error;
    }
    // RecordingsProvider deletes a file that remains here when it next mounts.
    await deleteAudioFiles(audio).finally(reloadApp);
  }

  return () => runWrite(deleteAllData);
}
