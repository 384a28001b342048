import type {ReactElement} from 'react';
import {LetterGlyph} from '../../../components/LetterGlyph';
import {Picture} from '../../../components/Picture';
import type {RecordableItem} from './recordableItems';

interface ItemArtworkProps {
  item: RecordableItem;
  size: number;
}

export function ItemArtwork({item, size}: ItemArtworkProps): ReactElement {
  return item.letter ? (
    <LetterGlyph letter={item.letter} size={size} color={item.tone.text} />
  ) : (
    <Picture imageId={item.contentId} size={size} />
  );
}
