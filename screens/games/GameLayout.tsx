import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {getRectStyle} from '../../components/getRectStyle';
import {Scene, type SceneId} from '../../components/scenery/Scene';
import {GameTopBar, type GameTopBarProps} from './GameTopBar';
import {Mascot} from './Mascot';
import {useGameMetrics} from './useGameMetrics';

interface GameLayoutProps extends GameTopBarProps {
  sceneId: SceneId;
  correctCount: number;
  isLocked: boolean;
  /** True while an overlay covers the game. */
  isCovered: boolean;
  children: ReactNode;
}

export function GameLayout({
  sceneId,
  correctCount,
  isLocked,
  isCovered,
  children,
  ...topBarProps
}: GameLayoutProps): ReactElement {
  const {board, groundHeight} = useGameMetrics();
  return (
    <View aria-hidden={isCovered} style={styles.screen}>
      <Scene sceneId={sceneId} groundHeight={groundHeight} />
      <Mascot jumpCount={correctCount} />
      <View testID="board" aria-busy={isLocked} style={getRectStyle(board)}>
        {children}
      </View>
      <GameTopBar {...topBarProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, overflow: 'hidden'},
});
