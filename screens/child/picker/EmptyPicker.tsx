import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {Card} from '../../../components/Card';
import {CardButton} from '../../../components/CardButton';
import {Icon} from '../../../components/Icon';
import {PhraseLabel} from '../../../components/PhraseLabel';
import {COLORS, RADII, SPACING, TONES} from '../../../config/theme';
import type {Size} from '../../../domain/geometry';

/** The size that the card needs at scale 1. Lengths below are multiplied by scale. */
const DESIGN_SIZE = {width: 500, height: 440};

interface EmptyPickerProps {
  size: Size;
  onOpenGate: () => void;
}

export function EmptyPicker({
  size,
  onOpenGate,
}: EmptyPickerProps): ReactElement {
  const scale = Math.min(
    1.25,
    (size.width - SPACING.xl) / DESIGN_SIZE.width,
    size.height / DESIGN_SIZE.height,
  );
  return (
    <Card
      radius={RADII.xl}
      style={{width: DESIGN_SIZE.width * scale}}
      faceStyle={{
        padding: 26 * scale,
        gap: 18 * scale,
      }}>
      <View style={[styles.row, {gap: 12 * scale}]}>
        <Avatar avatarId={3} size={104 * scale} hasRing />
        <Avatar avatarId={1} size={136 * scale} hasRing />
        <Avatar avatarId={2} size={104 * scale} hasRing />
      </View>
      <PhraseLabel phraseId="ask-grown-up" size={48 * scale} />
      <CardButton
        label="Add a child"
        tone={TONES.teal}
        radius={28 * scale}
        style={[styles.button, {height: Math.max(52, 86 * scale)}]}
        faceStyle={[styles.row, {gap: 12 * scale}]}
        onPress={onOpenGate}>
        <Icon
          name="account-plus"
          size={Math.round(40 * scale)}
          color={COLORS.textOnTone}
        />
        <AppText variant="title" size={30 * scale} color={COLORS.textOnTone}>
          Add a child
        </AppText>
      </CardButton>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  button: {alignSelf: 'stretch'},
});
