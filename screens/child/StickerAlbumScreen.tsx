import {useMemo, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useScreenMetrics} from '../../components/hooks/useScreenMetrics';
import {StarCount} from '../../components/StarCount';
import {COLORS, RADII} from '../../config/theme';
import type {Sticker} from '../../content/stickers';
import {useChildren} from '../../contexts/ChildrenContext';
import {useSound, useSpeech} from '../../contexts/SoundContext';
import {findNextSticker, isUnlocked} from '../../domain/stickers';
import type {ScreenProps} from '../routes';
import {ChildHeader} from './ChildHeader';
import {getIslandLayout} from './stickers/getIslandLayout';
import {IslandBackdrop} from './stickers/IslandBackdrop';
import {StickerGift} from './stickers/StickerGift';
import {StickerWord} from './stickers/StickerWord';
import {UnlockedSticker} from './stickers/UnlockedSticker';

export function StickerAlbumScreen({
  navigation,
}: ScreenProps<'StickerAlbum'>): ReactElement | null {
  const {activeChild} = useChildren();
  const sound = useSound();
  const metrics = useScreenMetrics();
  const layout = useMemo(() => getIslandLayout(metrics), [metrics]);
  const [selectedSticker, setSelectedSticker] = useState<Sticker | null>(null);

  useSpeech('word-island');

  function selectSticker(sticker: Sticker, clipId: string): void {
    setSelectedSticker(sticker);
    sound.speak([clipId]);
  }

  if (!activeChild) {
    return null;
  }

  const {gap, targetSize} = metrics;
  const unlockedSlots = layout.slots.filter(slot =>
    isUnlocked(slot.sticker, activeChild.stars),
  );
  const selectedSlot = unlockedSlots.find(
    slot => slot.sticker === selectedSticker,
  );
  const nextSticker = findNextSticker(activeChild.stars);
  const giftSlot = layout.slots.find(slot => slot.sticker === nextSticker);

  return (
    <View style={styles.screen}>
      <IslandBackdrop layout={layout} />
      <ChildHeader child={activeChild} onBack={() => navigation.popTo('Home')}>
        <View
          style={[
            styles.stars,
            {height: targetSize * 0.82, paddingHorizontal: gap},
          ]}>
          <StarCount count={activeChild.stars} size={targetSize * 0.37} />
        </View>
      </ChildHeader>
      {unlockedSlots.map(slot => (
        <UnlockedSticker
          key={slot.sticker.id}
          slot={slot}
          onPress={() =>
            selectSticker(slot.sticker, slot.sticker.word.contentId)
          }
        />
      ))}
      {giftSlot && (
        <StickerGift
          slot={giftSlot}
          starCount={activeChild.stars}
          isSelected={giftSlot.sticker === selectedSticker}
          onPress={() => selectSticker(giftSlot.sticker, 'word-gift')}
        />
      )}
      {selectedSlot && (
        <StickerWord slot={selectedSlot} bounds={layout.bounds} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  stars: {
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: COLORS.card,
  },
});
