import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {getRectStyle} from '../../components/getRectStyle';
import {RoundButton} from '../../components/RoundButton';
import {TONES} from '../../config/theme';
import type {RoundProgress} from '../../domain/roundReducer';
import {ProgressDots} from './ProgressDots';
import {useGameMetrics} from './useGameMetrics';

const MIN_DOT_SIZE = 14;

// An answer changes only the dots.
const MemoizedRoundButton = memo(RoundButton);

export interface GameTopBarProps extends RoundProgress {
  onHome: () => void;
  onReplay: () => void;
}

function GameTopBarView({
  onHome,
  onReplay,
  ...progress
}: GameTopBarProps): ReactElement {
  const {topBar, progressHeight} = useGameMetrics();
  return (
    <View style={[styles.bar, getRectStyle(topBar)]}>
      <MemoizedRoundButton
        label="Home"
        icon="home"
        size={topBar.height}
        onPress={onHome}
      />
      <View style={[styles.progress, {height: progressHeight}]}>
        <ProgressDots
          {...progress}
          dotSize={Math.max(MIN_DOT_SIZE, Math.round(progressHeight * 0.355))}
        />
      </View>
      <MemoizedRoundButton
        label="Hear again"
        icon="volume-high"
        tone={TONES.pink}
        size={topBar.height}
        onPress={onReplay}
      />
    </View>
  );
}

export const GameTopBar = memo(GameTopBarView);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  progress: {justifyContent: 'center'},
});
