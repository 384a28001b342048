import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatCount} from '../../../components/formatCount';
import {getRectStyle} from '../../../components/getRectStyle';
import {Picture} from '../../../components/Picture';
import {StarCount} from '../../../components/StarCount';
import {COLORS, RADII, SHADOW, SPACING} from '../../../config/theme';
import type {Sticker} from '../../../content/stickers';
import type {Rect} from '../../../domain/geometry';

interface LockedStickerProps {
  sticker: Sticker;
  rect: Rect;
  isNext: boolean;
}

/** A faint silhouette. The next sticker also shows the stars that unlock it. */
export function LockedSticker({
  sticker,
  rect,
  isNext,
}: LockedStickerProps): ReactElement {
  return (
    <View style={[styles.socket, getRectStyle(rect)]}>
      <Picture
        imageId={sticker.word.contentId}
        size={rect.width * 0.7}
        tintColor={COLORS.text}
        style={isNext ? styles.next : styles.later}
      />
      {isNext && (
        <View
          accessible
          aria-label={`Next sticker at ${formatCount(sticker.requiredStars, 'star')}`}
          style={styles.requiredStars}>
          <StarCount
            count={sticker.requiredStars}
            size={9 + rect.width * 0.08}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  socket: {alignItems: 'center', justifyContent: 'center'},
  next: {opacity: 0.34},
  later: {opacity: 0.11},
  requiredStars: {
    position: 'absolute',
    bottom: 0,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.round,
    backgroundColor: COLORS.card,
    boxShadow: SHADOW,
  },
});
