import {useCallback} from 'react';
import {useToast} from './ToastContext';

export const WRITE_FAILED_MESSAGE =
  'Could not save. Check that this device has free space.';

type RunWrite = (write: () => Promise<unknown>) => Promise<boolean>;

/** Returns a function that runs a write; a failure shows the toast and resolves to false. */
export function useStorageWrite(): RunWrite {
  const showToast = useToast();
  return useCallback(
    async write => {
      try {
        await write();
        return true;
      } catch {
        showToast(WRITE_FAILED_MESSAGE);
        return false;
      }
    },
    [showToast],
  );
}
