import {createContext} from 'react';
import {useRequiredContext} from './useRequiredContext';

export const ReloadContext = createContext<(() => void) | null>(null);

/** Returns a function that reloads stored data and remounts every screen. */
export function useReloadApp(): () => void {
  return useRequiredContext(ReloadContext);
}
