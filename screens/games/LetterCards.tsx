import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {CardButton} from '../../components/CardButton';
import {getRectStyle} from '../../components/getRectStyle';
import {LetterGlyph} from '../../components/LetterGlyph';
import {Picture} from '../../components/Picture';
import {ThaanaText} from '../../components/ThaanaText';
import {getToneAt, RADII} from '../../config/theme';
import type {Letter} from '../../content/letters';
import type {Rect} from '../../domain/geometry';

const MIN_HEIGHT_WITH_CAPTION = 180;

interface CaptionedCardProps {
  rect: Rect;
  thaana: string;
  english: string;
  highlightedGlyph?: string;
  renderFigure: (size: number) => ReactElement;
  onPress: () => void;
}

function CaptionedCard({
  rect,
  thaana,
  english,
  highlightedGlyph,
  renderFigure,
  onPress,
}: CaptionedCardProps): ReactElement {
  const figureSize = Math.min(rect.height * 0.5, rect.width * 0.74);
  return (
    <CardButton
      label={`Hear ${english}`}
      radius={RADII.lg}
      style={getRectStyle(rect)}
      onPress={onPress}>
      {renderFigure(figureSize)}
      <ThaanaText
        size={figureSize * 0.36}
        maxWidth={rect.width * 0.92}
        highlightedGlyph={highlightedGlyph}>
        {thaana}
      </ThaanaText>
      {rect.height >= MIN_HEIGHT_WITH_CAPTION && (
        <AppText
          size={10 + figureSize * 0.045}
          align="center"
          style={{marginTop: figureSize * -0.06}}>
          {english}
        </AppText>
      )}
    </CardButton>
  );
}

interface LetterCardProps {
  letter: Letter;
  rect: Rect;
  onPress: () => void;
}

export function LetterNameCard({
  letter,
  ...cardProps
}: LetterCardProps): ReactElement {
  return (
    <CaptionedCard
      {...cardProps}
      thaana={letter.nameThaana}
      english={letter.nameLatin}
      renderFigure={size => (
        <LetterGlyph
          letter={letter}
          size={size}
          color={getToneAt(letter.index).edge}
        />
      )}
    />
  );
}

export function PictureWordCard({
  letter,
  ...cardProps
}: LetterCardProps): ReactElement {
  const {thaana, english, contentId} = letter.pictureWord;
  return (
    <CaptionedCard
      {...cardProps}
      thaana={thaana}
      english={english}
      highlightedGlyph={letter.glyph}
      renderFigure={size => <Picture imageId={contentId} size={size} />}
    />
  );
}
