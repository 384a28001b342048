import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {getToneAt, RADII, type Tone} from '../config/theme';
import {getAvatarWord} from '../content/avatars';
import {Picture} from './Picture';

export function getAvatarTone(avatarId: number): Tone {
  return getToneAt(avatarId - 1);
}

interface AvatarProps {
  avatarId: number;
  size: number;
  hasRing?: boolean;
}

export function Avatar({
  avatarId,
  size,
  hasRing = false,
}: AvatarProps): ReactElement {
  const tone = getAvatarTone(avatarId);
  return (
    <View
      style={[
        styles.circle,
        {width: size, height: size, backgroundColor: tone.tint},
        hasRing && {
          borderColor: tone.base,
          borderWidth: Math.ceil(size * 0.035),
        },
      ]}>
      <Picture imageId={getAvatarWord(avatarId).contentId} size={size * 0.68} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
});
