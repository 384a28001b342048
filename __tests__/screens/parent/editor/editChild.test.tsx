import {screen} from '@testing-library/react-native';
import {listChildren} from '../../../../storage/childRepository';
import {saveLetterSeen} from '../../../../storage/letterProgressRepository';
import {pressButton} from '../../../../test/device';
import {passGate, selectRadio, typeName} from '../../../../test/parentActions';
import {renderApp} from '../../../../test/renderApp';

let database;

describe('editing a child', () => {
  beforeEach(async () => {
    ({database} = await renderApp({
      children: [{name: 'Aisha', stars: 12, dailyLimitMin: 120}],
    }));
    await passGate();
    await pressButton('Edit Aisha');
  });

  test('saves a new name and avatar', async () => {
    await typeName('Zaan');
    await selectRadio('Avatar 12');
    await pressButton('Save');

    expect(await listChildren(database)).toMatchObject([
      {name: 'Zaan', avatarId: 12, stars: 12, dailyLimitMin: 120},
    ]);
  });

  test('sets the limit from a preset and a step', async () => {
    await selectRadio('30 minutes');
    await pressButton('5 minutes less');
    await pressButton('Save');

    expect(await listChildren(database)).toMatchObject([{dailyLimitMin: 25}]);
  });

  test('turns the limit off', async () => {
    await selectRadio('Off');
    await pressButton('Save');

    expect(await listChildren(database)).toMatchObject([{dailyLimitMin: null}]);
  });

  test('offers no limit above 120 minutes', () => {
    expect(screen.getByRole('button', {name: '5 minutes more'})).toBeDisabled();
  });

  test.each(['Reset stars', 'Delete child'])(
    '"%s" changes nothing when cancelled',
    async label => {
      await pressButton(label);
      await pressButton('Cancel');

      expect(await listChildren(database)).toMatchObject([{stars: 12}]);
    },
  );

  test('"Reset stars" warns about the stickers', async () => {
    await pressButton('Reset stars');

    expect(screen.getByText(/stickers/)).toBeOnTheScreen();
  });

  test('"Reset stars" sets the stars to 0', async () => {
    await pressButton('Reset stars');
    await pressButton('Reset');

    expect(await listChildren(database)).toMatchObject([{stars: 0}]);
  });

  test('"Reset stars" keeps learning progress', async () => {
    await saveLetterSeen(database, 'child-1', 0);

    await pressButton('Reset stars');
    await pressButton('Reset');

    expect(database.query('SELECT seen FROM letter_progress')).toEqual([
      {seen: 1},
    ]);
  });

  test('"Delete child" names the child', async () => {
    await pressButton('Delete child');

    expect(screen.getByText('Delete Aisha?')).toBeOnTheScreen();
  });

  test('"Delete child" does not ask about unsaved changes', async () => {
    await typeName('Zaan');

    await pressButton('Delete child');
    await pressButton('Delete');

    expect(screen.getByText('No children yet')).toBeOnTheScreen();
  });
});
