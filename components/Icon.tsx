import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import type {ComponentProps, ReactElement} from 'react';
import {COLORS} from '../config/theme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size: number;
  color?: string;
}

export function Icon({
  name,
  size,
  color = COLORS.text,
}: IconProps): ReactElement {
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />
  );
}
