import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import {LetterGlyph} from '../../../components/LetterGlyph';
import {Picture} from '../../../components/Picture';
import {TapTarget} from '../../../components/TapTarget';
import type {Letter} from '../../../content/letters';
import {
  getBubbleCenter,
  type BubbleLayout,
} from '../../../domain/games/bubbleLayout';
import {getBubbleScale, type Pop} from '../../../domain/games/bubbleStream';

/** Size of the letter as a fraction of the bubble's diameter. */
export const GLYPH_RATIO = 0.6;

interface BubbleProps {
  letter: Letter;
  bubbleIndex: number;
  layout: BubbleLayout;
  streamOffset: DerivedValue<number>;
  lastPop: Pop | undefined;
  onPress: (bubbleIndex: number) => void;
}

function BubbleView({
  letter,
  bubbleIndex,
  layout,
  streamOffset,
  lastPop,
  onPress,
}: BubbleProps): ReactElement {
  const {diameter} = layout;
  const animatedStyle = useAnimatedStyle(() => {
    const offset = streamOffset.get();
    const center = getBubbleCenter(layout, bubbleIndex, offset);
    const scale = getBubbleScale(bubbleIndex, offset, lastPop ? [lastPop] : []);
    return {
      // Both platforms skip a transparent view in hit testing and in the screen reader.
      opacity: scale > 0 ? 1 : 0,
      transform: [
        {translateX: center.x - diameter / 2},
        {translateY: center.y - diameter / 2},
        {scale},
      ],
    };
  });

  return (
    <Animated.View
      testID="bubble"
      style={[
        styles.bubble,
        {width: diameter, height: diameter},
        animatedStyle,
      ]}>
      <TapTarget
        activatesOnTouchDown
        label={`Bubble ${letter.nameLatin}`}
        onPress={() => onPress(bubbleIndex)}
        style={styles.target}>
        {isPressed => (
          <View style={[styles.content, isPressed && styles.pressed]}>
            <Picture imageId="art-letter-bubble" size={diameter} />
            <View style={styles.glyph}>
              <LetterGlyph letter={letter} size={diameter * GLYPH_RATIO} />
            </View>
          </View>
        )}
      </TapTarget>
    </Animated.View>
  );
}

export const Bubble = memo(BubbleView);

const styles = StyleSheet.create({
  bubble: {position: 'absolute', left: 0, top: 0},
  target: {flex: 1},
  content: {pointerEvents: 'none'},
  pressed: {transform: [{scaleX: 1.04}, {scaleY: 0.92}]},
  glyph: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
