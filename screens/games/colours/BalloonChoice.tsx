import {random} from 'es-toolkit/math';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Balloon} from '../../../components/Balloon';
import {Bobbing} from '../../../components/motion/Bobbing';
import {PopIn} from '../../../components/motion/PopIn';
import {Sparkles} from '../../../components/motion/Sparkles';
import {Picture} from '../../../components/Picture';
import {PRESSED_SCALE} from '../../../config/theme';
import {COLOUR_VALUES} from '../../../content/colours';
import type {Word} from '../../../content/words';
import type {ChoiceFaceProps} from '../multipleChoice/ChoiceTarget';

/** A floating balloon, which bursts into a splash of its paint. */
export function BalloonChoice({
  choice,
  rect,
  isPressed,
  isSelected,
}: ChoiceFaceProps<Word>): ReactElement {
  const [periodMs] = useState(() => random(2600, 3800));
  const color = COLOUR_VALUES[choice.id];

  if (isSelected) {
    return (
      <PopIn testID="balloon-burst" initialScale={1.35}>
        <Picture imageId={choice.contentId} size={rect.width} />
        <Sparkles size={rect.width * 2.2} colors={[color]} />
      </PopIn>
    );
  }
  return (
    <Bobbing amplitude={rect.height * 0.025} periodMs={periodMs}>
      <View style={isPressed && styles.pressed}>
        <Balloon color={color} height={rect.height} />
      </View>
    </Bobbing>
  );
}

const styles = StyleSheet.create({
  pressed: {transform: [{scale: PRESSED_SCALE}]},
});
