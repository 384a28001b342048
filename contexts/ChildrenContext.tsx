import {
  createContext,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import uuid from 'react-native-uuid';
import type {Child, ChildProfile} from '../domain/types';
import * as childRepository from '../storage/childRepository';
import {useServices} from './ServicesContext';
import {useRequiredContext} from './useRequiredContext';
import {useStorageWrite} from './useStorageWrite';

/** A write changes the list only once it is saved, and then resolves to true. */
interface ChildrenActions {
  selectChild(childId: string | null): void;
  addChild(profile: ChildProfile): Promise<boolean>;
  updateChild(childId: string, profile: ChildProfile): Promise<boolean>;
  resetStars(childId: string): Promise<boolean>;
  deleteChild(childId: string): Promise<boolean>;
  /** Adds stars that a round's transaction has already committed. */
  addSavedStars(childId: string, starCount: number): void;
}

interface ChildrenContextValue extends ChildrenActions {
  children: readonly Child[];
  activeChild: Child | null;
}

interface ChildrenProviderProps {
  initialChildren: readonly Child[];
  children: ReactNode;
}

const ChildrenContext = createContext<ChildrenContextValue | null>(null);

export function ChildrenProvider({
  initialChildren,
  children: content,
}: ChildrenProviderProps): ReactElement {
  const {database} = useServices();
  const runWrite = useStorageWrite();
  const [children, setChildren] = useState(initialChildren);
  const [activeChildId, setActiveChildId] = useState<string | null>(null);

  const actions = useMemo<ChildrenActions>(() => {
    function patchChild(
      childId: string,
      getChanges: (child: Child) => Partial<Child>,
    ): void {
      setChildren(current =>
        current.map(child =>
          child.id === childId ? {...child, ...getChanges(child)} : child,
        ),
      );
    }

    return {
      selectChild: setActiveChildId,
      addChild: profile =>
        runWrite(async () => {
          const child = {
            ...profile,
            id: uuid.v4(),
            stars: 0,
            createdAt: new Date().toISOString(),
          };
          await childRepository.insertChild(database, child);
          setChildren(current => [...current, child]);
        }),
      updateChild: (childId, profile) =>
        runWrite(async () => {
          await childRepository.updateChildProfile(database, childId, profile);
          patchChild(childId, () => profile);
        }),
      resetStars: childId =>
        runWrite(async () => {
          await childRepository.resetStars(database, childId);
          patchChild(childId, () => ({stars: 0}));
        }),
      deleteChild: childId =>
        runWrite(async () => {
          await childRepository.deleteChild(database, childId);
          setChildren(current => current.filter(child => child.id !== childId));
        }),
      addSavedStars: (childId, starCount) =>
        patchChild(childId, child => ({stars: child.stars + starCount})),
    };
  }, [database, runWrite]);

  const value = useMemo(
    () => ({
      ...actions,
      children,
      activeChild: children.find(child => child.id === activeChildId) ?? null,
    }),
    [actions, children, activeChildId],
  );

  return <ChildrenContext value={value}>{content}</ChildrenContext>;
}

export function useChildren(): ChildrenContextValue {
  return useRequiredContext(ChildrenContext);
}
