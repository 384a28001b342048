import {useIsFocused, usePreventRemove} from '@react-navigation/native';
import {noop} from 'es-toolkit/function';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useScreenMetrics} from '../../components/hooks/useScreenMetrics';
import {Icon} from '../../components/Icon';
import {Bobbing} from '../../components/motion/Bobbing';
import {PhraseLabel} from '../../components/PhraseLabel';
import {Picture} from '../../components/Picture';
import {Scene} from '../../components/scenery/Scene';
import {TONES} from '../../config/theme';
import {getPhraseClipId} from '../../content/clips';
import {useSpeech} from '../../contexts/SoundContext';
import type {ScreenProps} from '../routes';
import {GateButton} from './GateButton';

/** Distance of the waterline below the center of the picture, as a fraction of its size. */
const DOLPHIN_WATERLINE_OFFSET = 0.22;

export function TimeUpScreen({navigation}: ScreenProps<'Home'>): ReactElement {
  const {width, height, insets, isTablet, targetSize, gap} = useScreenMetrics();
  const isFocused = useIsFocused();
  const seaHeight = height * 0.44;
  const dolphinSize = Math.min(width * 0.72, height * 0.56);

  // Android back does nothing here.
  usePreventRemove(isFocused, noop);

  useSpeech(isFocused ? getPhraseClipId('time-to-rest') : null);

  return (
    <View style={styles.screen}>
      <Scene sceneId="night" groundHeight={seaHeight} />
      <View style={[styles.sky, {paddingTop: insets.top + targetSize}]}>
        <PhraseLabel
          phraseId="time-to-rest"
          size={isTablet ? 68 : 40}
          maxWidth={width - 4 * gap}
          color={TONES.sand.base}
        />
      </View>
      <View style={[styles.sea, {height: seaHeight}]}>
        <Picture
          imageId="art-moonlight"
          size={dolphinSize * 1.9}
          style={[styles.moonlight, {height: seaHeight}]}
        />
        <Bobbing
          amplitude={dolphinSize * 0.01}
          periodMs={5000}
          style={{top: -dolphinSize * DOLPHIN_WATERLINE_OFFSET}}>
          <Picture imageId="art-dolphin-asleep" size={dolphinSize} />
          <View style={styles.sleepIcon}>
            <Icon
              name="sleep"
              size={Math.round(dolphinSize * 0.2)}
              color={TONES.sand.base}
            />
          </View>
        </Bobbing>
      </View>
      <GateButton
        onPress={() => navigation.navigate('Gate', {destination: 'AddTime'})}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, overflow: 'hidden'},
  sky: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  sea: {alignItems: 'center', justifyContent: 'center'},
  moonlight: {position: 'absolute'},
  sleepIcon: {position: 'absolute', top: '22%', left: '2%'},
});
