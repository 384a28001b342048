import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {useAnnouncement} from '../../../components/hooks/useAnnouncement';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';
import {RADII, TONES} from '../../../config/theme';
import {MAX_WRONG_ANSWERS} from '../../../domain/gate';

/** Keeps the whole keypad in view on a small phone. */
const MAX_FONT_SCALE = 1.3;

interface GatePromptProps {
  questionText: string;
  input: string;
  wrongCount: number;
}

function getStatusMessage(wrongCount: number): string {
  if (wrongCount === 0) {
    return 'Type the answer to go in.';
  }
  const triesLeft = MAX_WRONG_ANSWERS - wrongCount;
  return `Not quite. ${triesLeft} ${triesLeft === 1 ? 'try' : 'tries'} left.`;
}

export function GatePrompt({
  questionText,
  input,
  wrongCount,
}: GatePromptProps): ReactElement {
  const {isTablet} = useScreenMetrics();
  const tone = wrongCount === 0 ? TONES.teal : TONES.orange;
  const statusMessage = getStatusMessage(wrongCount);
  useAnnouncement(`${statusMessage} ${questionText}`);
  return (
    <>
      <AppText
        variant="title"
        size={isTablet ? 38 : 24}
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {questionText}
      </AppText>
      <View
        accessible
        aria-label={`Your answer: ${input || 'empty'}`}
        style={[
          styles.input,
          {backgroundColor: tone.tint, borderColor: tone.base},
        ]}>
        <AppText
          variant="title"
          size={isTablet ? 52 : 34}
          allowFontScaling={false}
          color={tone.text}
          align="center">
          {input || '?'}
        </AppText>
      </View>
      <AppText
        variant="label"
        size={isTablet ? 19 : 16}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        color={tone.text}
        align="center">
        {statusMessage}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    width: '60%',
    paddingVertical: 4,
    borderWidth: 2,
    borderRadius: RADII.md,
  },
});
