import {useMemo, useRef, type ReactElement} from 'react';
import {useLatestState} from '../../../components/hooks/useLatestState';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';
import {useStableCallback} from '../../../components/hooks/useStableCallback';
import {useSound} from '../../../contexts/SoundContext';
import {layoutBubbles} from '../../../domain/games/bubbleLayout';
import {getBubbleScale, type Pop} from '../../../domain/games/bubbleStream';
import {
  listTargetIndexes,
  TARGET_POP_COUNT,
  type BubblesItem,
} from '../../../domain/games/letterBubbles';
import type {BoardProps} from '../defineGame';
import {Bubble} from './Bubble';
import {BubbleHint} from './BubbleHint';
import {Burst} from './Burst';
import {TargetCard} from './TargetCard';
import {useStreamOffset} from './useStreamOffset';

export function LetterBubblesBoard({
  item,
  size,
  isHintVisible,
  onAnswer,
  onItemComplete,
}: BoardProps<BubblesItem>): ReactElement {
  const {target, letters} = item;
  const sound = useSound();
  const {gap} = useScreenMetrics();
  const layout = useMemo(() => layoutBubbles(size, gap), [gap, size]);
  const targetIndexes = useMemo(() => listTargetIndexes(item), [item]);
  const [pops, setPops, getPops] = useLatestState<readonly Pop[]>([]);
  const streamOffset = useStreamOffset(targetIndexes, pops);
  const hasTappedDistractorRef = useRef(false);

  const handleBubblePress = useStableCallback((bubbleIndex: number) => {
    const offset = streamOffset.get();
    if (getBubbleScale(bubbleIndex, offset, getPops()) === 0) {
      return;
    }
    if (letters[bubbleIndex] !== target) {
      hasTappedDistractorRef.current = true;
      return;
    }
    const isAccepted = onAnswer({
      contentId: target.contentId,
      isCorrect: true,
      isAssisted: hasTappedDistractorRef.current,
    });
    if (!isAccepted) {
      return;
    }
    setPops([...getPops(), {bubbleIndex, offset}]);
    if (getPops().length === TARGET_POP_COUNT) {
      onItemComplete();
    }
    sound.playEffect('pop');
    sound.speak([target.contentId]);
  });

  const lastPopByBubbleIndex = new Map(pops.map(pop => [pop.bubbleIndex, pop]));
  return (
    <>
      <TargetCard
        letter={target}
        rect={layout.targetCard}
        popCount={pops.length}
      />
      {letters.map((letter, index) => (
        <Bubble
          key={index}
          letter={letter}
          bubbleIndex={index}
          layout={layout}
          streamOffset={streamOffset}
          lastPop={lastPopByBubbleIndex.get(index)}
          onPress={handleBubblePress}
        />
      ))}
      {pops.map((pop, index) => (
        <Burst key={index} pop={pop} letter={target} layout={layout} />
      ))}
      {isHintVisible && (
        <BubbleHint
          targetIndexes={targetIndexes}
          pops={pops}
          layout={layout}
          streamOffset={streamOffset}
        />
      )}
    </>
  );
}
