import type {ReactElement} from 'react';
import {COLORS, SMALL_EDGE_HEIGHT, TONES, type Tone} from '../config/theme';
import {CardButton} from './CardButton';
import {Icon, type IconName} from './Icon';
import type {ControlProps} from './TapTarget';

interface RoundButtonProps extends ControlProps {
  icon: IconName;
  size: number;
  tone?: Tone;
}

export function RoundButton({
  icon,
  size,
  tone = TONES.white,
  style,
  ...controlProps
}: RoundButtonProps): ReactElement {
  const iconColor = tone === TONES.white ? TONES.pink.text : COLORS.textOnTone;

  return (
    <CardButton
      {...controlProps}
      tone={tone}
      radius={size / 2}
      edgeHeight={SMALL_EDGE_HEIGHT}
      style={[{width: size, height: size}, style]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={iconColor} />
    </CardButton>
  );
}
