import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {getRectStyle} from '../../../components/getRectStyle';
import {useFeedbackMotion} from '../../../components/motion/useFeedbackMotion';
import {Picture} from '../../../components/Picture';
import {TapTarget} from '../../../components/TapTarget';
import {ThaanaText} from '../../../components/ThaanaText';
import {COLORS, PRESSED_SCALE, RADII, SHADOW} from '../../../config/theme';
import type {Word} from '../../../content/words';
import type {Rect} from '../../../domain/geometry';

interface UnlockedStickerProps {
  word: Word;
  rect: Rect;
  isWordVisible: boolean;
  onPress: () => void;
}

export function UnlockedSticker({
  word,
  rect,
  isWordVisible,
  onPress,
}: UnlockedStickerProps): ReactElement {
  const {motionStyle, playSpring} = useFeedbackMotion(1.3);

  function handlePress(): void {
    playSpring();
    onPress();
  }

  return (
    <TapTarget
      testID="sticker"
      label={word.english}
      style={getRectStyle(rect)}
      onPress={handlePress}>
      {isPressed => (
        <Animated.View style={[styles.sticker, motionStyle]}>
          <Picture
            imageId={word.contentId}
            size={rect.width * 0.92}
            style={isPressed && styles.pressed}
          />
          {isWordVisible && (
            <View style={styles.word}>
              <ThaanaText size={10 + rect.width * 0.16} maxWidth={rect.width}>
                {word.thaana}
              </ThaanaText>
            </View>
          )}
        </Animated.View>
      )}
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  sticker: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  pressed: {transform: [{scale: PRESSED_SCALE}]},
  word: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -8,
    borderRadius: RADII.round,
    backgroundColor: COLORS.card,
    boxShadow: SHADOW,
  },
});
