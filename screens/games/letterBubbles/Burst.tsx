import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {interpolate, useAnimatedStyle} from 'react-native-reanimated';
import {getRectStyle} from '../../../components/getRectStyle';
import {LetterGlyph} from '../../../components/LetterGlyph';
import {useMountProgress} from '../../../components/motion/useMountProgress';
import {Picture} from '../../../components/Picture';
import {COLORS} from '../../../config/theme';
import type {Letter} from '../../../content/letters';
import {
  getBubbleCenter,
  type BubbleLayout,
} from '../../../domain/games/bubbleLayout';
import type {Pop} from '../../../domain/games/bubbleStream';
import {getCenter, getSquareAround} from '../../../domain/geometry';
import {GLYPH_RATIO} from './Bubble';

const DURATION_MS = 800;

interface BurstProps {
  pop: Pop;
  letter: Letter;
  layout: BubbleLayout;
}

function BurstView({pop, letter, layout}: BurstProps): ReactElement {
  const {diameter} = layout;
  const start = getBubbleCenter(layout, pop.bubbleIndex, pop.offset);
  const end = getCenter(layout.targetCard);
  const rect = getSquareAround(start, diameter);

  const progress = useMountProgress(DURATION_MS);
  const splashStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.3, 0.6, 1], [1, 1, 0, 0]),
    transform: [
      {scale: interpolate(progress.get(), [0, 0.2, 1], [1, 1.6, 2.1])},
    ],
  }));
  const letterStyle = useAnimatedStyle(() => {
    const pathFraction = progress.get() ** 3;
    return {
      opacity: interpolate(progress.get(), [0, 0.94, 1], [1, 1, 0]),
      transform: [
        {translateX: (end.x - start.x) * pathFraction},
        {translateY: (end.y - start.y) * pathFraction},
        {scale: interpolate(progress.get(), [0, 0.25, 1], [1, 1.4, 1])},
      ],
    };
  });

  return (
    <View aria-hidden style={[styles.burst, getRectStyle(rect)]}>
      <Animated.View style={[StyleSheet.absoluteFill, splashStyle]}>
        <Picture imageId="art-bubble-burst" size={diameter} />
      </Animated.View>
      <Animated.View style={letterStyle}>
        <LetterGlyph
          letter={letter}
          size={diameter * GLYPH_RATIO}
          color={COLORS.card}
        />
      </Animated.View>
    </View>
  );
}

/** The droplets of a popped bubble, whose letter then flies to the target card. */
export const Burst = memo(BurstView);

const styles = StyleSheet.create({
  burst: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
