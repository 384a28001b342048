import {createContext, type RefObject} from 'react';
import {useRequiredContext} from '../../../contexts/useRequiredContext';
import type {ChildProfile} from '../../../domain/types';

export interface ChildDraft {
  /** Undefined for a new child. */
  childId?: string;
  profile: ChildProfile;
}

type ChildDraftRef = RefObject<ChildDraft | null>;

/**
 * Holds the editor's unsaved changes. The background locks the parent area and
 * unmounts the editor; it reopens with this draft once the gate is passed.
 */
export const ChildDraftContext = createContext<ChildDraftRef | null>(null);

export function useChildDraftRef(): ChildDraftRef {
  return useRequiredContext(ChildDraftContext);
}
