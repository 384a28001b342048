import {clamp} from 'es-toolkit/math';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {getRectStyle} from '../../../components/getRectStyle';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';
import {ThaanaText} from '../../../components/ThaanaText';
import {COLORS, RADII, SHADOW} from '../../../config/theme';
import {splitGraphemes} from '../../../content/orthography';
import {getCenter, type Rect} from '../../../domain/geometry';
import type {StickerSlot} from './getIslandLayout';

const POINTER_SIZE = 14;

interface StickerWordProps {
  slot: StickerSlot;
  bounds: Rect;
}

/** A speech bubble above the sticker, or below it at the top of bounds. */
export function StickerWord({slot, bounds}: StickerWordProps): ReactElement {
  const {isTablet} = useScreenMetrics();
  const {thaana} = slot.sticker.word;
  const fontSize = isTablet ? 40 : 26;
  const width = fontSize * (1.4 + 0.55 * splitGraphemes(thaana).length);
  const height = fontSize * 1.8;
  const center = getCenter(slot.target);
  const distance = (slot.pictureSize + POINTER_SIZE) / 2;
  const isAbove = center.y - distance - height >= bounds.y;
  const x = clamp(
    center.x - width / 2,
    bounds.x,
    bounds.x + bounds.width - width,
  );
  const y = isAbove ? center.y - distance - height : center.y + distance;
  const pointerPosition = {
    left: center.x - x - POINTER_SIZE / 2,
    top: (isAbove ? height : 0) - POINTER_SIZE / 2,
  };

  return (
    <View style={[styles.bubble, getRectStyle({x, y, width, height})]}>
      <View style={[styles.pointer, pointerPosition]} />
      <ThaanaText size={fontSize} maxWidth={width}>
        {thaana}
      </ThaanaText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    justifyContent: 'center',
    borderRadius: RADII.md,
    backgroundColor: COLORS.card,
    boxShadow: SHADOW,
    pointerEvents: 'none',
  },
  pointer: {
    position: 'absolute',
    width: POINTER_SIZE,
    height: POINTER_SIZE,
    borderRadius: 3,
    backgroundColor: COLORS.card,
    transform: [{rotate: '45deg'}],
  },
});
