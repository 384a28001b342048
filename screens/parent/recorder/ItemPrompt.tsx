import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, FontScalingContext} from '../../../components/AppText';
import {PopIn} from '../../../components/motion/PopIn';
import {ThaanaText} from '../../../components/ThaanaText';
import {RADII, SPACING} from '../../../config/theme';
import {ItemArtwork} from './ItemArtwork';
import type {RecordableItem} from './recordableItems';
import {useRecorderLayout} from './useRecorderLayout';
import {VoiceTag} from './VoiceTag';

interface ItemPromptProps {
  item: RecordableItem;
  isCustom: boolean;
}

/** Shows the parent what to say. */
export function ItemPrompt({item, isCustom}: ItemPromptProps): ReactElement {
  const {isSideBySide, isPromptCompact} = useRecorderLayout();
  const isRow = isSideBySide && isPromptCompact;
  return (
    <View
      style={[
        styles.prompt,
        isRow && styles.row,
        {backgroundColor: item.tone.tint},
      ]}>
      <PopIn>
        <ItemArtwork item={item} size={isPromptCompact ? 84 : 120} />
      </PopIn>
      <View style={isRow ? styles.textBeside : styles.textBelow}>
        <ThaanaText size={isPromptCompact ? 38 : 50} allowFontScaling={false}>
          {item.thaana}
        </ThaanaText>
        <AppText role="heading" variant="label" size={17} align="center">
          {item.title}
        </AppText>
        {item.romanization !== undefined && (
          <AppText variant="caption" align="center">
            {item.romanization}
          </AppText>
        )}
      </View>
      <View style={styles.tag}>
        {/* Scaled text would cover the artwork. */}
        <FontScalingContext value={false}>
          <VoiceTag isCustom={isCustom} />
        </FontScalingContext>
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
  row: {flexDirection: 'row', paddingLeft: SPACING.xl},
  textBeside: {flex: 1, paddingTop: SPACING.md},
  textBelow: {alignSelf: 'stretch'},
  tag: {position: 'absolute', top: SPACING.md, right: SPACING.md},
});
