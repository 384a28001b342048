import {union} from 'es-toolkit/array';
import {range} from 'es-toolkit/math';
import {useDeferredValue, useMemo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {getCardFaceRect} from '../../../components/getCardFaceRect';
import {getRectStyle} from '../../../components/getRectStyle';
import {useLatestState} from '../../../components/hooks/useLatestState';
import {useStableCallback} from '../../../components/hooks/useStableCallback';
import {PopIn} from '../../../components/motion/PopIn';
import {COLORS, RADII, TONES} from '../../../config/theme';
import {useSound} from '../../../contexts/SoundContext';
import {NUMBER_WORDS, type CountItem} from '../../../domain/games/count';
import type {Rect} from '../../../domain/geometry';
import {layoutGrid} from '../../../domain/gridLayout';
import {CountedPicture} from './CountedPicture';

const STRIPE_COUNT = 6;

interface CountingMatProps {
  item: CountItem;
  rect: Rect;
  isSolved: boolean;
  onActivity: () => void;
}

/** A beach towel with the pictures. A tap marks one and speaks the running count. */
export function CountingMat({
  item,
  rect,
  isSolved,
  onActivity,
}: CountingMatProps): ReactElement {
  const sound = useSound();
  const [tappedIndexes, setTappedIndexes, getTappedIndexes] = useLatestState<
    number[]
  >([]);
  // The tapped choice responds first, and up to ten badges mount after it.
  const isCelebrating = useDeferredValue(isSolved);
  const markedIndexes = isCelebrating
    ? union(tappedIndexes, range(item.count))
    : tappedIndexes;

  const {width, height} = rect;
  const borderWidth = Math.min(width, height) * 0.04;
  const cells = useMemo(() => {
    const bounds = getCardFaceRect({width, height}, borderWidth * 1.5);
    return layoutGrid(item.count, bounds, {
      gap: 2,
      maxCellHeight: height * 0.7,
    });
  }, [borderWidth, height, item.count, width]);

  const markPicture = useStableCallback((index: number) => {
    if (isSolved) {
      return;
    }
    const indexes = union(getTappedIndexes(), [index]);
    setTappedIndexes(indexes);
    sound.speak([NUMBER_WORDS[indexes.indexOf(index)].contentId]);
    onActivity();
  });

  return (
    <PopIn style={getRectStyle(rect)}>
      <Card
        tone={TONES.teal}
        radius={RADII.xl}
        style={StyleSheet.absoluteFill}
        faceStyle={styles.towel}>
        {range(STRIPE_COUNT).map(index => (
          <View key={index} style={styles.stripe} />
        ))}
        <View style={[styles.center, {inset: borderWidth}]} />
      </Card>
      {cells.map((cell, index) => (
        <CountedPicture
          key={index}
          word={item.picturedWord}
          index={index}
          rect={cell}
          ordinal={markedIndexes.indexOf(index) + 1}
          isSolved={isCelebrating}
          onPress={markPicture}
        />
      ))}
    </PopIn>
  );
}

const styles = StyleSheet.create({
  towel: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    overflow: 'hidden',
  },
  stripe: {
    alignSelf: 'stretch',
    width: '7%',
    backgroundColor: COLORS.card,
  },
  center: {
    position: 'absolute',
    borderRadius: RADII.md,
    backgroundColor: TONES.teal.tint,
  },
});
