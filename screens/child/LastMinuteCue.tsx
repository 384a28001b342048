import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {getHeaderHeight} from '../../components/Header';
import {useForegroundTimeout} from '../../components/hooks/useForegroundTimeout';
import {useScreenMetrics} from '../../components/hooks/useScreenMetrics';
import {useMountProgress} from '../../components/motion/useMountProgress';
import {Picture} from '../../components/Picture';
import {RADII, TONES} from '../../config/theme';
import {useSound} from '../../contexts/SoundContext';

const VISIBLE_MS = 4000;
const SLIDE_MS = 350;
const SUNSET_MS = 3000;
const SEA_PATH =
  'M0 3Q6 0 12.5 3T25 3T37.5 3T50 3T62.5 3T75 3T87.5 3T100 3V12H0Z';

/** A chime, and a sunset that slides over the top bar. It takes no touches. */
export function LastMinuteCue(): ReactElement | null {
  const metrics = useScreenMetrics();
  const {playEffect} = useSound();
  const [isVisible, setIsVisible] = useState(true);
  const height = getHeaderHeight(metrics);
  const pictureSize = (height - metrics.insets.top) * 0.9;

  const slideProgress = useMountProgress(SLIDE_MS);
  const sunsetProgress = useMountProgress(SUNSET_MS);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateY: (slideProgress.get() - 1) * height}],
  }));
  const nightStyle = useAnimatedStyle(() => ({opacity: sunsetProgress.get()}));
  const sunStyle = useAnimatedStyle(() => ({
    transform: [{translateY: (sunsetProgress.get() * 0.6 - 0.2) * pictureSize}],
  }));

  useEffect(() => {
    playEffect('chime');
  }, [playEffect]);
  useForegroundTimeout(() => setIsVisible(false), VISIBLE_MS);

  if (!isVisible) {
    return null;
  }
  return (
    <Animated.View
      accessible
      role="img"
      aria-label="One minute left"
      style={[styles.sky, {height, gap: pictureSize * 0.6}, slideStyle]}>
      <Animated.View style={[styles.night, nightStyle]} />
      <Animated.View style={sunStyle}>
        <Picture imageId="word-sun" size={pictureSize} />
      </Animated.View>
      <View style={styles.sea}>
        <Svg
          width={metrics.width}
          height={pictureSize * 0.36}
          viewBox="0 0 100 12"
          preserveAspectRatio="none">
          <Path d={SEA_PATH} fill={TONES.blue.text} />
        </Svg>
      </View>
      <Picture imageId="art-dolphin-asleep" size={pictureSize} />
      <Animated.View style={[{marginBottom: pictureSize * 0.2}, nightStyle]}>
        <Picture imageId="art-moon-and-stars" size={pictureSize} />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sky: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    overflow: 'hidden',
    borderBottomLeftRadius: RADII.xl,
    borderBottomRightRadius: RADII.xl,
    backgroundColor: TONES.orange.tint,
    pointerEvents: 'none',
  },
  night: {position: 'absolute', inset: 0, backgroundColor: TONES.purple.edge},
  sea: {position: 'absolute', left: 0, bottom: 0},
});
