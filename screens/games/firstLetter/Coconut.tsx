import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {LetterGlyph} from '../../../components/LetterGlyph';
import {Picture} from '../../../components/Picture';
import {PRESSED_SCALE, TONES} from '../../../config/theme';
import type {Letter} from '../../../content/letters';
import type {ChoiceFaceProps} from '../multipleChoice/ChoiceTarget';

/** A halved coconut with a letter inside. */
export function Coconut({
  choice,
  rect,
  isPressed,
  isSelected,
}: ChoiceFaceProps<Letter>): ReactElement {
  return (
    <View style={[styles.coconut, isPressed && styles.pressed]}>
      <Picture
        imageId="art-coconut-half"
        size={rect.width}
        style={styles.shell}
      />
      <View>
        <LetterGlyph
          letter={choice}
          size={rect.width * 0.52}
          color={isSelected ? TONES.pink.text : TONES.sand.text}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  coconut: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  pressed: {transform: [{scale: PRESSED_SCALE}]},
  shell: {position: 'absolute'},
});
