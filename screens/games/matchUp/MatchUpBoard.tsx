import {sortBy} from 'es-toolkit/array';
import {useCallback, useMemo, useState, type ReactElement} from 'react';
import {useLatestState} from '../../../components/hooks/useLatestState';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';
import {TONES} from '../../../config/theme';
import type {Word} from '../../../content/words';
import {useSound} from '../../../contexts/SoundContext';
import type {MatchUpItem} from '../../../domain/games/matchUp';
import {
  findEndpointAt,
  layoutMatchUpBoard,
} from '../../../domain/games/matchUpLayout';
import {getCenter, type Point} from '../../../domain/geometry';
import type {BoardProps} from '../defineGame';
import {DragSurface} from '../drag/DragSurface';
import {LineLayer} from '../drag/LineLayer';
import {useDrag} from '../drag/useDrag';
import {HintHand} from '../HintHand';
import {PictureCard, WordCard} from './MatchCards';
import {DraggedRope, TiedRope} from './Rope';

/** One for each pair; all stand out against the sunset. */
const PAIR_TONES = [TONES.teal, TONES.purple, TONES.green, TONES.blue];

export function MatchUpBoard({
  item,
  size,
  isLocked,
  isHintVisible,
  onAnswer,
  onItemComplete,
}: BoardProps<MatchUpItem>): ReactElement {
  const sound = useSound();
  const {gap} = useScreenMetrics();
  const layout = useMemo(
    () => layoutMatchUpBoard(item, size, gap),
    [gap, item, size],
  );
  const {pairs, knobSize} = layout;
  const [matchedWords, setMatchedWords, getMatchedWords] = useLatestState<
    readonly Word[]
  >([]);
  const [missedWords, setMissedWords] = useState<readonly Word[]>([]);
  const openPairs = useMemo(
    () => pairs.filter(pair => !matchedWords.includes(pair.word)),
    [matchedWords, pairs],
  );

  function matchWord(word: Word): void {
    const isLastPair = getMatchedWords().length === pairs.length - 1;
    onAnswer({
      contentId: word.contentId,
      isCorrect: true,
      isAssisted: isLastPair,
    });
    setMatchedWords([...getMatchedWords(), word]);
    sound.speak([word.contentId]);
    if (isLastPair) {
      onItemComplete();
    }
  }

  function rejectLine(picturedWord: Word, writtenWord: Word): void {
    onAnswer({
      contentId: picturedWord.contentId,
      isCorrect: false,
      choiceId: `${picturedWord.id}/${writtenWord.id}`,
    });
    setMissedWords(words => [...words, writtenWord]);
  }

  function handleDragStart(origin: Point): void {
    const source = findEndpointAt(pairs, origin);
    if (source) {
      sound.speak([source.pair.word.contentId]);
    }
  }

  function handleDragEnd(path: readonly Point[]): void {
    const unmatchedPairs = pairs.filter(
      pair => !getMatchedWords().includes(pair.word),
    );
    const source = findEndpointAt(unmatchedPairs, path[0]);
    const target = findEndpointAt(unmatchedPairs, path[path.length - 1]);
    if (!source || !target || source.slotName === target.slotName) {
      return;
    }
    const sourceWord = source.pair.word;
    const targetWord = target.pair.word;
    if (sourceWord === targetWord) {
      matchWord(sourceWord);
    } else if (source.slotName === 'pictureSlot') {
      rejectLine(sourceWord, targetWord);
    } else {
      rejectLine(targetWord, sourceWord);
    }
  }

  const isStartPoint = useCallback(
    (point: Point) => {
      'worklet';
      return findEndpointAt(openPairs, point) !== undefined;
    },
    [openPairs],
  );
  const drag = useDrag({
    isLocked,
    isStartPoint,
    onStart: handleDragStart,
    onEnd: handleDragEnd,
  });
  const [nextPair] = openPairs;

  return (
    <>
      <DragSurface drag={drag}>
        <LineLayer rect={layout.bounds}>
          {pairs.map(
            (pair, index) =>
              matchedWords.includes(pair.word) && (
                <TiedRope
                  key={pair.word.id}
                  pair={pair}
                  tone={PAIR_TONES[index]}
                  knobSize={knobSize}
                />
              ),
          )}
        </LineLayer>
        {pairs.map(({word, pictureSlot}, index) => (
          <PictureCard
            key={word.id}
            word={word}
            slot={pictureSlot}
            knobSize={knobSize}
            tone={PAIR_TONES[index]}
            isMatched={matchedWords.includes(word)}
          />
        ))}
        {sortBy(pairs, [pair => pair.wordSlot.card.y]).map(pair => (
          <WordCard
            key={pair.word.id}
            word={pair.word}
            slot={pair.wordSlot}
            knobSize={knobSize}
            tone={PAIR_TONES[pairs.indexOf(pair)]}
            isMatched={matchedWords.includes(pair.word)}
            missCount={missedWords.filter(word => word === pair.word).length}
          />
        ))}
      </DragSurface>
      <DraggedRope drag={drag} layout={layout} openPairs={openPairs} />
      {isHintVisible && nextPair && (
        <HintHand
          path={[
            getCenter(nextPair.pictureSlot.card),
            getCenter(nextPair.wordSlot.card),
          ]}
        />
      )}
    </>
  );
}
