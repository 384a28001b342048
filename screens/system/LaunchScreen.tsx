import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useScreenMetrics} from '../../components/hooks/useScreenMetrics';
import {PhraseLabel} from '../../components/PhraseLabel';
import {Picture} from '../../components/Picture';
import {Scene} from '../../components/scenery/Scene';
import {SPACING, TONES} from '../../config/theme';
import {PHRASES} from '../../content/phrases';

export function LaunchScreen(): ReactElement {
  const {width, height} = useScreenMetrics();
  const seaHeight = height * 0.38;
  const dhoniSize = Math.min(width * 0.52, height * 0.42);
  return (
    <View style={[styles.screen, {paddingBottom: seaHeight - dhoniSize / 2}]}>
      <Scene sceneId="open-sea" groundHeight={seaHeight} />
      <View
        accessible
        role="heading"
        aria-label={PHRASES['app-name'].english}
        style={styles.title}>
        <PhraseLabel
          phraseId="app-name"
          size={dhoniSize * 0.32}
          maxWidth={width}
          color={TONES.pink.text}
        />
      </View>
      <Picture imageId="art-dhoni-afloat" size={dhoniSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xl,
  },
  title: {alignSelf: 'stretch'},
});
