import {Image, type ImageStyle} from 'expo-image';
import {memo, type ReactElement} from 'react';
import {StyleSheet, type StyleProp} from 'react-native';
import {IMAGES} from '../assets/images';

interface PictureProps {
  imageId: string;
  size: number;
  /** Draws the picture as a silhouette of this colour. */
  tintColor?: string;
  style?: StyleProp<ImageStyle>;
}

function PictureView({
  imageId,
  size,
  tintColor,
  style,
}: PictureProps): ReactElement {
  return (
    <Image
      testID={imageId}
      source={IMAGES[imageId]}
      contentFit="contain"
      cachePolicy="memory"
      tintColor={tintColor}
      style={[styles.picture, {width: size, height: size}, style]}
    />
  );
}

export const Picture = memo(PictureView);

const styles = StyleSheet.create({
  picture: {flexShrink: 0, pointerEvents: 'none'},
});
