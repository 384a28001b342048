import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';
import {PopIn} from '../../../components/motion/PopIn';
import {ThaanaText} from '../../../components/ThaanaText';
import {RADII, SPACING} from '../../../config/theme';
import {ItemArtwork} from './ItemArtwork';
import type {RecordableItem} from './recordableItems';
import {VoiceTag} from './VoiceTag';

const COMPACT_HEIGHT = 700;

interface ItemPromptProps {
  item: RecordableItem;
  isCustom: boolean;
}

/** Shows the parent what to say. */
export function ItemPrompt({item, isCustom}: ItemPromptProps): ReactElement {
  const isCompact = useScreenMetrics().height < COMPACT_HEIGHT;
  return (
    <View style={[styles.prompt, {backgroundColor: item.tone.tint}]}>
      <PopIn>
        <ItemArtwork item={item} size={isCompact ? 84 : 140} />
      </PopIn>
      <ThaanaText size={isCompact ? 38 : 50} allowFontScaling={false}>
        {item.thaana}
      </ThaanaText>
      <AppText role="heading" variant="label" size={17} align="center">
        {item.romanization
          ? `${item.title} · ${item.romanization}`
          : item.title}
      </AppText>
      <View style={styles.tag}>
        <VoiceTag isCustom={isCustom} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.md,
    borderRadius: RADII.md,
  },
  tag: {position: 'absolute', top: SPACING.md, left: SPACING.md},
});
