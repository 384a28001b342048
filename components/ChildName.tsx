import type {ReactElement} from 'react';
import {containsThaana} from '../content/orthography';
import {AppText, type AppTextProps} from './AppText';
import {ThaanaText} from './ThaanaText';

const THAANA_SCALE = 1.15;

interface ChildNameProps extends Omit<AppTextProps, 'children' | 'variant'> {
  name: string;
  size: number;
}

/** Shows a name in the font of its script, at the same height in both. */
export function ChildName({
  name,
  size,
  style,
  align = 'left',
  ...textProps
}: ChildNameProps): ReactElement {
  return containsThaana(name) ? (
    <ThaanaText
      size={size * THAANA_SCALE}
      align={align}
      style={[{marginVertical: size * -0.27}, style]}
      {...textProps}>
      {name}
    </ThaanaText>
  ) : (
    <AppText
      variant="heading"
      size={size}
      align={align}
      style={style}
      {...textProps}>
      {name}
    </AppText>
  );
}
