import {listClips} from '../../../scripts/audio/clipCatalog';
import {findOutdatedClips} from '../../../scripts/audio/clipFiles';

test('a clip whose input changes is outdated', () => {
  const [firstClip, ...otherClips] = listClips();
  const changedClip = {...firstClip, input: 'changed'};

  expect(findOutdatedClips([changedClip, ...otherClips])).toEqual([
    changedClip,
  ]);
});
