import {
  createContext,
  useCallback,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {saveSettings, type Settings} from '../storage/settingsStore';
import {useServices} from './ServicesContext';
import {useRequiredContext} from './useRequiredContext';
import {useStorageWrite} from './useStorageWrite';

interface SettingsContextValue {
  settings: Settings;
  /** Takes effect at once, and holds from memory when the write fails. */
  updateSettings(changes: Partial<Settings>): void;
}

const SettingsContext = createContext<SettingsContextValue | null>(null);

export function SettingsProvider({
  initialSettings,
  children,
}: PropsWithChildren<{initialSettings: Settings}>): ReactElement {
  const {keyValueStore} = useServices();
  const writeToStorage = useStorageWrite();
  const [settings, setSettings] = useState(initialSettings);
  const latestSettings = useRef(initialSettings);

  const updateSettings = useCallback(
    (changes: Partial<Settings>): void => {
      const nextSettings = {...latestSettings.current, ...changes};
      latestSettings.current = nextSettings;
      setSettings(nextSettings);
      writeToStorage(() => saveSettings(keyValueStore, nextSettings));
    },
    [keyValueStore, writeToStorage],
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
