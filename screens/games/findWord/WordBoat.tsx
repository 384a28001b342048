import type {ReactElement} from 'react';
import {THAANA_LINE_HEIGHT_EM} from '../../../components/thaanaMetrics';
import {ThaanaText} from '../../../components/ThaanaText';
import {COLORS, TONES} from '../../../config/theme';
import type {Word} from '../../../content/words';
import type {ChoiceFaceProps} from '../multipleChoice/ChoiceTarget';
import {DrawnChoice} from '../multipleChoice/DrawnChoice';

/** None is green, which marks the right answer. */
const BOAT_TONES = [TONES.pink, TONES.orange, TONES.purple];

const PATHS = {
  flagpole: 'M273 1h2.5v26h-2.5Z',
  flag: 'M275.5 1L298 8L275.5 15Z',
  hull: 'M4 9C3 0 19 -1 19 8C19 15 26 18 40 18H286Q295 18 293 27C289 56 280 78 262 93H62C26 88 6 56 4 9Z',
  keel: 'M34 81H274Q269 88 262 93H62Q45 90 34 81Z',
  side: 'M29 25H279Q284 25 283 31C280 50 275 65 267 76Q264 80 258 80H58C40 74 28 56 23 32Q22 25 29 25Z',
  foam: 'M26 92Q37 83 50 89T76 89T102 89T128 89T154 89T180 89T206 89T232 89T258 89Q276 82 292 92C270 102 48 102 26 92Z',
};
const WORD_BOX = {x: 40, y: 10, width: 230, height: 79};

export function WordBoat(props: ChoiceFaceProps<Word>): ReactElement {
  const {choice, index, isSelected} = props;
  const tone = isSelected ? TONES.green : BOAT_TONES[index];
  return (
    <DrawnChoice
      {...props}
      layers={[
        [PATHS.flagpole, TONES.sand.text],
        [PATHS.flag, TONES.yellow.base],
        [PATHS.hull, tone.base],
        [PATHS.keel, tone.edge],
        [PATHS.side, isSelected ? tone.tint : COLORS.card],
        [PATHS.foam, TONES.blue.tint],
      ]}
      contentBox={WORD_BOX}
      renderContent={({width, height}) => (
        <ThaanaText size={height / THAANA_LINE_HEIGHT_EM} maxWidth={width}>
          {choice.thaana}
        </ThaanaText>
      )}
    />
  );
}
