import {screen} from '@testing-library/react-native';
import {pressButton} from '../../test/device';
import {createFakeServices} from '../../test/fakeServices';
import {passGate} from '../../test/parentActions';
import {renderApp} from '../../test/renderApp';
import {createPopulatedDatabase, dumpTables} from '../../test/storageFixtures';

function listChildRows(database, childId) {
  return Object.values(dumpTables(database))
    .flat()
    .filter(row => row.id === childId || row.child_id === childId);
}

describe('12. Delete child', () => {
  let database;
  let siblingRows;

  beforeEach(async () => {
    database = await createPopulatedDatabase();
    siblingRows = listChildRows(database, 'zaan');
    await renderApp({services: {...(await createFakeServices()), database}});
    await passGate();
    await pressButton('Edit aisha');
    await pressButton('Delete child');
    await pressButton('Delete');
    await pressButton('Back');
  });

  test('removes her tile', () => {
    expect(screen.queryByRole('button', {name: 'aisha'})).not.toBeOnTheScreen();
  });

  test('removes every related record', () => {
    expect(listChildRows(database, 'aisha')).toEqual([]);
  });

  test("keeps the other child's tile", () => {
    expect(screen.getByRole('button', {name: 'zaan'})).toBeOnTheScreen();
  });

  test("leaves the other child's records unchanged", () => {
    expect(siblingRows).not.toEqual([]);
    expect(listChildRows(database, 'zaan')).toEqual(siblingRows);
  });
});
