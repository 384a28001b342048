import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';
import {Picture} from '../../../components/Picture';
import {RADII, TONES} from '../../../config/theme';

export function VoiceTip(): ReactElement {
  const {isTablet, gap} = useScreenMetrics();
  return (
    <View style={[styles.tip, {gap, padding: gap}]}>
      <Picture imageId="word-dolphin" size={isTablet ? 84 : 52} />
      <View style={styles.text}>
        <AppText variant="heading" size={isTablet ? 24 : 18}>
          Be the voice of the games
        </AppText>
        <AppText variant={isTablet ? 'body' : 'caption'}>
          The built-in voice is computer-made. Recording the 24 letters takes
          about three minutes.
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.md,
    backgroundColor: TONES.orange.tint,
  },
  text: {flex: 1},
});
