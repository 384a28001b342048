import type {ReactElement, ReactNode} from 'react';
import type {StoredData} from '../storage/loadStoredData';
import {ChildrenProvider} from './ChildrenContext';
import {ParentAccessProvider} from './ParentAccessContext';
import {ProgressProvider} from './ProgressContext';
import {RecordingsProvider} from './RecordingsContext';
import {ScreenTimeProvider} from './ScreenTimeContext';
import {SettingsProvider} from './SettingsContext';
import {SoundProvider} from './SoundContext';

interface AppProvidersProps {
  storedData: StoredData;
  children: ReactNode;
}

export function AppProviders({
  storedData,
  children,
}: AppProvidersProps): ReactElement {
  return (
    <SettingsProvider initialSettings={storedData.settings}>
      <ChildrenProvider initialChildren={storedData.children}>
        <ProgressProvider>
          <RecordingsProvider initialRecordings={storedData.recordings}>
            <SoundProvider>
              <ScreenTimeProvider initialUsage={storedData.todayUsage}>
                <ParentAccessProvider>{children}</ParentAccessProvider>
              </ScreenTimeProvider>
            </SoundProvider>
          </RecordingsProvider>
        </ProgressProvider>
      </ChildrenProvider>
    </SettingsProvider>
  );
}
