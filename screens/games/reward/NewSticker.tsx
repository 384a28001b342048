import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {PopIn} from '../../../components/motion/PopIn';
import {Picture} from '../../../components/Picture';
import {RADII, TONES} from '../../../config/theme';
import type {Sticker} from '../../../content/stickers';

interface NewStickerProps {
  sticker: Sticker;
  size: number;
}

/** A medal with the sticker and, as a badge, the island that it goes to. */
export function NewSticker({sticker, size}: NewStickerProps): ReactElement {
  return (
    <PopIn
      accessible
      role="img"
      aria-label={`New sticker: ${sticker.word.english}`}
      initialScale={0.2}
      style={[styles.medal, {width: size, height: size}]}>
      <Picture imageId={sticker.word.contentId} size={size * 0.66} />
      <View style={[styles.badge, {right: size * -0.14, bottom: size * -0.06}]}>
        <Picture imageId="word-island" size={size * 0.38} />
      </View>
    </PopIn>
  );
}

const styles = StyleSheet.create({
  medal: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: 4,
    borderColor: TONES.yellow.base,
    backgroundColor: TONES.yellow.tint,
  },
  badge: {position: 'absolute'},
});
