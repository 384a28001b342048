import type {ReactElement} from 'react';
import {StatCards} from '../../../components/StatCards';
import {LETTERS} from '../../../content/letters';
import {useChildren} from '../../../contexts/ChildrenContext';
import {useRecordings} from '../../../contexts/RecordingsContext';
import {useTotalMinutesUsed} from '../../../contexts/ScreenTimeContext';

export function FamilyStats(): ReactElement {
  const childCount = useChildren().children.length;
  const totalMinutes = useTotalMinutesUsed();
  const {recordings} = useRecordings();
  const recordedLetters = LETTERS.filter(letter =>
    recordings.has(letter.contentId),
  );
  return (
    <StatCards
      stats={[
        {
          value: String(childCount),
          label: childCount === 1 ? 'Child' : 'Children',
        },
        {value: `${totalMinutes} min`, label: 'Played today'},
        {
          value: `${recordedLetters.length} of ${LETTERS.length}`,
          label: 'Letters in your voice',
        },
      ]}
    />
  );
}
