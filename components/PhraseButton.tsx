import type {ReactElement} from 'react';
import {View} from 'react-native';
import {COLORS, SPACING, type Tone} from '../config/theme';
import {PHRASES, type PhraseId} from '../content/phrases';
import {CardButton} from './CardButton';
import {Icon, type IconName} from './Icon';
import {PhraseLabel} from './PhraseLabel';

const MIN_HEIGHT = 58;

interface PhraseButtonProps {
  phraseId: PhraseId;
  /** Replaces the phrase's English caption. */
  caption?: string;
  icon: IconName;
  tone: Tone;
  width: number;
  onPress: () => void;
}

/** A large icon button for a child, with its phrase below it. */
export function PhraseButton({
  phraseId,
  caption = PHRASES[phraseId].english,
  icon,
  tone,
  width,
  onPress,
}: PhraseButtonProps): ReactElement {
  const height = Math.max(MIN_HEIGHT, width * 0.62);
  return (
    <View style={{width, gap: SPACING.xs}}>
      <CardButton
        label={caption}
        tone={tone}
        radius={height * 0.32}
        style={{height}}
        onPress={onPress}>
        <Icon
          name={icon}
          size={Math.round(height * 0.58)}
          color={COLORS.textOnTone}
        />
      </CardButton>
      <PhraseLabel
        phraseId={phraseId}
        caption={caption}
        size={Math.max(23, width * 0.19)}
        maxWidth={width}
      />
    </View>
  );
}
