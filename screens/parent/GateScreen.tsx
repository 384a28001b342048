import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {useAnnouncement} from '../../components/hooks/useAnnouncement';
import {useScreenMetrics} from '../../components/hooks/useScreenMetrics';
import {useFeedbackMotion} from '../../components/motion/useFeedbackMotion';
import {Panel} from '../../components/Panel';
import {ParentPage} from '../../components/ParentPage';
import {Picture} from '../../components/Picture';
import {Scene} from '../../components/scenery/Scene';
import {RADII} from '../../config/theme';
import {useParentAccess} from '../../contexts/ParentAccessContext';
import {useSettings} from '../../contexts/SettingsContext';
import {countWrongAnswer, createGateQuestion} from '../../domain/gate';
import type {ScreenProps} from '../routes';
import {GatePrompt} from './gate/GatePrompt';
import {LOCKOUT_TITLE, LockoutNotice} from './gate/LockoutNotice';
import {NumberPad} from './gate/NumberPad';
import {useGateLockout} from './gate/useGateLockout';

const MIN_HEIGHT_FOR_ARTWORK = 700;
const GROUND_HEIGHT_RATIO = 0.17;

export function GateScreen({
  navigation,
  route,
}: ScreenProps<'Gate'>): ReactElement {
  const {destination} = route.params;
  const {height, insets, isLandscape, isTablet, gap} = useScreenMetrics();
  const {isUnlocked, unlock} = useParentAccess();
  const {settings, updateSettings} = useSettings();
  const {motionStyle, playShake} = useFeedbackMotion();
  const [question, setQuestion] = useState(() => createGateQuestion());
  const [input, setInput] = useState('');
  const lockoutSec = useGateLockout();
  const isLockedOut = lockoutSec > 0;
  const hasArtwork = height >= MIN_HEIGHT_FOR_ARTWORK;
  const groundHeight = hasArtwork ? height * GROUND_HEIGHT_RATIO : 0;
  const sectionStyle = isLandscape ? styles.half : styles.stacked;
  useAnnouncement(isLockedOut ? LOCKOUT_TITLE : null);

  // The destination route exists only after the navigator has rendered unlocked.
  useEffect(() => {
    if (!isUnlocked) {
      return;
    }
    if (destination === 'ChildEditor') {
      // The editor's Back and Save lead to the menu.
      navigation.reset({
        index: 2,
        routes: [
          {name: 'ChildPicker'},
          {name: 'ParentMenu'},
          {name: 'ChildEditor', params: {}},
        ],
      });
    } else {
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
    <ParentPage
      title="Grown-ups only"
      onBack={navigation.goBack}
      backdrop={<Scene sceneId="lagoon" groundHeight={groundHeight} />}>
      <View
        style={[
          styles.content,
          isLandscape ? styles.landscape : styles.portrait,
          {gap, marginBottom: Math.max(0, groundHeight - insets.bottom)},
        ]}>
        <Animated.View style={[sectionStyle, motionStyle]}>
          <Panel style={[styles.panel, {gap: gap / 2, padding: gap}]}>
            {hasArtwork && (
              <Picture
                imageId={isLockedOut ? 'art-dolphin-asleep' : 'word-lock'}
                size={isTablet ? 130 : 72}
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
    </ParentPage>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, alignSelf: 'center', width: '100%'},
  portrait: {maxWidth: 520},
  landscape: {maxWidth: 940, flexDirection: 'row'},
  stacked: {flexGrow: 1},
  half: {flex: 1},
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.xl,
  },
});
