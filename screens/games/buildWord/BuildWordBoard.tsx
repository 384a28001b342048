import {useMemo, type ReactElement} from 'react';
import {useLatestState} from '../../../components/hooks/useLatestState';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';
import {useStableCallback} from '../../../components/hooks/useStableCallback';
import {getSyllableClipId} from '../../../content/clips';
import {useSound} from '../../../contexts/SoundContext';
import {
  findNextTileIndex,
  fitsNextSlot,
  isWordComplete,
  type BuildWordItem,
  type FilledSlots,
} from '../../../domain/games/buildWord';
import {layoutBuildWord} from '../../../domain/games/buildWordLayout';
import type {Point, Rect} from '../../../domain/geometry';
import type {BoardProps} from '../defineGame';
import {HintHand} from '../HintHand';
import {ListenButton} from '../ListenButton';
import {Dhoni} from './Dhoni';
import {Jetty} from './Jetty';
import {SyllableTile, type TileOutcome} from './SyllableTile';
import {useBlending} from './useBlending';
import {useDhoniOffset} from './useDhoniOffset';

/** Returns a point near the tile's left edge, where the hand does not cover the syllable. */
function getHintPoint({x, y, width, height}: Rect): Point {
  return {x: x + width * 0.2, y: y + height / 2};
}

export function BuildWordBoard({
  item,
  size,
  isLocked,
  isHintVisible,
  onAnswer,
  onItemComplete,
  onActivity,
}: BoardProps<BuildWordItem>): ReactElement {
  const {word, tiles} = item;
  const sound = useSound();
  const {gap, targetSize} = useScreenMetrics();
  const layout = useMemo(
    () => layoutBuildWord(tiles.length, size, {gap, targetSize}),
    [gap, size, targetSize, tiles.length],
  );
  const [filledSlots, setFilledSlots, getFilledSlots] =
    useLatestState<FilledSlots>([]);
  const {startBlending, isSlotLit, isWordLit, isBlended} = useBlending(word);
  const dhoniOffsetX = useDhoniOffset(isBlended);

  const speakUnlessBlending = useStableCallback((clipId: string) => {
    if (!isWordComplete(item, getFilledSlots())) {
      sound.speak([clipId]);
    }
  });

  function submitTile(tileIndex: number): TileOutcome {
    const {contentId} = word;
    const slots = getFilledSlots();
    if (isLocked || slots.includes(tileIndex)) {
      return 'ignored';
    }
    if (!fitsNextSlot(item, slots, tileIndex)) {
      const choiceId = `${slots.length}-${tiles[tileIndex]}`;
      onAnswer({contentId, choiceId, isCorrect: false});
      return 'wrong';
    }
    setFilledSlots([...slots, tileIndex]);
    if (isWordComplete(item, getFilledSlots())) {
      onAnswer({contentId, isCorrect: true});
      onItemComplete();
      startBlending();
    } else {
      onActivity();
    }
    return 'placed';
  }

  const handleTilePress = useStableCallback((tileIndex: number) => {
    const outcome = submitTile(tileIndex);
    speakUnlessBlending(getSyllableClipId(tiles[tileIndex]));
    return outcome;
  });

  const hintIndex = isHintVisible ? findNextTileIndex(item, filledSlots) : -1;
  return (
    <>
      <Dhoni
        word={word}
        layout={layout}
        offsetX={dhoniOffsetX}
        filledSlotCount={filledSlots.length}
        isWordLit={isWordLit}
        onSpeak={speakUnlessBlending}
      />
      <Jetty deck={layout.deck} />
      {tiles.map(
        (syllable, index) =>
          !filledSlots.includes(index) && (
            <ListenButton
              key={index}
              thaana={syllable}
              clipId={getSyllableClipId(syllable)}
              rect={layout.tiles[index].listenButton}
              onSpeak={speakUnlessBlending}
            />
          ),
      )}
      {tiles.map((syllable, index) => {
        const isPlaced = filledSlots.includes(index);
        const slotIndex = isPlaced
          ? filledSlots.indexOf(index)
          : filledSlots.length;
        return (
          <SyllableTile
            key={index}
            syllable={syllable}
            tileIndex={index}
            rect={layout.tiles[index].tile}
            slotRect={layout.slots[slotIndex]}
            isPlaced={isPlaced}
            isLit={isSlotLit(slotIndex)}
            dhoniOffsetX={dhoniOffsetX}
            onPress={handleTilePress}
          />
        );
      })}
      {hintIndex !== -1 && (
        <HintHand path={[getHintPoint(layout.tiles[hintIndex].tile)]} />
      )}
    </>
  );
}
