import {
  createContext,
  useCallback,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {useLatestState} from '../components/hooks/useLatestState';
import {saveSettings, type Settings} from '../storage/settingsStore';
import {useServices} from './ServicesContext';
import {useRequiredContext} from './useRequiredContext';
import {useStorageWrite} from './useStorageWrite';

interface SettingsContextValue {
  settings: Settings;
  /** Takes effect at once, and stays in effect until restart when the write fails. */
  updateSettings(changes: Partial<Settings>): void;
}

const SettingsContext = createContext<SettingsContextValue | null>(null);

export function SettingsProvider({
  initialSettings,
  children,
}: PropsWithChildren<{initialSettings: Settings}>): ReactElement {
  const {keyValueStore} = useServices();
  const runWrite = useStorageWrite();
  const [settings, setSettings, getSettings] = useLatestState(initialSettings);

  const updateSettings = useCallback(
    (changes: Partial<Settings>): void => {
      const nextSettings = {...getSettings(), ...changes};
      setSettings(nextSettings);
      runWrite(() => saveSettings(keyValueStore, nextSettings));
    },
    [getSettings, keyValueStore, runWrite, setSettings],
  );

  const value = useMemo(
    () => ({settings, updateSettings}),
    [settings, updateSettings],
  );
  return <SettingsContext value={value}>{children}</SettingsContext>;
}

export function useSettings(): SettingsContextValue {
  return useRequiredContext(SettingsContext);
}
