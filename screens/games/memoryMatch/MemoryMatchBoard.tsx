import {useMemo, type ReactElement} from 'react';
import {useForegroundTimeout} from '../../../components/hooks/useForegroundTimeout';
import {useLatestState} from '../../../components/hooks/useLatestState';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';
import {useStableCallback} from '../../../components/hooks/useStableCallback';
import {useSound} from '../../../contexts/SoundContext';
import {
  closeOpenCards,
  countPairs,
  findNextCardIndex,
  flipCard,
  getCardStatus,
  hasMismatch,
  INITIAL_MEMORY_STATE,
  type MemoryCard,
  type MemoryItem,
} from '../../../domain/games/memoryMatch';
import {getCenter} from '../../../domain/geometry';
import {layoutGrid} from '../../../domain/gridLayout';
import type {BoardProps} from '../defineGame';
import {HintHand} from '../HintHand';
import {FlipCard} from './FlipCard';

const MISMATCH_DELAY_MS = 1000;
const CARD_SHAPE = {minAspectRatio: 0.8, maxAspectRatio: 1.3};

export function MemoryMatchBoard({
  item,
  size,
  isLocked,
  isHintVisible,
  onAnswer,
  onItemComplete,
  onActivity,
}: BoardProps<MemoryItem>): ReactElement {
  const sound = useSound();
  const {gap} = useScreenMetrics();
  const [state, setState, getState] = useLatestState(INITIAL_MEMORY_STATE);
  const rects = useMemo(
    () =>
      layoutGrid(
        item.cards.length,
        {x: 0, y: 0, ...size},
        {...CARD_SHAPE, gap, columnCounts: [2, countPairs(item)]},
      ),
    [gap, item, size],
  );

  useForegroundTimeout(
    () => setState(closeOpenCards(getState())),
    hasMismatch(state) ? MISMATCH_DELAY_MS : null,
  );

  const handleCardPress = useStableCallback((card: MemoryCard) => {
    if (isLocked) {
      return;
    }
    const result = flipCard(getState(), card);
    if (result) {
      setState(result.state);
      onActivity();
      if (result.answer) {
        onAnswer(result.answer);
      }
      if (result.state.matchedWords.length === countPairs(item)) {
        onItemComplete();
      }
      sound.playEffect('flip');
    }
    if (getCardStatus(getState(), card) !== 'faceDown') {
      sound.speak([card.word.contentId]);
    }
  });

  const hintIndex = isHintVisible ? findNextCardIndex(item, state) : -1;
  return (
    <>
      {item.cards.map((card, index) => (
        <FlipCard
          key={index}
          card={card}
          cardIndex={index}
          rect={rects[index]}
          status={getCardStatus(state, card)}
          onPress={handleCardPress}
        />
      ))}
      {hintIndex !== -1 && <HintHand path={[getCenter(rects[hintIndex])]} />}
    </>
  );
}
