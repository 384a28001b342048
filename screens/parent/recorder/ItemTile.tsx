import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {CardButton} from '../../../components/CardButton';
import {ThaanaText} from '../../../components/ThaanaText';
import {COLORS, SMALL_EDGE_HEIGHT, TONES} from '../../../config/theme';
import {ItemArtwork} from './ItemArtwork';
import type {RecordableItem} from './recordableItems';
import {VoiceTag} from './VoiceTag';

const BORDER_WIDTH = 2;

interface ItemTileProps {
  item: RecordableItem;
  /** The tile's minimum width at a font scale of 1. */
  minWidth: number;
  isCustom: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function ItemTile({
  item,
  minWidth,
  isCustom,
  isSelected,
  onPress,
}: ItemTileProps): ReactElement {
  const selectedTone = {...item.tone, base: item.tone.tint};
  return (
    <CardButton
      label={`${item.title}, ${isCustom ? 'custom' : 'default'}`}
      isSelected={isSelected}
      onPress={onPress}
      tone={isSelected ? selectedTone : TONES.white}
      edgeHeight={SMALL_EDGE_HEIGHT}
      style={styles.tile}
      faceStyle={[styles.face, isSelected && {borderColor: item.tone.edge}]}>
      <ItemArtwork item={item} size={50} />
      {!item.letter && (
        <ThaanaText size={22} maxWidth={minWidth - 2 * BORDER_WIDTH}>
          {item.thaana}
        </ThaanaText>
      )}
      <AppText variant="label" size={14} align="center" style={styles.title}>
        {item.title}
      </AppText>
      <VoiceTag isCustom={isCustom} />
    </CardButton>
  );
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1},
  face: {
    gap: 2,
    paddingVertical: 6,
    borderWidth: BORDER_WIDTH,
    borderColor: COLORS.border,
  },
  title: {flexGrow: 1, marginBottom: 2, paddingHorizontal: 2},
});
