import {memo, useMemo, type ReactElement} from 'react';
import {CardButton} from '../../../components/CardButton';
import {CheckBadge} from '../../../components/CheckBadge';
import {getRectStyle} from '../../../components/getRectStyle';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';
import {LetterGlyph} from '../../../components/LetterGlyph';
import {getToneAt, RADII, TONES} from '../../../config/theme';
import {LETTERS, type Letter} from '../../../content/letters';
import type {Rect, Size} from '../../../domain/geometry';
import {layoutGrid} from '../../../domain/gridLayout';
import {getTapPath, HintHand} from '../HintHand';

interface LetterTileProps {
  letter: Letter;
  rect: Rect;
  isSeen: boolean;
  onOpen: (letter: Letter) => void;
}

function LetterTileView({
  letter,
  rect,
  isSeen,
  onOpen,
}: LetterTileProps): ReactElement {
  const tone = getToneAt(letter.index);
  const side = Math.min(rect.width, rect.height);
  return (
    <CardButton
      label={letter.nameLatin}
      tone={{...TONES.white, edge: tone.base}}
      radius={Math.min(RADII.lg, side * 0.24)}
      style={getRectStyle(rect)}
      onPress={() => onOpen(letter)}>
      <LetterGlyph letter={letter} size={side * 0.7} color={tone.edge} />
      {isSeen && <CheckBadge size={10 + side * 0.17} />}
    </CardButton>
  );
}

const LetterTile = memo(LetterTileView);

interface LetterGridProps {
  size: Size;
  seenIndexes: ReadonlySet<number>;
  hintedLetter: Letter | undefined;
  onOpen: (letter: Letter) => void;
}

export function LetterGrid({
  size,
  seenIndexes,
  hintedLetter,
  onOpen,
}: LetterGridProps): ReactElement {
  const {gap} = useScreenMetrics();
  const rects = useMemo(
    () =>
      layoutGrid(
        LETTERS.length,
        {x: 0, y: 0, ...size},
        {
          gap: gap * 0.75,
          columnCounts: [4, 6, 8],
          minAspectRatio: 0.75,
          maxAspectRatio: 1.25,
        },
      ),
    [gap, size],
  );

  return (
    <>
      {LETTERS.map(letter => (
        <LetterTile
          key={letter.index}
          letter={letter}
          rect={rects[letter.index]}
          isSeen={seenIndexes.has(letter.index)}
          onOpen={onOpen}
        />
      ))}
      {hintedLetter && (
        <HintHand path={getTapPath(rects[hintedLetter.index])} />
      )}
    </>
  );
}
