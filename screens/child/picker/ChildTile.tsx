import {clamp} from 'es-toolkit/math';
import type {ReactElement} from 'react';
import {Avatar} from '../../../components/Avatar';
import {CardButton} from '../../../components/CardButton';
import {ChildName} from '../../../components/ChildName';
import {StarCount} from '../../../components/StarCount';
import {RADII} from '../../../config/theme';
import type {Child} from '../../../domain/types';

const MIN_FONT_SIZE = 14;
const AVERAGE_CHARACTER_WIDTH_EM = 0.6;

interface ChildTileProps {
  child: Child;
  width: number;
  onPress: () => void;
}

export function ChildTile({
  child,
  width,
  onPress,
}: ChildTileProps): ReactElement {
  const nameSize = clamp(
    width / (child.name.length * AVERAGE_CHARACTER_WIDTH_EM),
    MIN_FONT_SIZE,
    8 + width * 0.1,
  );
  return (
    <CardButton
      label={child.name}
      radius={RADII.lg}
      style={{width}}
      faceStyle={{
        gap: width * 0.025,
        paddingVertical: width * 0.07,
        paddingHorizontal: width * 0.04,
      }}
      onPress={onPress}>
      <Avatar avatarId={child.avatarId} size={width * 0.72} hasRing />
      <ChildName
        name={child.name}
        size={nameSize}
        align="center"
        numberOfLines={2}
        style={{width: width * 0.92}}
      />
      <StarCount count={child.stars} size={8 + width * 0.07} />
    </CardButton>
  );
}
