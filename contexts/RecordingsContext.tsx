import {difference} from 'es-toolkit/array';
import {noop} from 'es-toolkit/function';
import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import type {Recording} from '../domain/types';
import type {AudioService, Database} from '../services/types';
import {
  deleteRecording,
  listRecordings,
  saveRecording,
} from '../storage/recordingRepository';
import {useServices} from './ServicesContext';
import {useRequiredContext} from './useRequiredContext';
import {useStorageWrite} from './useStorageWrite';

interface RecordingsContextValue {
  /** Keyed by contentId. */
  recordings: ReadonlyMap<string, Recording>;
  /** Replaces the recording of its contentId. Resolves with true when saved. */
  keepRecording(recording: Recording): Promise<boolean>;
  /** Reverts contentId to its bundled clip. Resolves with true when saved. */
  removeRecording(contentId: string): Promise<boolean>;
}

interface RecordingsProviderProps {
  initialRecordings: readonly Recording[];
  children: ReactNode;
}

const RecordingsContext = createContext<RecordingsContextValue | null>(null);

/** A file has no row when the app was killed before Keep, or a delete failed. */
async function deleteOrphanedFiles(
  audio: AudioService,
  database: Database,
): Promise<void> {
  const recordings = await listRecordings(database);
  const savedPaths = recordings.map(recording => recording.filePath);
  const orphanedPaths = difference(await audio.listFiles(), savedPaths);
  await Promise.all(orphanedPaths.map(filePath => audio.delete(filePath)));
}

export function RecordingsProvider({
  initialRecordings,
  children,
}: RecordingsProviderProps): ReactElement {
  const {audio, database} = useServices();
  const runWrite = useStorageWrite();
  const [rows, setRows] = useState(initialRecordings);

  useEffect(() => {
    deleteOrphanedFiles(audio, database).catch(noop);
  }, [audio, database]);

  const value = useMemo((): RecordingsContextValue => {
    const recordings = new Map(rows.map(row => [row.contentId, row]));

    // The row changes first, so a failed write leaves the earlier file playable.
    async function replaceRecording(
      contentId: string,
      replacement: Recording | null,
    ): Promise<boolean> {
      const isSaved = await runWrite(() =>
        replacement
          ? saveRecording(database, replacement)
          : deleteRecording(database, contentId),
      );
      if (!isSaved) {
        return false;
      }
      setRows(currentRows => {
        const otherRows = currentRows.filter(
          row => row.contentId !== contentId,
        );
        return replacement ? [...otherRows, replacement] : otherRows;
      });
      const previousPath = recordings.get(contentId)?.filePath;
      if (previousPath && previousPath !== replacement?.filePath) {
        audio.delete(previousPath).catch(noop);
      }
      return true;
    }

    return {
      recordings,
      keepRecording: recording =>
        replaceRecording(recording.contentId, recording),
      removeRecording: contentId => replaceRecording(contentId, null),
    };
  }, [audio, database, rows, runWrite]);

  return <RecordingsContext value={value}>{children}</RecordingsContext>;
}

export function useRecordings(): RecordingsContextValue {
  return useRequiredContext(RecordingsContext);
}
