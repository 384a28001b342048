import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {CardButton} from '../../components/CardButton';
import {getCardFaceRect} from '../../components/getCardFaceRect';
import {getRectStyle} from '../../components/getRectStyle';
import {LetterGlyph} from '../../components/LetterGlyph';
import {Picture} from '../../components/Picture';
import {ThaanaText} from '../../components/ThaanaText';
import {getToneAt, RADII} from '../../config/theme';
import type {Letter} from '../../content/letters';
import {splitColumns, splitRows} from '../../domain/boardLayout';
import type {Rect} from '../../domain/geometry';

const MIN_TEXT_HEIGHT_WITH_CAPTION = 100;
/** A card wider than this has its text beside the figure. */
const MAX_STACKED_ASPECT_RATIO = 1.35;

interface LetterCardProps {
  letter: Letter;
  rect: Rect;
  onSpeak: (clipId: string) => void;
}

interface CaptionedCardProps extends LetterCardProps {
  clipId: string;
  thaana: string;
  english: string;
  highlightedGlyph?: string;
  renderFigure: (size: number) => ReactElement;
}

function CaptionedCard({
  letter,
  rect,
  clipId,
  thaana,
  english,
  highlightedGlyph,
  renderFigure,
  onSpeak,
}: CaptionedCardProps): ReactElement {
  const padding = 3 + Math.min(rect.width, rect.height) * 0.02;
  const face = getCardFaceRect(rect, padding);
  const [figureRect, textRect] =
    rect.width > rect.height * MAX_STACKED_ASPECT_RATIO
      ? splitColumns(face, 0.54, padding)
      : splitRows(face, 0.63, 0);
  const hasCaption = textRect.height >= MIN_TEXT_HEIGHT_WITH_CAPTION;
  const fontSize = Math.min(
    textRect.height * (hasCaption ? 0.49 : 0.62),
    textRect.width * 0.44,
  );

  return (
    <CardButton
      label={`Hear ${english}`}
      radius={RADII.lg}
      style={getRectStyle(rect)}
      onPress={() => onSpeak(clipId)}>
      <View
        style={[
          styles.figure,
          getRectStyle(figureRect),
          {backgroundColor: getToneAt(letter.index).tint},
        ]}>
        {renderFigure(Math.min(figureRect.width, figureRect.height) * 0.86)}
      </View>
      <View style={[styles.text, getRectStyle(textRect)]}>
        <ThaanaText
          size={fontSize}
          maxWidth={textRect.width}
          highlightedGlyph={highlightedGlyph}>
          {thaana}
        </ThaanaText>
        {hasCaption && (
          <AppText
            size={9 + fontSize * 0.11}
            align="center"
            style={{marginTop: fontSize * -0.12, marginBottom: fontSize * 0.1}}>
            {english}
          </AppText>
        )}
      </View>
    </CardButton>
  );
}

function LetterNameCardView(props: LetterCardProps): ReactElement {
  const {letter} = props;
  return (
    <CaptionedCard
      {...props}
      clipId={letter.contentId}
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

export const LetterNameCard = memo(LetterNameCardView);

function PictureWordCardView(props: LetterCardProps): ReactElement {
  const {glyph, pictureWord} = props.letter;
  return (
    <CaptionedCard
      {...props}
      clipId={pictureWord.contentId}
      thaana={pictureWord.thaana}
      english={pictureWord.english}
      highlightedGlyph={glyph}
      renderFigure={size => (
        <Picture imageId={pictureWord.contentId} size={size} />
      )}
    />
  );
}

export const PictureWordCard = memo(PictureWordCardView);

const styles = StyleSheet.create({
  figure: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.md,
  },
  text: {justifyContent: 'center'},
});
