import {random, range} from 'es-toolkit/math';
import {useState, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {useMountProgress} from '../../../components/motion/useMountProgress';
import {getToneAt} from '../../../config/theme';

const PIECE_COUNT = 32;
const PIECE_HEIGHT = 20;
const DURATION_MS = 4200;

interface PieceProps {
  index: number;
  progress: SharedValue<number>;
  fallHeight: number;
}

function Piece({index, progress, fallHeight}: PieceProps): ReactElement {
  const [{start, end, turnCount}] = useState(() => ({
    start: random(-0.3, 0.3),
    end: random(0.6, 1),
    turnCount: random(-3, 3),
  }));
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateY: interpolate(
          progress.get(),
          [start, end],
          [-PIECE_HEIGHT, fallHeight + PIECE_HEIGHT],
        ),
      },
      {translateX: Math.sin(progress.get() * 10 + index) * PIECE_HEIGHT},
      {rotate: `${progress.get() * turnCount * 360}deg`},
    ],
  }));

  return (
    <Animated.View
      style={[
        styles.piece,
        {
          left: `${(index / PIECE_COUNT) * 100}%`,
          backgroundColor: getToneAt(index).base,
        },
        animatedStyle,
      ]}
    />
  );
}

export function Confetti(): ReactElement {
  const {height} = useWindowDimensions();
  const progress = useMountProgress(DURATION_MS);
  return (
    <View style={styles.layer}>
      {range(PIECE_COUNT).map(index => (
        <Piece
          key={index}
          index={index}
          progress={progress}
          fallHeight={height}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  piece: {
    position: 'absolute',
    top: 0,
    width: PIECE_HEIGHT * 0.55,
    height: PIECE_HEIGHT,
    borderRadius: 4,
  },
});
