import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {getAreaBelowHeader} from '../../components/Header';
import {useScreenMetrics} from '../../components/hooks/useScreenMetrics';
import {StarCount} from '../../components/StarCount';
import {COLORS, RADII} from '../../config/theme';
import type {Word} from '../../content/words';
import {useChildren} from '../../contexts/ChildrenContext';
import {useSound} from '../../contexts/SoundContext';
import {
  findNextSticker,
  isUnlocked,
  layoutStickers,
} from '../../domain/stickers';
import type {ScreenProps} from '../routes';
import {ChildHeader} from './ChildHeader';
import {IslandBackdrop} from './stickers/IslandBackdrop';
import {LockedSticker} from './stickers/LockedSticker';
import {UnlockedSticker} from './stickers/UnlockedSticker';

export function StickerAlbumScreen({
  navigation,
}: ScreenProps<'StickerAlbum'>): ReactElement | null {
  const {activeChild} = useChildren();
  const sound = useSound();
  const metrics = useScreenMetrics();
  const [selectedWord, setSelectedWord] = useState<Word | null>(null);

  useEffect(() => {
    sound.speak(['word-island']);
    return sound.stopSpeech;
  }, [sound]);

  function selectWord(word: Word): void {
    setSelectedWord(word);
    sound.speak([word.contentId]);
  }

  if (!activeChild) {
    return null;
  }

  const {width, height, gap, targetSize} = metrics;
  const stickerArea = getAreaBelowHeader(metrics);
  const nextSticker = findNextSticker(activeChild.stars);

  return (
    <View style={styles.screen}>
      <IslandBackdrop
        width={width}
        height={height}
        zonesTop={stickerArea.y}
        zonesHeight={stickerArea.height}
      />
      <ChildHeader child={activeChild} onBack={() => navigation.popTo('Home')}>
        <View
          style={[
            styles.stars,
            {height: targetSize * 0.82, paddingHorizontal: gap},
          ]}>
          <StarCount count={activeChild.stars} size={targetSize * 0.37} />
        </View>
      </ChildHeader>
      {layoutStickers(stickerArea).map(({sticker, rect}) =>
        isUnlocked(sticker, activeChild.stars) ? (
          <UnlockedSticker
            key={sticker.word.id}
            word={sticker.word}
            rect={rect}
            isWordVisible={sticker.word === selectedWord}
            onPress={() => selectWord(sticker.word)}
          />
        ) : (
          <LockedSticker
            key={sticker.word.id}
            sticker={sticker}
            rect={rect}
            isNext={sticker === nextSticker}
          />
        ),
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
