import {useCallback, useEffect, useState} from 'react';
import type {AppServices} from '../services/types';
import {loadStoredData, type StoredData} from '../storage/loadStoredData';

type Startup =
  | {status: 'loading'}
  | {status: 'failed'}
  | {status: 'loaded'; storedData: StoredData};

/** Loads the stored data on mount, and again after each call of reloadApp. */
export function useStartup(
  services: AppServices,
): [startup: Startup, reloadApp: () => void] {
  const [startup, setStartup] = useState<Startup>({status: 'loading'});

  useEffect(() => {
    if (startup.status === 'loading') {
      loadStoredData(services).then(
        storedData => setStartup({status: 'loaded', storedData}),
        () => setStartup({status: 'failed'}),
      );
    }
  }, [services, startup.status]);

  const reloadApp = useCallback(() => setStartup({status: 'loading'}), []);
  return [startup, reloadApp];
}
