import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {TONES} from '../config/theme';
import {PHRASES} from '../content/phrases';
import {AppText} from './AppText';
import {Picture} from './Picture';
import {ThaanaText} from './ThaanaText';

export function Logo({height}: {height: number}): ReactElement {
  const {thaana, english} = PHRASES['app-name'];
  return (
    <View accessible role="heading" aria-label={english} style={styles.row}>
      <Picture imageId="word-dhoni" size={height} />
      <View style={{width: height * 1.75}}>
        <ThaanaText size={height * 0.5} color={TONES.pink.text}>
          {thaana}
        </ThaanaText>
        <AppText
          variant="title"
          size={height * 0.21}
          align="center"
          style={{marginTop: height * -0.12}}>
          {english}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
});
