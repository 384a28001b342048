import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';
import {getRectStyle} from '../../../components/getRectStyle';
import {useFeedbackMotion} from '../../../components/motion/useFeedbackMotion';
import {Picture} from '../../../components/Picture';
import {TapTarget} from '../../../components/TapTarget';
import {PRESSED_SCALE} from '../../../config/theme';
import type {StickerSlot} from './getIslandLayout';

interface UnlockedStickerProps {
  slot: StickerSlot;
  onPress: () => void;
}

export function UnlockedSticker({
  slot: {sticker, target, pictureSize},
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
      label={sticker.word.english}
      style={getRectStyle(target)}
      onPress={handlePress}>
      {isPressed => (
        <Animated.View style={[styles.sticker, motionStyle]}>
          <Picture
            imageId={sticker.imageId}
            size={pictureSize}
            style={isPressed && styles.pressed}
          />
        </Animated.View>
      )}
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  sticker: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  pressed: {transform: [{scale: PRESSED_SCALE}]},
});
