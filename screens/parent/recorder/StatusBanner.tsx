import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {useAnnouncement} from '../../../components/hooks/useAnnouncement';
import type {IconName} from '../../../components/Icon';
import {IconBadge} from '../../../components/IconBadge';
import {COLORS, RADII, SPACING, TONES, type Tone} from '../../../config/theme';
import {Countdown} from './Countdown';
import type {ItemStatus} from './useRecorder';

/** Keeps the countdown in view above the controls on a small phone. */
const MAX_FONT_SCALE = 1.4;

interface Message {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
}

const REVIEW_MESSAGE: Message = {
  icon: 'ear-hearing',
  tone: TONES.blue,
  title: 'How does it sound?',
  detail: 'Tap Keep to use it, or Record to try again.',
};

const MESSAGES: Record<ItemStatus, Message> = {
  idle: {
    icon: 'account-voice',
    tone: TONES.white,
    title: 'Ready when you are',
    detail: 'Tap Record and say it once. You have up to five seconds.',
  },
  starting: {
    icon: 'microphone',
    tone: TONES.white,
    title: 'One moment',
    detail: 'Turning on the microphone.',
  },
  recording: {
    icon: 'microphone',
    tone: TONES.pink,
    title: 'Say it now',
    detail: 'Tap Stop when you are done.',
  },
  recorded: REVIEW_MESSAGE,
  saving: REVIEW_MESSAGE,
  kept: {
    icon: 'check-bold',
    tone: TONES.green,
    title: 'Saved',
    detail: 'Your children will hear you say it in every game.',
  },
  deleted: {
    icon: 'restore',
    tone: TONES.white,
    title: 'Recording deleted',
    detail: 'Your children will hear the default voice again.',
  },
  'too-short': {
    icon: 'timer-sand',
    tone: TONES.yellow,
    title: 'That was too short',
    detail: 'Tap Record, say it, and then tap Stop.',
  },
  cancelled: {
    icon: 'pause',
    tone: TONES.yellow,
    title: 'Recording interrupted',
    detail: 'Nothing has changed. Tap Record to try again.',
  },
  failed: {
    icon: 'microphone-question',
    tone: TONES.yellow,
    title: 'Could not record',
    detail: 'The microphone may be busy. Please try again.',
  },
  denied: {
    icon: 'microphone-off',
    tone: TONES.orange,
    title: 'The microphone is off',
    detail:
      'Allow it in Settings to record. Until then, your children hear the default voice.',
  },
};

export function StatusBanner({status}: {status: ItemStatus}): ReactElement {
  const {icon, tone, title, detail} = MESSAGES[status];
  // A screen reader's announcement would be captured by the open microphone.
  const isMicrophoneOpen = status === 'starting' || status === 'recording';
  useAnnouncement(isMicrophoneOpen ? null : `${title}. ${detail}`);
  return (
    <View style={[styles.banner, {backgroundColor: tone.tint}]}>
      {status === 'recording' ? (
        <Countdown />
      ) : (
        <IconBadge
          icon={icon}
          size={40}
          color={tone.text}
          backgroundColor={COLORS.card}
        />
      )}
      <View style={styles.text}>
        <AppText variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </AppText>
        <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 78,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.md,
  },
  text: {flex: 1},
});
