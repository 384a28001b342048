import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {useAnnouncement} from '../../components/hooks/useAnnouncement';
import {useScreenMetrics} from '../../components/hooks/useScreenMetrics';
import {IconBadge} from '../../components/IconBadge';
import {useFeedbackMotion} from '../../components/motion/useFeedbackMotion';
import {Panel} from '../../components/Panel';
import {ParentPage} from '../../components/ParentPage';
import {TONES} from '../../config/theme';
import {useParentAccess} from '../../contexts/ParentAccessContext';
import {useSettings} from '../../contexts/SettingsContext';
import {countWrongAnswer, createGateQuestion} from '../../domain/gate';
import type {ScreenProps} from '../routes';
import {GatePrompt} from './gate/GatePrompt';
import {LOCKOUT_TITLE, LockoutNotice} from './gate/LockoutNotice';
import {NumberPad} from './gate/NumberPad';
import {useGateLockout} from './gate/useGateLockout';

const CONTENT_HEIGHT_RATIO = 0.7;
const MIN_HEIGHT_FOR_BADGE = 700;

export function GateScreen({
  navigation,
  route,
}: ScreenProps<'Gate'>): ReactElement {
  const {destination} = route.params;
  const {height, isLandscape, isTablet, gap} = useScreenMetrics();
  const {isUnlocked, unlock} = useParentAccess();
  const {settings, updateSettings} = useSettings();
  const {motionStyle, playShake} = useFeedbackMotion();
  const [question, setQuestion] = useState(() => createGateQuestion());
  const [input, setInput] = useState('');
  const lockoutSec = useGateLockout();
  const isLockedOut = lockoutSec > 0;
  const badgeTone = isLockedOut ? TONES.orange : TONES.pink;
  const sectionStyle = isLandscape ? styles.half : styles.stacked;
  useAnnouncement(isLockedOut ? LOCKOUT_TITLE : null);

  // The destination route exists only after the navigator has rendered unlocked.
  useEffect(() => {
    if (isUnlocked) {
      navigation.replace(destination);
    }
  }, [destination, isUnlocked, navigation]);

  function submitAnswer(): void {
    if (input === '') {
      return;
    }
    if (Number(input) === question.answer) {
      updateSettings({gateWrongCount: 0});
      unlock();
      return;
    }
    updateSettings(countWrongAnswer(settings, Date.now()));
    setQuestion(createGateQuestion(question));
    setInput('');
    playShake();
  }

  return (
    <ParentPage title="Grown-ups only" onBack={navigation.goBack}>
      <View style={styles.container}>
        <View
          style={[
            isLandscape ? styles.landscape : styles.portrait,
            {gap, minHeight: height * CONTENT_HEIGHT_RATIO},
          ]}>
          <Animated.View style={[sectionStyle, motionStyle]}>
            <Panel style={styles.panel}>
              {height >= MIN_HEIGHT_FOR_BADGE && (
                <IconBadge
                  icon={isLockedOut ? 'timer-sand' : 'lock'}
                  size={isTablet ? 96 : 64}
                  backgroundColor={badgeTone.tint}
                  color={badgeTone.text}
                />
              )}
              {isLockedOut ? (
                <LockoutNotice remainingSec={lockoutSec} />
              ) : (
                <GatePrompt
                  questionText={question.text}
                  input={input}
                  wrongCount={settings.gateWrongCount}
                />
              )}
            </Panel>
          </Animated.View>
          <View style={sectionStyle}>
            <NumberPad
              value={input}
              isDisabled={isLockedOut}
              onChange={setInput}
              onSubmit={submitAnswer}
            />
          </View>
        </View>
      </View>
    </ParentPage>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  portrait: {width: '100%', maxWidth: 520},
  landscape: {width: '100%', maxWidth: 940, flexDirection: 'row'},
  stacked: {flexGrow: 1},
  half: {flex: 1},
  panel: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
});
