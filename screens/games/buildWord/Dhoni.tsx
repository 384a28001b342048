import {memo, useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import {getRectStyle} from '../../../components/getRectStyle';
import {Sparkles} from '../../../components/motion/Sparkles';
import {useFeedbackMotion} from '../../../components/motion/useFeedbackMotion';
import {Picture} from '../../../components/Picture';
import {TapTarget} from '../../../components/TapTarget';
import {COLORS, TONES} from '../../../config/theme';
import type {Word} from '../../../content/words';
import type {BuildWordLayout} from '../../../domain/games/buildWordLayout';
import {DhoniDrawing} from './DhoniDrawing';
import {PALETTE} from './palette';

interface DhoniProps {
  word: Word;
  layout: BuildWordLayout;
  offsetX: DerivedValue<number>;
  filledSlotCount: number;
  isWordLit: boolean;
  onSpeak: (clipId: string) => void;
}

function DhoniView({
  word,
  layout,
  offsetX,
  filledSlotCount,
  isWordLit,
  onSpeak,
}: DhoniProps): ReactElement {
  const {dhoni, picture, slots} = layout;
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offsetX.get()}],
  }));
  const {motionStyle, playSpring} = useFeedbackMotion(1.25);
  useEffect(() => {
    if (isWordLit) {
      playSpring();
    }
  }, [isWordLit, playSpring]);

  return (
    <Animated.View testID="dhoni" style={[styles.layer, offsetStyle]}>
      <View style={[styles.drawing, getRectStyle(dhoni)]}>
        <DhoniDrawing width={dhoni.width} height={dhoni.height} />
      </View>
      {slots.map((slot, index) => (
        <View
          key={index}
          testID="slot"
          style={[
            styles.slot,
            getRectStyle(slot),
            {borderRadius: slot.width * 0.16},
            index === filledSlotCount && styles.nextSlot,
          ]}
        />
      ))}
      <Animated.View style={[getRectStyle(picture), motionStyle]}>
        <TapTarget
          testID={`sail-${word.id}`}
          label={`Picture of ${word.english}`}
          onPress={() => onSpeak(word.contentId)}>
          {isPressed => (
            <Picture
              imageId={word.contentId}
              size={picture.width}
              style={isPressed && styles.pressed}
            />
          )}
        </TapTarget>
        {filledSlotCount === slots.length && (
          <Sparkles size={picture.width * 2} />
        )}
      </Animated.View>
    </Animated.View>
  );
}

/** The boat, with the word's picture on its sail and the slots on its deck. */
export const Dhoni = memo(DhoniView);

const styles = StyleSheet.create({
  layer: {...StyleSheet.absoluteFill, pointerEvents: 'box-none'},
  drawing: {pointerEvents: 'none'},
  slot: {
    borderWidth: 3,
    borderStyle: 'dashed',
    borderColor: COLORS.card,
    backgroundColor: PALETTE.emptySlot,
  },
  nextSlot: {
    borderColor: TONES.orange.edge,
    backgroundColor: TONES.yellow.tint,
  },
  pressed: {transform: [{scale: 0.94}]},
});
