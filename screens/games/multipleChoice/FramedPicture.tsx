import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Hop} from '../../../components/motion/Hop';
import {Picture} from '../../../components/Picture';
import {RADII, TONES} from '../../../config/theme';

interface FramedPictureProps {
  imageId: string;
  size: number;
  isSolved: boolean;
}

/** A picture on a pale disc. It hops when the item is solved. */
export function FramedPicture({
  imageId,
  size,
  isSolved,
}: FramedPictureProps): ReactElement {
  const tone = isSolved ? TONES.yellow : TONES.blue;
  return (
    <View
      style={[
        styles.disc,
        {width: size, height: size, backgroundColor: tone.tint},
      ]}>
      <Hop isActive={isSolved} height={size * 0.1}>
        <Picture imageId={imageId} size={size * 0.76} />
      </Hop>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
});
