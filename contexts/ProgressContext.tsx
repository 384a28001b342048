import {
  createContext,
  useMemo,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {
  addLetterIndex,
  addOpenedGame,
  EMPTY_PROGRESS,
  hasOpenedGame,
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
  getProgress(): ChildProgress;
  loadProgress(childId: string): Promise<void>;
  markLetterSeen(letterIndex: number): void;
  markLetterTraced(letterIndex: number): void;
  markGameOpened(gameId: GameId): void;
  /** Resolves to true when saved. Stars and progress change only then. */
  saveRound(round: CompletedRound): Promise<boolean>;
}

const ProgressContext = createContext<ProgressActions | null>(null);

/** Progress is held outside React state, so that a change renders no screen. */
export function ProgressProvider({children}: PropsWithChildren): ReactElement {
  const {database} = useServices();
  const {addSavedStars} = useChildren();
  const runWrite = useStorageWrite();
  const showToast = useToast();
  const progressRef = useRef(EMPTY_PROGRESS);
  const childIdRef = useRef('');

  const actions = useMemo<ProgressActions>(
    () => ({
      getProgress: () => progressRef.current,
      async loadProgress(childId) {
        const loadedProgress = await loadChildProgress(database, childId).catch(
          () => {
            showToast("Couldn't load progress. Play can go on.");
            return EMPTY_PROGRESS;
          },
        );
        childIdRef.current = childId;
        progressRef.current = loadedProgress;
      },
      markLetterSeen(letterIndex) {
        progressRef.current = addLetterIndex(
          progressRef.current,
          'seenLetterIndexes',
          letterIndex,
        );
        runWrite(() =>
          saveLetterSeen(database, childIdRef.current, letterIndex),
        );
      },
      markLetterTraced(letterIndex) {
        progressRef.current = addLetterIndex(
          progressRef.current,
          'tracedLetterIndexes',
          letterIndex,
        );
        runWrite(() =>
          saveLetterTraced(database, childIdRef.current, letterIndex),
        );
      },
      markGameOpened(gameId) {
        if (!hasOpenedGame(progressRef.current, gameId)) {
          progressRef.current = addOpenedGame(progressRef.current, gameId);
          runWrite(() => saveGameOpened(database, childIdRef.current, gameId));
        }
      },
      saveRound(round) {
        const childId = childIdRef.current;
        return runWrite(async () => {
          await saveCompletedRound(database, childId, round);
          addSavedStars(childId, round.starsEarned);
          if (childIdRef.current === childId) {
            progressRef.current = applyRound(progressRef.current, round);
          }
        });
      },
    }),
    [database, addSavedStars, runWrite, showToast],
  );

  return <ProgressContext value={actions}>{children}</ProgressContext>;
}

export function useProgress(): ProgressActions {
  return useRequiredContext(ProgressContext);
}
