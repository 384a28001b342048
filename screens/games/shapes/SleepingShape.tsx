import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {Hop} from '../../../components/motion/Hop';
import {ShapeCharacter} from '../../../components/ShapeCharacter';
import {PRESSED_SCALE, TONES, type Tone} from '../../../config/theme';
import type {Word} from '../../../content/words';
import type {ChoiceFaceProps} from '../multipleChoice/ChoiceTarget';

const CLOUD_PATH =
  'M14 86C-3 85 -3 62 12 61C11 47 27 42 34 50C41 39 60 39 66 50C75 42 90 48 88 61C103 63 103 85 86 86C82 96 68 96 63 90C57 98 43 98 37 90C31 96 18 96 14 86Z';

/** A shape asleep on a cloud. The right one wakes up and dances. */
export function SleepingShape({
  choice,
  rect,
  isPressed,
  isSelected,
  tone,
}: ChoiceFaceProps<Word> & {tone: Tone}): ReactElement {
  return (
    <View style={[styles.shape, isPressed && styles.pressed]}>
      <Svg
        width={rect.width}
        height={rect.height}
        viewBox="0 0 100 100"
        style={StyleSheet.absoluteFill}>
        <Path
          d={CLOUD_PATH}
          transform="translate(0 3)"
          fill={TONES.white.edge}
        />
        <Path d={CLOUD_PATH} fill={TONES.white.base} />
      </Svg>
      <Hop isActive={isSelected} height={rect.height * 0.2}>
        <ShapeCharacter
          shapeId={choice.id}
          size={rect.width * 0.84}
          tone={tone}
          isAwake={isSelected}
        />
      </Hop>
    </View>
  );
}

const styles = StyleSheet.create({
  shape: {flex: 1, alignItems: 'center'},
  pressed: {transform: [{scale: PRESSED_SCALE}]},
});
