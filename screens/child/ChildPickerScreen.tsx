import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {getRectStyle} from '../../components/getRectStyle';
import {useScreenMetrics} from '../../components/hooks/useScreenMetrics';
import {Logo} from '../../components/Logo';
import {PhraseLabel} from '../../components/PhraseLabel';
import {Picture} from '../../components/Picture';
import {Scene} from '../../components/scenery/Scene';
import {getPhraseClipId} from '../../content/clips';
import {useChildren} from '../../contexts/ChildrenContext';
import {useProgress} from '../../contexts/ProgressContext';
import {useMusic, useSpeech} from '../../contexts/SoundContext';
import type {Child} from '../../domain/types';
import type {ScreenProps} from '../routes';
import {GateButton} from './GateButton';
import {ChildList} from './picker/ChildList';
import {EmptyPicker} from './picker/EmptyPicker';
import {getPickerLayout} from './picker/getPickerLayout';

export function ChildPickerScreen({
  navigation,
}: ScreenProps<'ChildPicker'>): ReactElement {
  const {children, selectChild} = useChildren();
  const {loadProgress} = useProgress();
  const metrics = useScreenMetrics();
  const isFocused = useIsFocused();
  const hasChildren = children.length > 0;
  const phraseId = hasChildren ? 'who-is-playing' : 'ask-grown-up';

  useMusic(isFocused);
  useSpeech(isFocused ? getPhraseClipId(phraseId) : null);

  async function openHome(child: Child): Promise<void> {
    await loadProgress(child.id);
    selectChild(child.id);
    // Another tap can open the gate while the progress loads.
    if (navigation.isFocused()) {
      navigation.navigate('Home');
    }
  }

  const {insets, gap} = metrics;
  const {
    titleArea,
    contentArea,
    logoHeight,
    questionSize,
    groundHeight,
    isTitleRow,
  } = getPickerLayout(metrics, children.length);
  const contentSize = {width: contentArea.width, height: contentArea.height};

  return (
    <View style={styles.screen}>
      <Scene sceneId="lagoon" groundHeight={groundHeight} />
      {groundHeight > 0 && (
        <Picture
          imageId="word-dolphin"
          size={groundHeight * 0.82}
          style={[
            styles.mascot,
            {left: insets.left + gap, bottom: groundHeight * 0.12},
          ]}
        />
      )}
      <View
        style={[
          styles.centered,
          isTitleRow ? styles.titleRow : styles.titleColumn,
          getRectStyle(titleArea),
        ]}>
        <Logo height={logoHeight} />
        {hasChildren && (
          <View style={{width: questionSize * 5}}>
            <PhraseLabel phraseId="who-is-playing" size={questionSize} />
          </View>
        )}
      </View>
      <View style={[styles.centered, getRectStyle(contentArea)]}>
        {hasChildren ? (
          <ChildList
            childList={children}
            size={contentSize}
            onSelect={openHome}
          />
        ) : (
          <EmptyPicker
            size={contentSize}
            onOpenGate={() =>
              navigation.navigate('Gate', {destination: 'ChildEditor'})
            }
          />
        )}
      </View>
      <GateButton
        onPress={() => navigation.navigate('Gate', {destination: 'ParentMenu'})}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  centered: {alignItems: 'center', justifyContent: 'center'},
  titleColumn: {justifyContent: 'space-between'},
  titleRow: {flexDirection: 'row'},
  mascot: {position: 'absolute', transform: [{scaleX: -1}]},
});
