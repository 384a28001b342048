import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {CardButton} from '../../../components/CardButton';
import {Icon} from '../../../components/Icon';
import {PhraseLabel} from '../../../components/PhraseLabel';
import {COLORS, TONES} from '../../../config/theme';
import type {Size} from '../../../domain/geometry';
import {FirstPlayHint} from './FirstPlayHint';

interface PlayButtonProps extends Size {
  onPress: () => void;
}

export function PlayButton({
  width,
  height,
  onPress,
}: PlayButtonProps): ReactElement {
  return (
    <View>
      <CardButton
        label="Play"
        tone={TONES.yellow}
        radius={height / 2}
        edgeHeight={height * 0.08}
        style={{width, height}}
        faceStyle={styles.face}
        onPress={onPress}>
        <Icon
          name="play"
          size={Math.round(height * 0.7)}
          color={COLORS.textOnTone}
        />
        <View style={{width: height}}>
          <PhraseLabel
            phraseId="play"
            size={height * 0.41}
            color={COLORS.textOnTone}
          />
        </View>
      </CardButton>
      <FirstPlayHint target={{x: width * 0.8, y: height * 0.35}} />
    </View>
  );
}

const styles = StyleSheet.create({
  face: {flexDirection: 'row'},
});
