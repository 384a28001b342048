import {clamp} from 'es-toolkit/math';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {getAvatarTone} from '../../../components/Avatar';
import {CardButton} from '../../../components/CardButton';
import {ChildName} from '../../../components/ChildName';
import {Picture} from '../../../components/Picture';
import {StarCount} from '../../../components/StarCount';
import {COLORS, RADII} from '../../../config/theme';
import {getAvatarWord} from '../../../content/avatars';
import {splitGraphemes} from '../../../content/orthography';
import type {Size} from '../../../domain/geometry';
import type {Child} from '../../../domain/types';

const AVERAGE_GRAPHEME_WIDTH_EM = 0.62;

interface ChildTileProps extends Size {
  child: Child;
  onPress: () => void;
}

export function ChildTile({
  child,
  width,
  height,
  onPress,
}: ChildTileProps): ReactElement {
  const tone = getAvatarTone(child.avatarId);
  const padding = width * 0.035;
  const radius = width * 0.14;
  const nameWidthEm =
    splitGraphemes(child.name).length * AVERAGE_GRAPHEME_WIDTH_EM;
  const nameSize = width * clamp(1 / nameWidthEm, 0.11, 0.16);

  return (
    <CardButton
      label={child.name}
      tone={tone}
      radius={radius}
      style={{width, height}}
      faceStyle={{padding}}
      onPress={onPress}>
      <View
        style={[
          styles.portrait,
          {borderRadius: radius - padding, backgroundColor: tone.tint},
        ]}>
        <Picture
          imageId={getAvatarWord(child.avatarId).contentId}
          size={width * 0.6}
        />
        <View
          style={[
            styles.stars,
            {paddingHorizontal: width * 0.06, paddingVertical: width * 0.01},
          ]}>
          <StarCount count={child.stars} size={7 + width * 0.06} />
        </View>
      </View>
      <View
        style={[styles.name, {minHeight: width * 0.25, paddingTop: padding}]}>
        <ChildName
          name={child.name}
          size={nameSize}
          color={COLORS.textOnTone}
          align="center"
          numberOfLines={2}
        />
      </View>
    </CardButton>
  );
}

const styles = StyleSheet.create({
  portrait: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
  stars: {borderRadius: RADII.round, backgroundColor: COLORS.card},
  name: {alignSelf: 'stretch', justifyContent: 'center'},
});
