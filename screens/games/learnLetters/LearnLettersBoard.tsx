import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLatestState} from '../../../components/hooks/useLatestState';
import {useStableCallback} from '../../../components/hooks/useStableCallback';
import {getPhraseClipId} from '../../../content/clips';
import type {Letter} from '../../../content/letters';
import {useProgress} from '../../../contexts/ProgressContext';
import {useSound} from '../../../contexts/SoundContext';
import {suggestLetter} from '../../../domain/games/learnLetters';
import type {BoardProps} from '../defineGame';
import {FiliPage} from './FiliPage';
import {LetterGrid} from './LetterGrid';
import {LetterPage} from './LetterPage';

interface LearnLettersItem {
  /** The number of different letters that make a round. */
  letterCount: number;
}

type Page = {name: 'grid'} | {name: 'letter' | 'fili'; letter: Letter};

export function LearnLettersBoard({
  item,
  size,
  isLocked,
  isHintVisible,
  onAnswer,
  onItemComplete,
  onPromptChange,
  onActivity,
}: BoardProps<LearnLettersItem>): ReactElement {
  const sound = useSound();
  const {getProgress, markLetterSeen} = useProgress();
  const [progress, setProgress] = useState(getProgress);
  const [page, setPage, getPage] = useLatestState<Page>({name: 'grid'});
  const [openedLetters, setOpenedLetters, getOpenedLetters] = useLatestState<
    Letter[]
  >([]);
  const isRoundComplete = openedLetters.length >= item.letterCount;

  function openLetter(letter: Letter): void {
    if (!getOpenedLetters().includes(letter)) {
      setOpenedLetters([...getOpenedLetters(), letter]);
      markLetterSeen(letter.index);
      setProgress(getProgress());
      onAnswer({contentId: letter.contentId, isCorrect: true});
    }
    setPage({name: 'letter', letter});
    onPromptChange([letter.contentId, letter.pictureWord.contentId]);
  }

  const openLetterFromGrid = useStableCallback((letter: Letter) => {
    if (!isLocked && getPage().name === 'grid') {
      openLetter(letter);
    }
  });

  function closeLetter(): void {
    setPage({name: 'grid'});
    if (isRoundComplete) {
      sound.stopSpeech();
      onItemComplete();
    } else {
      onPromptChange([getPhraseClipId('learn-letters')]);
    }
  }

  const isGridVisible = page.name === 'grid';
  return (
    <>
      {/* The grid stays mounted, since mounting 24 tiles would delay Close. */}
      <View
        aria-hidden={!isGridVisible}
        collapsable={false}
        style={[StyleSheet.absoluteFill, !isGridVisible && styles.hidden]}>
        <LetterGrid
          size={size}
          seenIndexes={progress.seenLetterIndexes}
          hintedLetter={
            isHintVisible && isGridVisible
              ? suggestLetter(progress.seenLetterIndexes, openedLetters)
              : undefined
          }
          onOpen={openLetterFromGrid}
        />
      </View>
      {page.name === 'letter' && (
        <LetterPage
          letter={page.letter}
          size={size}
          isRoundComplete={isRoundComplete}
          isHintVisible={isHintVisible}
          onOpenLetter={openLetter}
          onOpenFili={() => setPage({...page, name: 'fili'})}
          onClose={closeLetter}
          onActivity={onActivity}
        />
      )}
      {page.name === 'fili' && (
        <FiliPage
          letter={page.letter}
          size={size}
          onPromptChange={onPromptChange}
          onActivity={onActivity}
          onBack={() => openLetter(page.letter)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // With display: 'none', iOS deletes the views and their gesture handlers detach.
  hidden: {opacity: 0, pointerEvents: 'none'},
});
