import type {ReactElement} from 'react';
import {CardButton} from '../../../components/CardButton';
import {getRectStyle} from '../../../components/getRectStyle';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';
import {Icon, type IconName} from '../../../components/Icon';
import {ThaanaText} from '../../../components/ThaanaText';
import {COLORS, type Tone} from '../../../config/theme';
import type {Rect} from '../../../domain/geometry';
import {layoutGrid} from '../../../domain/gridLayout';
import {getTapPath, HintHand} from '../HintHand';

interface Control {
  label: string;
  face: {icon: IconName} | {thaana: string};
  tone: Tone;
  isDisabled?: boolean;
  isHinted?: boolean;
  onPress: () => void;
}

interface ControlRowProps {
  bounds: Rect;
  /** From right to left. */
  controls: Control[];
}

export function ControlRow({bounds, controls}: ControlRowProps): ReactElement {
  const {gap} = useScreenMetrics();
  const rects = layoutGrid(controls.length, bounds, {
    gap,
    columnCounts: [controls.length],
    maxAspectRatio: 2,
  });
  const hintedRect = rects.find((_rect, index) => controls[index].isHinted);

  return (
    <>
      {controls.map(({label, face, tone, isDisabled, onPress}, index) => {
        const rect = rects[index];
        return (
          <CardButton
            key={label}
            label={label}
            tone={tone}
            radius={rect.height * 0.36}
            isDisabled={isDisabled}
            style={getRectStyle(rect)}
            onPress={onPress}>
            {'icon' in face ? (
              <Icon
                name={face.icon}
                size={Math.round(rect.height * 0.52)}
                color={COLORS.textOnTone}
              />
            ) : (
              <ThaanaText size={rect.height * 0.54} maxWidth={rect.width}>
                {face.thaana}
              </ThaanaText>
            )}
          </CardButton>
        );
      })}
      {hintedRect && <HintHand path={getTapPath(hintedRect)} />}
    </>
  );
}
