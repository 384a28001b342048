import {useEffect, useState} from 'react';
import {useIsForeground} from '../../../components/hooks/useIsForeground';
import {useSettings} from '../../../contexts/SettingsContext';
import {getLockoutRemainingMs} from '../../../domain/gate';

const COUNTDOWN_INTERVAL_MS = 250;

/** Returns the seconds left of the lockout, rounded up, or 0 without a lockout. */
export function useGateLockout(): number {
  const {settings, updateSettings} = useSettings();
  const {gateLockedUntil} = settings;
  const isForeground = useIsForeground();
  const [countdownSec, setCountdownSec] = useState<number | null>(null);

  useEffect(() => {
    if (!gateLockedUntil || !isForeground) {
      return;
    }
    const nowMs = Date.now();
    const remainingMs = getLockoutRemainingMs(gateLockedUntil, nowMs);
    if (Date.parse(gateLockedUntil) > nowMs + remainingMs) {
      // The clock was set back. Without this, each visit would restart the wait.
      const endTime = new Date(nowMs + remainingMs);
      updateSettings({gateLockedUntil: endTime.toISOString()});
      return;
    }
    const deadlineMs = performance.now() + remainingMs;
    const timer = setInterval(() => {
      const remainingSec = Math.ceil((deadlineMs - performance.now()) / 1000);
      if (remainingSec > 0) {
        setCountdownSec(remainingSec);
      } else {
        updateSettings({gateLockedUntil: null});
      }
    }, COUNTDOWN_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      setCountdownSec(null);
    };
  }, [gateLockedUntil, isForeground, updateSettings]);

  return (
    countdownSec ??
    Math.ceil(getLockoutRemainingMs(gateLockedUntil, Date.now()) / 1000)
  );
}
