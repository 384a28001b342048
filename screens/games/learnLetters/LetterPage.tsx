import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {getRectStyle} from '../../../components/getRectStyle';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';
import {PopIn} from '../../../components/motion/PopIn';
import {TONES} from '../../../config/theme';
import {LETTERS, type Letter} from '../../../content/letters';
import {useSound} from '../../../contexts/SoundContext';
import {getFiliSyllables} from '../../../domain/games/learnLetters';
import type {Size} from '../../../domain/geometry';
import {layoutGrid} from '../../../domain/gridLayout';
import {LetterNameCard, PictureWordCard} from '../LetterCards';
import {ControlRow} from './ControlRow';
import {SwipeArea} from './SwipeArea';
import {usePageAreas} from './usePageAreas';

interface LetterPageProps {
  letter: Letter;
  size: Size;
  isRoundComplete: boolean;
  isHintVisible: boolean;
  onOpenLetter: (letter: Letter) => void;
  onOpenFili: () => void;
  onClose: () => void;
  onActivity: () => void;
}

export function LetterPage({
  letter,
  size,
  isRoundComplete,
  isHintVisible,
  onOpenLetter,
  onOpenFili,
  onClose,
  onActivity,
}: LetterPageProps): ReactElement {
  const {gap} = useScreenMetrics();
  const sound = useSound();
  const [cardArea, controlArea] = usePageAreas(size);
  const [nameRect, wordRect] = layoutGrid(2, cardArea, {
    gap,
    minAspectRatio: 0.8,
    maxAspectRatio: 1.6,
  });
  const isLastLetter = letter.index === LETTERS.length - 1;
  const shouldClose = isRoundComplete || isLastLetter;
  const [abafili, , ibifili] = getFiliSyllables(letter);

  // The next letter lies to the left, so a swipe to the right pulls it in.
  function openNeighbour(offset: number): void {
    const neighbour = LETTERS[letter.index + offset];
    if (neighbour) {
      onOpenLetter(neighbour);
    }
  }

  function speakClip(clipId: string): void {
    sound.speak([clipId]);
    onActivity();
  }

  return (
    <>
      <View style={getRectStyle(cardArea)}>
        <SwipeArea onSwipe={openNeighbour}>
          <PopIn key={letter.index} style={StyleSheet.absoluteFill}>
            <LetterNameCard
              letter={letter}
              rect={nameRect}
              onSpeak={speakClip}
            />
            <PictureWordCard
              letter={letter}
              rect={wordRect}
              onSpeak={speakClip}
            />
          </PopIn>
        </SwipeArea>
      </View>
      <ControlRow
        bounds={controlArea}
        controls={[
          {
            label: 'Previous letter',
            face: {icon: 'arrow-right-bold'},
            tone: TONES.blue,
            isDisabled: letter.index === 0,
            onPress: () => openNeighbour(-1),
          },
          {
            label: 'Fili',
            face: {thaana: abafili + ibifili},
            tone: TONES.yellow,
            onPress: onOpenFili,
          },
          {
            label: 'Close',
            face: {icon: isRoundComplete ? 'check-bold' : 'view-grid'},
            tone: isRoundComplete ? TONES.green : TONES.white,
            isHinted: isHintVisible && shouldClose,
            onPress: onClose,
          },
          {
            label: 'Next letter',
            face: {icon: 'arrow-left-bold'},
            tone: TONES.blue,
            isDisabled: isLastLetter,
            isHinted: isHintVisible && !shouldClose,
            onPress: () => openNeighbour(1),
          },
        ]}
      />
    </>
  );
}
