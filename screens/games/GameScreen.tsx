import {useState, type ReactElement} from 'react';
import {useStableCallback} from '../../components/hooks/useStableCallback';
import type {ScreenProps} from '../routes';
import {GameRound} from './GameRound';

export function GameScreen({
  navigation,
  route,
}: ScreenProps<'Game'>): ReactElement {
  const {gameId, nextGameIds = []} = route.params;
  const playlist = [gameId, ...nextGameIds];
  const [playlistIndex, setPlaylistIndex] = useState(0);
  const [roundIndex, setRoundIndex] = useState(0);
  const openHome = useStableCallback(() => navigation.popTo('Home'));

  function startNextRound(): void {
    setRoundIndex(roundIndex + 1);
  }

  function startNextGame(): void {
    setPlaylistIndex(playlistIndex + 1);
    startNextRound();
  }

  return (
    <GameRound
      key={roundIndex}
      gameId={playlist[playlistIndex]}
      onHome={openHome}
      onPlayAgain={startNextRound}
      onNext={playlistIndex < playlist.length - 1 ? startNextGame : undefined}
    />
  );
}
