import {sumBy} from 'es-toolkit/math';
import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {useIsForeground} from '../components/hooks/useIsForeground';
import {
  getIncreasedBonusMin,
  getMinutesLeft,
  getMinutesUsed,
  type UsageTotals,
} from '../domain/allowance';
import type {Child, DailyUsage} from '../domain/types';
import {UsageCache} from '../storage/usageCache';
import {useChildren} from './ChildrenContext';
import {useServices} from './ServicesContext';
import {useRequiredContext} from './useRequiredContext';
import {useStorageWrite} from './useStorageWrite';

const TICK_INTERVAL_MS = 1000;
const SAVE_INTERVAL_MS = 5000;
// A longer gap between two ticks means that the process was suspended.
const MAX_TICK_DELTA_MS = 5000;

interface ScreenTimeContextValue {
  cache: UsageCache;
  saveChildUsage(childId: string): void;
}

const ScreenTimeContext = createContext<ScreenTimeContextValue | null>(null);

/** Usage is held outside React state, so that a tick renders nothing. */
export function ScreenTimeProvider({
  initialUsage,
  children,
}: PropsWithChildren<{initialUsage: readonly DailyUsage[]}>): ReactElement {
  const {database} = useServices();
  const runWrite = useStorageWrite();
  const isForeground = useIsForeground();
  const [cache] = useState(() => new UsageCache(database, initialUsage));
  const hasReportedFailureRef = useRef(false);

  // Consecutive failures show one toast, not one for each SAVE_INTERVAL_MS.
  const saveChildUsage = useCallback(
    (childId: string): void => {
      runWrite(async () => {
        try {
          await cache.flush(childId);
          hasReportedFailureRef.current = false;
        } catch (error) {
          if (!hasReportedFailureRef.current) {
            hasReportedFailureRef.current = true;
            throw error;
          }
        }
      });
    },
    [cache, runWrite],
  );

  useEffect(() => {
    if (!isForeground) {
      return;
    }
    cache.refreshDate();
    const timer = setInterval(() => cache.refreshDate(), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [cache, isForeground]);

  const value = useMemo(
    () => ({cache, saveChildUsage}),
    [cache, saveChildUsage],
  );
  return <ScreenTimeContext value={value}>{children}</ScreenTimeContext>;
}

function useScreenTime(): ScreenTimeContextValue {
  return useRequiredContext(ScreenTimeContext);
}

/** Renders the caller again only when the selected value changes. */
function useUsageSelector<Value>(select: (cache: UsageCache) => Value): Value {
  const {cache} = useScreenTime();
  return useSyncExternalStore(cache.subscribe, () => select(cache));
}

function selectMinutesLeft(
  cache: UsageCache,
  child: Child | null,
): number | null {
  return (
    child && getMinutesLeft(child.dailyLimitMin, cache.getTodayUsage(child.id))
  );
}

/** Returns null when there is no active child or the child has no limit. */
export function useMinutesLeft(): number | null {
  const {activeChild} = useChildren();
  return useUsageSelector(cache => selectMinutesLeft(cache, activeChild));
}

export function useIsTimeUp(): boolean {
  const {activeChild} = useChildren();
  return useUsageSelector(cache => selectMinutesLeft(cache, activeChild) === 0);
}

export function useTodayUsage(childId: string): UsageTotals {
  return useUsageSelector(cache => cache.getTodayUsage(childId));
}

/** Today's minutes, summed over all children. */
export function useTotalMinutesUsed(): number {
  const {children} = useChildren();
  return useUsageSelector(cache =>
    sumBy(children, child => getMinutesUsed(cache.getTodayUsage(child.id))),
  );
}

/** Returns a function that gives the active child extraMin more minutes today. */
export function useAddBonusMinutes(): (extraMin: number) => void {
  const {cache, saveChildUsage} = useScreenTime();
  const {activeChild} = useChildren();
  return extraMin => {
    if (!activeChild?.dailyLimitMin) {
      return;
    }
    const {id, dailyLimitMin} = activeChild;
    const usage = cache.getTodayUsage(id);
    cache.setTodayBonus(
      id,
      getIncreasedBonusMin(dailyLimitMin, usage, extraMin),
    );
    saveChildUsage(id);
  };
}

/** Counts foreground time against the active child while isPlaying is true. */
export function useScreenTimeCounter(isPlaying: boolean): void {
  const {cache, saveChildUsage} = useScreenTime();
  const childId = useChildren().activeChild?.id;
  const isCounting = useIsForeground() && isPlaying;

  useEffect(() => {
    if (!isCounting || !childId) {
      return;
    }
    let previousTickMs = performance.now();
    const countElapsedTime = (): void => {
      const deltaMs = performance.now() - previousTickMs;
      previousTickMs += deltaMs;
      cache.addUsedTime(childId, Math.min(deltaMs, MAX_TICK_DELTA_MS));
    };
    const saveElapsedTime = (): void => {
      countElapsedTime();
      saveChildUsage(childId);
    };
    const tickTimer = setInterval(countElapsedTime, TICK_INTERVAL_MS);
    const saveTimer = setInterval(saveElapsedTime, SAVE_INTERVAL_MS);
    return () => {
      clearInterval(tickTimer);
      clearInterval(saveTimer);
      saveElapsedTime();
    };
  }, [cache, childId, isCounting, saveChildUsage]);
}
