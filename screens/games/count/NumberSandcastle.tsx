import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Picture} from '../../../components/Picture';
import {THAANA_LINE_HEIGHT_EM} from '../../../components/thaanaMetrics';
import {ThaanaText} from '../../../components/ThaanaText';
import {COLORS, getToneAt, TONES} from '../../../config/theme';
import type {Word} from '../../../content/words';
import type {Rect} from '../../../domain/geometry';
import type {ChoiceFaceProps} from '../multipleChoice/ChoiceTarget';
import {DrawnChoice} from '../multipleChoice/DrawnChoice';

const SAND_COLORS = {wall: '#EDBE6B', tower: '#E2A850', base: '#C98D3B'};

const PATHS = {
  flagpoles: 'M21 0h2v22h-2ZM277 0h2v22h-2Z',
  flags: 'M23 0L42 5.5L23 11ZM279 0L298 5.5L279 11Z',
  wall: 'M34 94V21h16v-9h20v9h16v-9h20v9h16v-9h20v9h16v-9h20v9h16v-9h20v9h16v-9h20v9h16V94Z',
  towers:
    'M5 94L10 32L6 27V14h8v6h4v-6h8v6h4v-6h8v13l-4 5L39 94ZM261 94L266 32L262 27V14h8v6h4v-6h8v6h4v-6h8v13l-4 5L295 94Z',
  base: 'M6 91H294a4.5 4.5 0 0 1 0 9H6a4.5 4.5 0 0 1 0 -9ZM17 58V46a5 5 0 0 1 10 0V58ZM273 58V46a5 5 0 0 1 10 0V58Z',
  sign: 'M54 26H246q13 0 13 13V75q0 13 -13 13H54q-13 0 -13 -13V39q0 -13 13 -13Z',
};
const SIGN_BOX = {x: 46, y: 13, width: 208, height: 84};

interface NumberSandcastleProps extends ChoiceFaceProps<Word> {
  /** Shows the number as dots beside its word, for a child who cannot read it yet. */
  hasDots: boolean;
}

export function NumberSandcastle({
  hasDots,
  ...faceProps
}: NumberSandcastleProps): ReactElement {
  const {choice, index, isSelected} = faceProps;

  function renderSign({width, height}: Rect): ReactElement {
    const dotsSize = hasDots ? height * 0.58 : 0;
    return (
      <View style={styles.row}>
        {hasDots && <Picture imageId={choice.contentId} size={dotsSize} />}
        <View style={{width: width - dotsSize}}>
          <ThaanaText
            size={height / THAANA_LINE_HEIGHT_EM}
            maxWidth={width - dotsSize}>
            {choice.thaana}
          </ThaanaText>
        </View>
      </View>
    );
  }

  return (
    <DrawnChoice
      {...faceProps}
      layers={[
        [PATHS.flagpoles, TONES.sand.text],
        [PATHS.flags, getToneAt(index * 2).edge],
        [PATHS.wall, SAND_COLORS.wall],
        [PATHS.towers, SAND_COLORS.tower],
        [PATHS.base, SAND_COLORS.base],
        [PATHS.sign, isSelected ? TONES.green.base : COLORS.card],
      ]}
      contentBox={SIGN_BOX}
      renderContent={renderSign}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row-reverse', alignItems: 'center'},
});
