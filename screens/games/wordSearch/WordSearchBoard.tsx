import {useCallback, useMemo, useState, type ReactElement} from 'react';
import {useLatestState} from '../../../components/hooks/useLatestState';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';
import {getToneAt} from '../../../config/theme';
import {useSound} from '../../../contexts/SoundContext';
import {
  judgeRun,
  listRemainingWords,
  type Run,
  type WordRun,
  type WordSearchItem,
} from '../../../domain/games/wordSearch';
import {
  getRunEnds,
  getSelectedRun,
  layoutWordSearchBoard,
} from '../../../domain/games/wordSearchLayout';
import {containsPoint, type Point} from '../../../domain/geometry';
import type {BoardProps} from '../defineGame';
import {DragSurface} from '../drag/DragSurface';
import {useDrag} from '../drag/useDrag';
import {HintHand} from '../HintHand';
import {FoundCapsule, MissedCapsule, SelectionCapsule} from './Capsules';
import {HintCard} from './HintCard';
import {LetterGrid} from './LetterGrid';
import {TreasureChart} from './TreasureChart';
import {TreasureReveal} from './TreasureReveal';

/** A wrong run belongs to no word, so it must not become a word's first answer. */
const WRONG_RUN_ANSWER = {
  contentId: 'no-word',
  isCorrect: false,
  isAssisted: true,
};

export function WordSearchBoard({
  item,
  size,
  isLocked,
  isHintVisible,
  onAnswer,
  onItemComplete,
}: BoardProps<WordSearchItem>): ReactElement {
  const sound = useSound();
  const {gap} = useScreenMetrics();
  const words = item.hiddenWords.map(({word}) => word);
  const layout = useMemo(
    () => layoutWordSearchBoard(words.length, size, gap),
    [gap, size, words.length],
  );
  const {gridRect} = layout;
  const [foundWords, setFoundWords, getFoundWords] = useLatestState<
    readonly WordRun[]
  >([]);
  const [missedRuns, setMissedRuns] = useState<readonly Run[]>([]);
  const remainingWords = listRemainingWords(item, foundWords);
  const hint = isHintVisible ? remainingWords.at(0) : undefined;
  const lastMissedRun = missedRuns.at(-1);

  function acceptWord(foundWord: WordRun): void {
    const {contentId} = foundWord.word;
    onAnswer({contentId, isCorrect: true});
    setFoundWords([...getFoundWords(), foundWord]);
    sound.speak([contentId]);
    if (getFoundWords().length === words.length) {
      sound.playEffect('chime');
      onItemComplete();
    }
  }

  function rejectRun(run: Run): void {
    if (onAnswer({...WRONG_RUN_ANSWER, choiceId: JSON.stringify(run)})) {
      setMissedRuns(runs => [...runs, run]);
    }
  }

  function handleDragEnd(path: readonly Point[]): void {
    const run = getSelectedRun(gridRect, path);
    if (!run) {
      return;
    }
    const verdict = judgeRun(item, getFoundWords(), run);
    if (verdict.type === 'found') {
      acceptWord({word: verdict.word, run});
    } else if (verdict.type === 'wrong') {
      rejectRun(run);
    }
  }

  const isStartPoint = useCallback(
    (point: Point) => {
      'worklet';
      return containsPoint(gridRect, point);
    },
    [gridRect],
  );
  const drag = useDrag({isLocked, isStartPoint, onEnd: handleDragEnd});

  return (
    <>
      <DragSurface drag={drag}>
        <TreasureChart layout={layout} />
        {foundWords.map(({word, run}) => (
          <FoundCapsule
            key={word.id}
            run={run}
            gridRect={gridRect}
            tone={getToneAt(words.indexOf(word))}
          />
        ))}
        {lastMissedRun && (
          <MissedCapsule
            key={missedRuns.length}
            run={lastMissedRun}
            gridRect={gridRect}
          />
        )}
        <SelectionCapsule drag={drag} gridRect={gridRect} />
        <LetterGrid grid={item.grid} gridRect={gridRect} />
        {remainingWords.length === 0 && <TreasureReveal chart={layout.chart} />}
      </DragSurface>
      {item.hiddenWords.map((hiddenWord, index) => (
        <HintCard
          key={hiddenWord.word.id}
          word={hiddenWord.word}
          rect={layout.hintCards[index]}
          tone={getToneAt(index)}
          isFound={!remainingWords.includes(hiddenWord)}
          isHinted={hiddenWord === hint}
        />
      ))}
      {hint && <HintHand path={getRunEnds(gridRect, hint.run)} />}
    </>
  );
}
