import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {CardButton} from '../../../components/CardButton';
import {getRectStyle} from '../../../components/getRectStyle';
import {PopIn} from '../../../components/motion/PopIn';
import {RADII} from '../../../config/theme';
import type {Word} from '../../../content/words';
import {useSound} from '../../../contexts/SoundContext';
import type {Rect} from '../../../domain/geometry';

interface PromptCardProps {
  word: Word;
  rect: Rect;
  radius?: number;
  children: ReactNode;
}

/** The card that holds the question. A tap speaks its word. */
export function PromptCard({
  word,
  rect,
  radius = RADII.xl,
  children,
}: PromptCardProps): ReactElement {
  const sound = useSound();
  return (
    <PopIn style={getRectStyle(rect)}>
      <CardButton
        testID="prompt"
        label={word.english}
        radius={radius}
        style={StyleSheet.absoluteFill}
        onPress={() => sound.speak([word.contentId])}>
        {children}
      </CardButton>
    </PopIn>
  );
}
