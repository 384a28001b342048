import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {IconBadge} from '../../../components/IconBadge';
import {Panel} from '../../../components/Panel';
import {SPACING, TONES} from '../../../config/theme';

const TIPS = [
  {icon: 'volume-off', tone: TONES.purple, text: 'Find a quiet room.'},
  {
    icon: 'emoticon-happy-outline',
    tone: TONES.orange,
    text: 'Speak slowly, as you would to your child.',
  },
  {
    icon: 'shield-check',
    tone: TONES.teal,
    text: 'Recordings stay on this device, for all your children.',
  },
] as const;

export function RecordingTips(): ReactElement {
  return (
    <Panel title="Good to know">
      {TIPS.map(({icon, tone, text}) => (
        <View key={icon} style={styles.tip}>
          <IconBadge
            icon={icon}
            size={40}
            color={tone.text}
            backgroundColor={tone.tint}
          />
          <AppText variant="caption" style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  tip: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  text: {flex: 1},
});
