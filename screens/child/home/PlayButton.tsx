import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {CardButton} from '../../../components/CardButton';
import {Icon} from '../../../components/Icon';
import {PhraseLabel} from '../../../components/PhraseLabel';
import {COLORS, TONES} from '../../../config/theme';

interface PlayButtonProps {
  height: number;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function PlayButton({
  height,
  style,
  onPress,
}: PlayButtonProps): ReactElement {
  return (
    <CardButton
      label="Play"
      tone={TONES.yellow}
      radius={height / 2}
      edgeHeight={height * 0.08}
      style={[{height, width: height * 2.6}, style]}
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
  );
}

const styles = StyleSheet.create({
  face: {flexDirection: 'row'},
});
