import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {CardButton} from '../../components/CardButton';
import {formatCount} from '../../components/formatCount';
import {getRectStyle} from '../../components/getRectStyle';
import {getAreaBelowHeader} from '../../components/Header';
import {useScreenMetrics} from '../../components/hooks/useScreenMetrics';
import {useStableCallback} from '../../components/hooks/useStableCallback';
import {Picture} from '../../components/Picture';
import {Scene} from '../../components/scenery/Scene';
import {StarCount} from '../../components/StarCount';
import {SMALL_EDGE_HEIGHT} from '../../config/theme';
import {useChildren} from '../../contexts/ChildrenContext';
import {useProgress} from '../../contexts/ProgressContext';
import {useMusic} from '../../contexts/SoundContext';
import {splitRows} from '../../domain/boardLayout';
import {createPlaylist} from '../../domain/playlist';
import type {GameId} from '../../domain/types';
import type {ScreenProps} from '../routes';
import {ChildHeader} from './ChildHeader';
import {GameGrid} from './home/GameGrid';
import {MinutesLeft} from './home/MinutesLeft';
import {PlayButton} from './home/PlayButton';

/** A component of its own, so that a change of focus does not render Home. */
function HomeMusic(): null {
  useMusic(useIsFocused());
  return null;
}

export function HomeScreen({
  navigation,
}: ScreenProps<'Home'>): ReactElement | null {
  const {activeChild} = useChildren();
  const {getProgress} = useProgress();
  const metrics = useScreenMetrics();

  const openGames = useStableCallback(
    (gameId: GameId, nextGameIds?: GameId[]) => {
      navigation.navigate('Game', {gameId, nextGameIds});
    },
  );

  function startPlaylist(): void {
    const [gameId, ...nextGameIds] = createPlaylist(getProgress());
    openGames(gameId, nextGameIds);
  }

  if (!activeChild) {
    return null;
  }

  const {gap, targetSize, isLandscape, isTablet} = metrics;
  const isNarrow = !isLandscape && !isTablet;
  const contentArea = getAreaBelowHeader(metrics);
  const [portraitGridArea, playArea] = splitRows(contentArea, 0.885, gap);

  return (
    <View style={styles.screen}>
      <HomeMusic />
      <Scene sceneId="lagoon" groundHeight={0} />
      <ChildHeader
        child={activeChild}
        isNameVisible={!isNarrow || activeChild.dailyLimitMin === null}
        onBack={() => navigation.popTo('ChildPicker')}>
        <CardButton
          label={`Stickers, ${formatCount(activeChild.stars, 'star')}`}
          radius={targetSize / 2}
          edgeHeight={SMALL_EDGE_HEIGHT}
          style={{height: targetSize}}
          faceStyle={[
            styles.stickerButton,
            {gap: gap / 2, paddingHorizontal: gap},
          ]}
          onPress={() => navigation.navigate('StickerAlbum')}>
          <StarCount count={activeChild.stars} size={targetSize * 0.37} />
          {!isNarrow && (
            <Picture imageId="word-island" size={targetSize * 0.6} />
          )}
        </CardButton>
        <MinutesLeft height={targetSize * 0.82} />
        {isLandscape && (
          <PlayButton
            width={targetSize * (isTablet ? 3.4 : 2.6)}
            height={targetSize}
            onPress={startPlaylist}
          />
        )}
      </ChildHeader>
      <GameGrid
        {...(isLandscape ? contentArea : portraitGridArea)}
        gap={gap * 0.85}
        onOpenGame={openGames}
      />
      {!isLandscape && (
        <View style={getRectStyle(playArea)}>
          <PlayButton {...playArea} onPress={startPlaylist} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, overflow: 'hidden'},
  stickerButton: {flexDirection: 'row'},
});
