import {memo, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS, getToneAt, RADII, TONES, type Tone} from '../config/theme';
import {COLOUR_VALUES} from '../content/colours';
import {LETTERS} from '../content/letters';
import {getFirstLetterIndex} from '../content/orthography';
import type {Size} from '../domain/geometry';
import {Balloon} from './Balloon';
import {Card} from './Card';
import {Icon, type IconName} from './Icon';
import {LetterGlyph} from './LetterGlyph';
import {Picture} from './Picture';
import {ShapeCharacter} from './ShapeCharacter';
import {ThaanaText} from './ThaanaText';

/** Values are an image id, a letter's glyph, Thaana text, an icon name or a word id. */
export type TilePiece =
  | {picture: string}
  | {pictureCard: string}
  | {letterCard: string}
  | {bubble: string}
  | {textCard: string}
  | {icon: IconName}
  | {iconCard: IconName}
  | {balloon: string}
  | {shape: string};

interface PieceProps {
  piece: TilePiece;
  index: number;
  size: number;
  tone: Tone;
}

function Piece({piece, index, size, tone}: PieceProps): ReactNode {
  const contentSize = size * 0.72;

  function renderCard(content: ReactNode, cardTone?: Tone): ReactElement {
    return (
      <Card
        tone={cardTone}
        radius={size * 0.2}
        edgeHeight={3}
        style={{width: size * 0.92, height: size * 1.08}}>
        {content}
      </Card>
    );
  }

  function renderLetter(glyph: string, color: string): ReactElement {
    return (
      <LetterGlyph
        letter={LETTERS[getFirstLetterIndex(glyph)]}
        size={contentSize}
        color={color}
      />
    );
  }

  if ('picture' in piece) {
    return <Picture imageId={piece.picture} size={size * 1.08} />;
  }
  if ('pictureCard' in piece) {
    return renderCard(
      <Picture imageId={piece.pictureCard} size={contentSize} />,
    );
  }
  if ('letterCard' in piece) {
    return renderCard(renderLetter(piece.letterCard, tone.edge));
  }
  if ('bubble' in piece) {
    return (
      <View style={[styles.bubble, {width: size, height: size}]}>
        {renderLetter(piece.bubble, TONES.blue.text)}
      </View>
    );
  }
  if ('textCard' in piece) {
    return renderCard(
      <ThaanaText size={size * 0.6} maxWidth={size * 0.92}>
        {piece.textCard}
      </ThaanaText>,
    );
  }
  if ('icon' in piece) {
    return <Icon name={piece.icon} size={contentSize} color={tone.edge} />;
  }
  if ('iconCard' in piece) {
    return renderCard(
      <Icon name={piece.iconCard} size={size * 0.56} color={COLORS.card} />,
      tone,
    );
  }
  if ('balloon' in piece) {
    return <Balloon color={COLOUR_VALUES[piece.balloon]} height={size * 1.3} />;
  }
  return (
    <ShapeCharacter
      shapeId={piece.shape}
      size={size}
      tone={getToneAt(index)}
      isAwake
    />
  );
}

interface TileArtProps extends Size {
  pieces: readonly TilePiece[];
  tone: Tone;
}

function TileArtView({
  pieces,
  tone,
  width,
  height,
}: TileArtProps): ReactElement {
  // On a tall tile the pieces zigzag and overlap, so that each can be larger.
  const isTall = height > width * 0.72;
  const overlap = isTall ? 0.26 : -0.06;
  const size = Math.min(
    height * 0.7,
    (width * 0.88) / (pieces.length - overlap * (pieces.length - 1)),
  );
  const zigzag = isTall ? Math.min(size * 0.42, (height - size * 1.3) / 2) : 0;

  return (
    <View style={[styles.row, {width, height}]}>
      {pieces.map((piece, index) => {
        const sign = index % 2 === 0 ? 1 : -1;
        return (
          <View
            key={index}
            style={{
              marginHorizontal: (-size * overlap) / 2,
              transform: [
                {translateY: sign * zigzag},
                {rotate: `${sign * 5}deg`},
              ],
            }}>
            <Piece piece={piece} index={index} size={size} tone={tone} />
          </View>
        );
      })}
    </View>
  );
}

/** The illustration on a game's tile. */
export const TileArt = memo(TileArtView);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    justifyContent: 'center',
  },
  bubble: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: 2,
    borderColor: TONES.blue.base,
    backgroundColor: COLORS.card,
  },
});
