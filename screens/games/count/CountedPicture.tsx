import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {getRectStyle} from '../../../components/getRectStyle';
import {Hop} from '../../../components/motion/Hop';
import {PopIn} from '../../../components/motion/PopIn';
import {Picture} from '../../../components/Picture';
import {TapTarget} from '../../../components/TapTarget';
import {COLORS, PRESSED_SCALE, RADII, TONES} from '../../../config/theme';
import type {Word} from '../../../content/words';
import type {Rect} from '../../../domain/geometry';

const HOP_STAGGER_MS = 45;

interface CountedPictureProps {
  word: Word;
  index: number;
  rect: Rect;
  /** The running count at which this picture was marked; 0 while unmarked. */
  ordinal: number;
  isSolved: boolean;
  onPress: (index: number) => void;
}

function CountedPictureView({
  word,
  index,
  rect,
  ordinal,
  isSolved,
  onPress,
}: CountedPictureProps): ReactElement {
  const badgeSize = 14 + rect.width * 0.2;
  const isMarked = ordinal > 0;
  return (
    <TapTarget
      testID="counted-picture"
      label={`${word.english} ${index + 1}`}
      isSelected={isMarked}
      style={getRectStyle(rect)}
      onPress={() => onPress(index)}>
      {isPressed => (
        <View
          style={[
            styles.cell,
            isMarked && styles.marked,
            isPressed && styles.pressed,
          ]}>
          <Hop
            isActive={isSolved}
            height={rect.height * 0.16}
            delayMs={index * HOP_STAGGER_MS}>
            <Picture imageId={word.contentId} size={rect.width * 0.84} />
          </Hop>
          {isMarked && (
            <PopIn
              initialScale={0.4}
              style={[styles.badge, {width: badgeSize, height: badgeSize}]}>
              <AppText variant="heading" size={badgeSize * 0.56} align="center">
                {ordinal}
              </AppText>
            </PopIn>
          )}
        </View>
      )}
    </TapTarget>
  );
}

export const CountedPicture = memo(CountedPictureView);

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    pointerEvents: 'none',
  },
  marked: {backgroundColor: COLORS.card},
  pressed: {transform: [{scale: PRESSED_SCALE}]},
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: 2,
    borderColor: COLORS.card,
    backgroundColor: TONES.yellow.base,
  },
});
