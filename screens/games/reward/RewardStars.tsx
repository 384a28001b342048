import {range} from 'es-toolkit/math';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatCount} from '../../../components/formatCount';
import {useForegroundTimeout} from '../../../components/hooks/useForegroundTimeout';
import {PopIn} from '../../../components/motion/PopIn';
import {Sparkles} from '../../../components/motion/Sparkles';
import {Picture} from '../../../components/Picture';
import {COLORS} from '../../../config/theme';
import {useSound} from '../../../contexts/SoundContext';
import {MAX_STARS_PER_ROUND} from '../../../domain/roundReducer';

const STAR_INTERVAL_MS = 350;
const SIDE_STAR_SCALE = 0.76;

interface RewardStarsProps {
  starsEarned: number;
  /** Size of the middle star. */
  size: number;
}

/** Three grey stars, which the earned stars cover one by one from the right. */
export function RewardStars({
  starsEarned,
  size,
}: RewardStarsProps): ReactElement {
  const sound = useSound();
  const [visibleCount, setVisibleCount] = useState(0);

  useForegroundTimeout(
    () => {
      sound.playEffect('star');
      setVisibleCount(visibleCount + 1);
    },
    visibleCount < starsEarned ? STAR_INTERVAL_MS : null,
    visibleCount,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`${formatCount(starsEarned, 'star')} earned`}
      style={styles.row}>
      {range(MAX_STARS_PER_ROUND).map(index => {
        const starSize = index === 1 ? size : size * SIDE_STAR_SCALE;
        return (
          <View
            key={index}
            style={{
              marginTop: (size - starSize) * 1.5,
              transform: [{rotate: `${(1 - index) * 14}deg`}],
            }}>
            <Picture
              imageId="word-star"
              size={starSize}
              tintColor={COLORS.border}
            />
            {index < visibleCount && (
              <PopIn initialScale={2.2} style={StyleSheet.absoluteFill}>
                <Picture imageId="word-star" size={starSize} />
                <Sparkles size={starSize * 1.7} />
              </PopIn>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row-reverse', alignItems: 'flex-start'},
});
