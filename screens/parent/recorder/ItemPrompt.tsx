import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, FontScalingContext} from '../../../components/AppText';
import {PopIn} from '../../../components/motion/PopIn';
import {ThaanaText} from '../../../components/ThaanaText';
import {RADII, SPACING} from '../../../config/theme';
import {ItemArtwork} from './ItemArtwork';
import type {RecordableItem} from './recordableItems';
import {VoiceTag} from './VoiceTag';

const MIN_ARTWORK_SIZE = 48;
const MAX_ARTWORK_SIZE = 190;

interface ItemPromptProps {
  item: RecordableItem;
  isCustom: boolean;
}

/** Shows the parent what to say. The artwork fills the free height. */
export function ItemPrompt({item, isCustom}: ItemPromptProps): ReactElement {
  const [artworkSize, setArtworkSize] = useState(0);
  return (
    <View style={[styles.prompt, {backgroundColor: item.tone.tint}]}>
      <View
        style={styles.artworkArea}
        onLayout={({nativeEvent: {layout}}) =>
          setArtworkSize(Math.min(layout.width, layout.height))
        }>
        <PopIn style={styles.artwork}>
          <ItemArtwork item={item} size={artworkSize} />
        </PopIn>
      </View>
      <View style={styles.names}>
        <ThaanaText size={36} allowFontScaling={false}>
          {item.thaana}
        </ThaanaText>
        <View>
          <AppText
            role="heading"
            variant="label"
            size={19}
            align="center"
            maxFontSizeMultiplier={1.4}>
            {item.title}
          </AppText>
          {item.romanization !== undefined && (
            <AppText variant="caption" align="center">
              {item.romanization}
            </AppText>
          )}
        </View>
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
    justifyContent: 'center',
    padding: SPACING.sm,
    paddingTop: SPACING.lg,
    borderRadius: RADII.md,
  },
  artworkArea: {
    flexGrow: 1,
    minHeight: MIN_ARTWORK_SIZE,
    maxHeight: MAX_ARTWORK_SIZE,
  },
  // Absolute, so that its size does not affect the area that is measured.
  artwork: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  names: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.md,
  },
  tag: {position: 'absolute', top: SPACING.md, right: SPACING.md},
});
