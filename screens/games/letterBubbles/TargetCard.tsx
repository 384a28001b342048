import {memo, useEffect, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';
import {CardButton} from '../../../components/CardButton';
import {getRectStyle} from '../../../components/getRectStyle';
import {LetterGlyph} from '../../../components/LetterGlyph';
import {Sparkles} from '../../../components/motion/Sparkles';
import {useFeedbackMotion} from '../../../components/motion/useFeedbackMotion';
import {TONES} from '../../../config/theme';
import type {Letter} from '../../../content/letters';
import {useSound} from '../../../contexts/SoundContext';
import {TARGET_POP_COUNT} from '../../../domain/games/letterBubbles';
import type {Rect} from '../../../domain/geometry';

interface TargetCardProps {
  letter: Letter;
  rect: Rect;
  popCount: number;
}

function TargetCardView({
  letter,
  rect,
  popCount,
}: TargetCardProps): ReactElement {
  const sound = useSound();
  const {motionStyle, playSpring} = useFeedbackMotion(1.12);
  useEffect(() => {
    if (popCount > 0) {
      playSpring();
    }
  }, [playSpring, popCount]);

  return (
    <Animated.View style={[getRectStyle(rect), motionStyle]}>
      <CardButton
        testID="target-letter"
        label={`Hear ${letter.nameLatin}`}
        tone={TONES.yellow}
        radius={rect.width * 0.2}
        onPress={() => sound.speak([letter.contentId])}
        style={styles.card}>
        <LetterGlyph letter={letter} size={rect.width * 0.68} />
      </CardButton>
      {popCount === TARGET_POP_COUNT && <Sparkles size={rect.width * 2.2} />}
    </Animated.View>
  );
}

export const TargetCard = memo(TargetCardView);

const styles = StyleSheet.create({
  card: {flex: 1},
});
