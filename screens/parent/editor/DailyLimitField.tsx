import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {CardButton} from '../../../components/CardButton';
import {useAnnouncement} from '../../../components/hooks/useAnnouncement';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';
import {Panel} from '../../../components/Panel';
import {RoundButton} from '../../../components/RoundButton';
import {
  COLORS,
  OUTLINE,
  RADII,
  SMALL_EDGE_HEIGHT,
  SPACING,
  TONES,
} from '../../../config/theme';
import {
  DAILY_LIMIT_STEP_MIN,
  MAX_DAILY_LIMIT_MIN,
  stepDailyLimit,
} from '../../../domain/childProfile';
import type {ChildProfile} from '../../../domain/types';

const PRESETS_MIN = [null, 15, 30, 60, 90];
const STEP_BUTTON_SIZE = 52;

export function DailyLimitField({
  control,
}: {
  control: Control<ChildProfile>;
}): ReactElement {
  const {field} = useController({control, name: 'dailyLimitMin'});
  const {isTablet} = useScreenMetrics();
  const limitMin = field.value;
  const limitText = limitMin === null ? 'No limit' : `${limitMin} minutes`;
  useAnnouncement(limitText);
  return (
    <Panel title="Daily limit" style={isTablet && styles.tabletPanel}>
      <View style={styles.stepper}>
        <RoundButton
          label={`${DAILY_LIMIT_STEP_MIN} minutes less`}
          icon="minus"
          size={STEP_BUTTON_SIZE}
          tone={TONES.yellow}
          isDisabled={limitMin === null}
          onPress={() => field.onChange(stepDailyLimit(limitMin, -1))}
        />
        <AppText
          variant="title"
          size={26}
          align="center"
          maxFontSizeMultiplier={1.4}
          style={styles.value}>
          {limitText}
        </AppText>
        <RoundButton
          label={`${DAILY_LIMIT_STEP_MIN} minutes more`}
          icon="plus"
          size={STEP_BUTTON_SIZE}
          tone={TONES.yellow}
          isDisabled={limitMin === MAX_DAILY_LIMIT_MIN}
          onPress={() => field.onChange(stepDailyLimit(limitMin, 1))}
        />
      </View>
      <View role="radiogroup" aria-label="Daily limit" style={styles.presets}>
        {PRESETS_MIN.map(presetMin => (
          <CardButton
            key={String(presetMin)}
            role="radio"
            label={presetMin === null ? 'Off' : `${presetMin} minutes`}
            isSelected={presetMin === limitMin}
            tone={presetMin === limitMin ? TONES.teal : TONES.white}
            radius={RADII.sm}
            edgeHeight={SMALL_EDGE_HEIGHT}
            onPress={() => field.onChange(presetMin)}
            style={styles.preset}
            faceStyle={[
              styles.presetFace,
              presetMin === limitMin && styles.selectedFace,
            ]}>
            <AppText variant="heading" size={18} color={COLORS.textOnTone}>
              {presetMin ?? 'Off'}
            </AppText>
          </CardButton>
        ))}
      </View>
      <AppText variant="caption">
        When the time is up, the games rest until midnight or until you add
        more.
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tabletPanel: {flexGrow: 1, justifyContent: 'space-between'},
  stepper: {flexDirection: 'row', alignItems: 'center'},
  value: {flex: 1},
  presets: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  preset: {flexGrow: 1, minWidth: 44},
  presetFace: {
    minHeight: 44,
    paddingHorizontal: SPACING.xs,
    ...OUTLINE,
  },
  selectedFace: {borderColor: TONES.teal.base},
});
