import {useState, type ReactElement, type ReactNode} from 'react';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';
import {useStableCallback} from '../../../components/hooks/useStableCallback';
import type {EffectClipId} from '../../../content/clips';
import {isLetter, type Letter} from '../../../content/letters';
import type {Word} from '../../../content/words';
import {useSound} from '../../../contexts/SoundContext';
import type {ChoiceItem} from '../../../domain/games/multipleChoice';
import {centerRect, type Rect} from '../../../domain/geometry';
import type {BoardProps} from '../defineGame';
import {getTapPath, HintHand} from '../HintHand';
import {ListenButton} from '../ListenButton';
import {
  ChoiceTarget,
  type ChoiceFaceProps,
  type ChoiceOutcome,
} from './ChoiceTarget';

interface ChoiceBoardProps<Choice> extends BoardProps<ChoiceItem<Choice>> {
  choiceRects: Rect[];
  /** For written choices: where to center the button that speaks each one. */
  listenAreas?: Rect[];
  renderPrompt: (isSolved: boolean) => ReactNode;
  /** Must keep its identity, or every answer renders all choices again. */
  renderChoice: (props: ChoiceFaceProps<Choice>) => ReactNode;
  /** Spoken after the right answer. By default, the answer itself. */
  solvedClipIds?: string[];
  solvedEffect?: EffectClipId;
}

/** The rules of every multiple-choice game; the game supplies the look. */
export function ChoiceBoard<Choice extends Letter | Word>({
  item: {answer, choices},
  isLocked,
  isHintVisible,
  onAnswer,
  onItemComplete,
  onActivity,
  choiceRects,
  listenAreas = [],
  renderPrompt,
  renderChoice,
  solvedClipIds = [answer.contentId],
  solvedEffect,
}: ChoiceBoardProps<Choice>): ReactElement {
  const sound = useSound();
  const {targetSize} = useScreenMetrics();
  const [isSolved, setIsSolved] = useState(false);

  const selectChoice = useStableCallback((choice: Choice): ChoiceOutcome => {
    const isCorrect = choice === answer;
    if (
      !onAnswer({
        contentId: answer.contentId,
        choiceId: choice.contentId,
        isCorrect,
      })
    ) {
      return 'ignored';
    }
    if (!isCorrect) {
      return 'wrong';
    }
    onItemComplete();
    setIsSolved(true);
    sound.speak(solvedClipIds);
    if (solvedEffect) {
      sound.playEffect(solvedEffect);
    }
    return 'correct';
  });

  const speakChoice = useStableCallback((clipId: string) => {
    if (!isLocked) {
      sound.speak([clipId]);
      onActivity();
    }
  });

  return (
    <>
      {renderPrompt(isSolved)}
      {listenAreas.map((area, index) => {
        const choice: Letter | Word = choices[index];
        return (
          <ListenButton
            key={choice.contentId}
            thaana={isLetter(choice) ? choice.nameThaana : choice.thaana}
            clipId={choice.contentId}
            rect={centerRect({width: targetSize, height: targetSize}, area)}
            onSpeak={speakChoice}
          />
        );
      })}
      {choices.map((choice, index) => (
        <ChoiceTarget
          key={choice.contentId}
          choice={choice}
          index={index}
          rect={choiceRects[index]}
          isSelected={isSolved && choice === answer}
          onSelect={selectChoice}
          renderFace={renderChoice}
        />
      ))}
      {isHintVisible && (
        <HintHand path={getTapPath(choiceRects[choices.indexOf(answer)])} />
      )}
    </>
  );
}
