import {
  createContext,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {
  addLetterIndex,
  addOpenedGame,
  EMPTY_PROGRESS,
  type ChildProgress,
} from '../domain/progress';
import {applyRound} from '../domain/scheduler';
import type {CompletedRound, GameId} from '../domain/types';
import {saveGameOpened} from '../storage/gameProgressRepository';
import {
  saveLetterSeen,
  saveLetterTraced,
} from '../storage/letterProgressRepository';
import {loadChildProgress} from '../storage/loadChildProgress';
import {saveCompletedRound} from '../storage/saveCompletedRound';
import {useChildren} from './ChildrenContext';
import {useServices} from './ServicesContext';
import {useToast} from './ToastContext';
import {useRequiredContext} from './useRequiredContext';
import {useStorageWrite} from './useStorageWrite';

/** No action rejects. Each applies to the child that was loaded last. */
interface ProgressActions {
  loadProgress(childId: string): Promise<void>;
  markLetterSeen(letterIndex: number): void;
  markLetterTraced(letterIndex: number): void;
  markGameOpened(gameId: GameId): void;
  /** Resolves to true when saved. Stars and progress change only then. */
  saveRound(round: CompletedRound): Promise<boolean>;
}

interface ProgressContextValue extends ProgressActions {
  progress: ChildProgress;
}

const ProgressContext = createContext<ProgressContextValue | null>(null);

export function ProgressProvider({children}: PropsWithChildren): ReactElement {
  const {database} = useServices();
  const {addSavedStars} = useChildren();
  const runWrite = useStorageWrite();
  const showToast = useToast();
  const [progress, setProgress] = useState(EMPTY_PROGRESS);
  const childIdRef = useRef('');

  const actions = useMemo<ProgressActions>(
    () => ({
      async loadProgress(childId) {
        const loadedProgress = await loadChildProgress(database, childId).catch(
          () => {
            showToast("Couldn't load progress. Play can go on.");
            return EMPTY_PROGRESS;
          },
        );
        childIdRef.current = childId;
        setProgress(loadedProgress);
      },
      markLetterSeen(letterIndex) {
        setProgress(current =>
          addLetterIndex(current, 'seenLetterIndexes', letterIndex),
        );
        runWrite(() =>
          saveLetterSeen(database, childIdRef.current, letterIndex),
        );
      },
      markLetterTraced(letterIndex) {
        setProgress(current =>
          addLetterIndex(current, 'tracedLetterIndexes', letterIndex),
        );
        runWrite(() =>
          saveLetterTraced(database, childIdRef.current, letterIndex),
        );
      },
      markGameOpened(gameId) {
        setProgress(current => addOpenedGame(current, gameId));
        runWrite(() => saveGameOpened(database, childIdRef.current, gameId));
      },
      saveRound(round) {
        const childId = childIdRef.current;
        return runWrite(async () => {
          await saveCompletedRound(database, childId, round);
          addSavedStars(childId, round.starsEarned);
          if (childIdRef.current === childId) {
            setProgress(current => applyRound(current, round));
          }
        });
      },
    }),
    [database, addSavedStars, runWrite, showToast],
  );

  const value = useMemo(() => ({...actions, progress}), [actions, progress]);

  return <ProgressContext value={value}>{children}</ProgressContext>;
}

export function useProgress(): ProgressContextValue {
  return useRequiredContext(ProgressContext);
}
