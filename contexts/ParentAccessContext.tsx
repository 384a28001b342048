import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {AppState} from 'react-native';
import {useRequiredContext} from './useRequiredContext';

// openSettings() resolves before AppState reports the background.
const EXEMPTION_GRACE_MS = 1500;
// A parent who has not returned by then may have handed the device back.
const EXEMPT_BACKGROUND_TIMEOUT_MS = 5 * 60_000;

interface ParentAccessContextValue {
  isUnlocked: boolean;
  unlock(): void;
  lock(): void;
  /** Runs a task that sends the app to the background, without locking. */
  keepUnlockedDuring<Result>(task: () => Promise<Result>): Promise<Result>;
}

const ParentAccessContext = createContext<ParentAccessContextValue | null>(
  null,
);

export function ParentAccessProvider({
  children,
}: PropsWithChildren): ReactElement {
  const [isUnlocked, setIsUnlocked] = useState(false);
  const exemptUntilMsRef = useRef(-Infinity);

  const unlock = useCallback((): void => setIsUnlocked(true), []);
  const lock = useCallback((): void => setIsUnlocked(false), []);

  const keepUnlockedDuring = useCallback(
    async <Result,>(task: () => Promise<Result>): Promise<Result> => {
      exemptUntilMsRef.current = Infinity;
      try {
        return await task();
      } finally {
        exemptUntilMsRef.current = performance.now() + EXEMPTION_GRACE_MS;
      }
    },
    [],
  );

  useEffect(() => {
    // Wall-clock time, because the monotonic clock stops while the device sleeps.
    let returnDeadlineMs = Infinity;
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        returnDeadlineMs = Date.now() + EXEMPT_BACKGROUND_TIMEOUT_MS;
        if (performance.now() > exemptUntilMsRef.current) {
          lock();
        }
      } else if (appState === 'active') {
        if (Date.now() > returnDeadlineMs) {
          lock();
        }
        returnDeadlineMs = Infinity;
      }
    });
    return () => subscription.remove();
  }, [lock]);

  const value = useMemo(
    () => ({isUnlocked, unlock, lock, keepUnlockedDuring}),
    [isUnlocked, unlock, lock, keepUnlockedDuring],
  );
  return <ParentAccessContext value={value}>{children}</ParentAccessContext>;
}

export function useParentAccess(): ParentAccessContextValue {
  return useRequiredContext(ParentAccessContext);
}
