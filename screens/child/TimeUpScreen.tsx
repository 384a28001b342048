import {useIsFocused, usePreventRemove} from '@react-navigation/native';
import {noop} from 'es-toolkit/function';
import {useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useScreenMetrics} from '../../components/hooks/useScreenMetrics';
import {Icon} from '../../components/Icon';
import {Bobbing} from '../../components/motion/Bobbing';
import {PhraseLabel} from '../../components/PhraseLabel';
import {Picture} from '../../components/Picture';
import {RoundButton} from '../../components/RoundButton';
import {Scene} from '../../components/scenery/Scene';
import {SPACING, TONES} from '../../config/theme';
import {getPhraseClipId} from '../../content/clips';
import {useSound} from '../../contexts/SoundContext';
import type {ScreenProps} from '../routes';

export function TimeUpScreen({navigation}: ScreenProps<'Home'>): ReactElement {
  const {width, height, insets, isTablet, targetSize, gap} = useScreenMetrics();
  const {speak, stopSpeech} = useSound();
  const isFocused = useIsFocused();
  const dolphinSize = Math.min(width * 0.6, height * 0.42);

  // Android back does nothing here.
  usePreventRemove(isFocused, noop);

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    speak([getPhraseClipId('time-to-rest')]);
    return stopSpeech;
  }, [isFocused, speak, stopSpeech]);

  return (
    <View style={styles.screen}>
      <Scene sceneId="night" groundHeight={height * 0.26} />
      <PhraseLabel
        phraseId="time-to-rest"
        size={isTablet ? 68 : 40}
        maxWidth={width - 4 * gap}
        color={TONES.sand.base}
      />
      <Bobbing amplitude={dolphinSize * 0.02} periodMs={5000}>
        <Picture imageId="art-dolphin-asleep" size={dolphinSize} />
        <View style={styles.sleepIcon}>
          <Icon
            name="sleep"
            size={Math.round(dolphinSize * 0.2)}
            color={TONES.sand.base}
          />
        </View>
      </Bobbing>
      <RoundButton
        label="Grown-ups"
        icon="lock"
        size={targetSize}
        onPress={() => navigation.navigate('Gate', {destination: 'AddTime'})}
        style={[
          styles.gateButton,
          {top: insets.top + gap, right: insets.right + gap},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
  },
  sleepIcon: {position: 'absolute', top: '2%', left: '-8%'},
  gateButton: {position: 'absolute'},
});
