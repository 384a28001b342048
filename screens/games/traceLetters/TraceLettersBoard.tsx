import {useCallback, useMemo, useState, type ReactElement} from 'react';
import {useLatestState} from '../../../components/hooks/useLatestState';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';
import {useStableCallback} from '../../../components/hooks/useStableCallback';
import {getToneAt} from '../../../config/theme';
import type {Letter} from '../../../content/letters';
import {useProgress} from '../../../contexts/ProgressContext';
import {useSound} from '../../../contexts/SoundContext';
import {layoutTraceBoard} from '../../../domain/games/traceLayout';
import {
  isNearStrokeStart,
  judgeStroke,
} from '../../../domain/games/traceLetters';
import {containsPoint, type Point} from '../../../domain/geometry';
import type {BoardProps} from '../defineGame';
import {DragSurface} from '../drag/DragSurface';
import {useDrag} from '../drag/useDrag';
import {HintHand} from '../HintHand';
import {LetterNameCard, PictureWordCard} from '../LetterCards';
import {FingerInk} from './FingerInk';
import {FinishedLetter} from './FinishedLetter';
import {LetterOutline} from './LetterOutline';
import {SandTray} from './SandTray';
import {StartDot} from './StartDot';
import {TraceGuide} from './TraceGuide';

export function TraceLettersBoard({
  item: letter,
  size,
  isLocked,
  isHintVisible,
  onAnswer,
  onItemComplete,
  onActivity,
}: BoardProps<Letter>): ReactElement {
  const sound = useSound();
  const {markLetterTraced} = useProgress();
  const {gap} = useScreenMetrics();
  const layout = useMemo(
    () => layoutTraceBoard(letter, size, gap),
    [gap, letter, size],
  );
  const [strokeIndex, setStrokeIndex, getStrokeIndex] = useLatestState(0);
  const [missCount, setMissCount] = useState(0);
  const {canvas, strokes, outlineWidth} = layout;
  const isFinished = strokeIndex === strokes.length;
  const tone = getToneAt(letter.index);
  const {contentId} = letter;
  // Following an outline does not show that the child recognizes the letter.
  const answer = {contentId, isAssisted: true};

  const speakClip = useStableCallback((clipId: string) =>
    sound.speak([clipId]),
  );

  function passStroke(): void {
    setMissCount(0);
    setStrokeIndex(getStrokeIndex() + 1);
    if (getStrokeIndex() < strokes.length) {
      sound.playEffect('pop');
      onActivity();
      return;
    }
    onAnswer({...answer, isCorrect: true});
    markLetterTraced(letter.index);
    sound.speak([contentId]);
    onItemComplete();
  }

  function handleDragEnd(path: readonly Point[]): void {
    const stroke = strokes.at(getStrokeIndex());
    if (!stroke || !containsPoint(canvas, path[0])) {
      return;
    }
    const verdict = judgeStroke(stroke, path);
    if (verdict === 'passed') {
      passStroke();
    } else if (verdict === 'failed') {
      onAnswer({...answer, isCorrect: false});
      setMissCount(count => count + 1);
    }
  }

  const isStartPoint = useCallback(
    (point: Point) => {
      'worklet';
      return strokes.some(stroke => isNearStrokeStart(stroke, point));
    },
    [strokes],
  );
  const drag = useDrag({isLocked, isStartPoint, onEnd: handleDragEnd});

  return (
    <>
      <DragSurface drag={drag}>
        <SandTray rect={canvas} />
        {!isFinished && (
          <LetterOutline
            layout={layout}
            strokeIndex={strokeIndex}
            inkColor={tone.base}
          />
        )}
        <FingerInk drag={drag} layout={layout} color={tone.base} />
        {!isFinished && (missCount > 0 || isHintVisible) && (
          <TraceGuide
            key={`guide-${missCount}`}
            stroke={strokes[strokeIndex]}
            arrowSize={outlineWidth * 0.85}
          />
        )}
        {strokes.map(
          (stroke, index) =>
            index >= strokeIndex && (
              <StartDot
                key={index}
                strokeNumber={index + 1}
                center={stroke[0]}
                size={outlineWidth}
                isCurrent={index === strokeIndex}
                missCount={missCount}
              />
            ),
        )}
        {isFinished && <FinishedLetter layout={layout} tone={tone} />}
      </DragSurface>
      <LetterNameCard
        letter={letter}
        rect={layout.letterCard}
        onSpeak={speakClip}
      />
      <PictureWordCard
        letter={letter}
        rect={layout.pictureCard}
        onSpeak={speakClip}
      />
      {!isFinished && isHintVisible && <HintHand path={strokes[strokeIndex]} />}
    </>
  );
}
