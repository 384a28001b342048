import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useForegroundTimeout} from '../../components/hooks/useForegroundTimeout';
import {useScreenMetrics} from '../../components/hooks/useScreenMetrics';
import {PopIn} from '../../components/motion/PopIn';
import {useMountProgress} from '../../components/motion/useMountProgress';
import {Picture} from '../../components/Picture';
import {COLORS, RADII, SHADOW, TONES} from '../../config/theme';
import {useSound} from '../../contexts/SoundContext';

const VISIBLE_MS = 4000;
const SUNSET_MS = 3000;

/** A chime, and a small sunset beside the sleepy dolphin. It takes no touches. */
export function LastMinuteCue(): ReactElement | null {
  const {insets, isTablet} = useScreenMetrics();
  const {playEffect} = useSound();
  const [isVisible, setIsVisible] = useState(true);
  const height = isTablet ? 100 : 62;
  const progress = useMountProgress(SUNSET_MS);
  const duskStyle = useAnimatedStyle(() => ({opacity: progress.get()}));
  const sunStyle = useAnimatedStyle(() => ({
    transform: [{translateY: (progress.get() * 0.36 - 0.12) * height}],
  }));

  useEffect(() => {
    playEffect('chime');
  }, [playEffect]);
  useForegroundTimeout(() => setIsVisible(false), VISIBLE_MS);

  if (!isVisible) {
    return null;
  }
  return (
    <View style={[styles.container, {top: insets.top + 4}]}>
      <PopIn
        accessible
        role="img"
        aria-label="One minute left"
        initialScale={0.4}
        style={[styles.frame, {height, width: height * 2.5}]}>
        <View style={styles.sky}>
          <Animated.View style={[styles.dusk, duskStyle]} />
          <Animated.View style={sunStyle}>
            <Picture imageId="word-sun" size={height * 0.66} />
          </Animated.View>
          <View style={styles.sea} />
          <Picture imageId="art-dolphin-asleep" size={height * 0.86} />
        </View>
      </PopIn>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  frame: {
    padding: 3,
    borderRadius: RADII.round,
    backgroundColor: COLORS.card,
    boxShadow: SHADOW,
  },
  sky: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    overflow: 'hidden',
    borderRadius: RADII.round,
    backgroundColor: TONES.orange.tint,
  },
  dusk: {position: 'absolute', inset: 0, backgroundColor: TONES.purple.edge},
  sea: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: '26%',
    backgroundColor: TONES.blue.text,
  },
});
