import {clamp} from 'es-toolkit/math';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {CardButton} from '../../../components/CardButton';
import {getRectStyle} from '../../../components/getRectStyle';
import {Icon} from '../../../components/Icon';
import {PhraseLabel} from '../../../components/PhraseLabel';
import {TileArt} from '../../../components/TileArt';
import {COLORS, EDGE_HEIGHT, RADII, SPACING} from '../../../config/theme';
import {PHRASES} from '../../../content/phrases';
import type {Rect} from '../../../domain/geometry';
import type {GameId} from '../../../domain/types';
import {GAME_CATALOG} from '../../games/gameCatalog';

const MIN_WIDTH_WITH_ICON = 170;
const MIN_HEIGHT_WITH_CAPTION = 110;

interface GameTileProps {
  gameId: GameId;
  rect: Rect;
  onPress: () => void;
}

export function GameTile({gameId, rect, onPress}: GameTileProps): ReactElement {
  const {tone, icon, tileArt} = GAME_CATALOG[gameId];
  const isWide = rect.width >= MIN_WIDTH_WITH_ICON;
  const frameWidth = isWide ? 7 : 4;
  const radius = isWide ? RADII.lg : RADII.md;
  const labelSize = clamp(
    Math.min(rect.width * 0.2, rect.height * 0.16),
    19,
    30,
  );
  const hasCaption = rect.height >= MIN_HEIGHT_WITH_CAPTION;
  const artHeight =
    rect.height -
    EDGE_HEIGHT -
    frameWidth -
    labelSize * (hasCaption ? 2.25 : 1.6);

  return (
    <CardButton
      label={PHRASES[gameId].english}
      tone={tone}
      radius={radius}
      style={getRectStyle(rect)}
      onPress={onPress}>
      <View
        style={{
          marginTop: frameWidth,
          borderRadius: radius - frameWidth,
          backgroundColor: tone.tint,
        }}>
        <TileArt
          pieces={tileArt}
          tone={tone}
          width={rect.width - 2 * frameWidth}
          height={artHeight}
        />
      </View>
      <View style={[styles.footer, isWide && styles.wideFooter]}>
        {isWide && <Icon name={icon} size={30} color={COLORS.textOnTone} />}
        <View style={styles.label}>
          <PhraseLabel
            phraseId={gameId}
            caption={hasCaption ? undefined : null}
            size={labelSize}
            maxWidth={rect.width}
            color={COLORS.textOnTone}
            align={isWide ? 'right' : 'center'}
          />
        </View>
      </View>
    </CardButton>
  );
}

const styles = StyleSheet.create({
  footer: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row-reverse',
    alignItems: 'center',
  },
  wideFooter: {gap: SPACING.sm, paddingHorizontal: SPACING.md},
  label: {flex: 1},
});
