import {isEqual} from 'es-toolkit/predicate';
import {memo, type ReactElement} from 'react';
import {getRectStyle} from '../../components/getRectStyle';
import {RoundButton} from '../../components/RoundButton';
import {TONES} from '../../config/theme';
import type {Rect} from '../../domain/geometry';

interface ListenButtonProps {
  thaana: string;
  clipId: string;
  rect: Rect;
  onSpeak: (clipId: string) => void;
}

function ListenButtonView({
  thaana,
  clipId,
  rect,
  onSpeak,
}: ListenButtonProps): ReactElement {
  return (
    <RoundButton
      label={`Hear ${thaana}`}
      icon="volume-high"
      tone={TONES.blue}
      size={rect.height}
      style={getRectStyle(rect)}
      onPress={() => onSpeak(clipId)}
    />
  );
}

/** Speaks the word or syllable beside it without choosing it. */
export const ListenButton = memo(ListenButtonView, isEqual);
