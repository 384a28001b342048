import {useEffect} from 'react';
import {useIsForeground} from './useIsForeground';
import {useStableCallback} from './useStableCallback';

/**
 * Calls callback once after delayMs in the foreground; null disables it.
 * The timeout restarts when resetKey changes or the app becomes active again.
 */
export function useForegroundTimeout(
  callback: () => void,
  delayMs: number | null,
  resetKey?: unknown,
): void {
  const isForeground = useIsForeground();
  const handleTimeout = useStableCallback(callback);

  useEffect(() => {
    if (delayMs === null || !isForeground) {
      return;
    }
    const timeoutId = setTimeout(handleTimeout, delayMs);
    return () => clearTimeout(timeoutId);
  }, [delayMs, handleTimeout, isForeground, resetKey]);
}
