import {renderAsync, screen} from '@testing-library/react-native';
import {App} from '../App';
import {insertChild} from '../storage/childRepository';
import {openDatabase} from '../storage/openDatabase';
import {advanceTime, setWindowSize, TABLET_SIZE} from './device';
import {createFakeServices} from './fakeServices';

/** Each entry overrides the fields of a child, whose default id is child-<position>. */
async function insertChildren(database, children) {
  await openDatabase(database);
  for (const [index, fields] of children.entries()) {
    await insertChild(database, {
      id: `child-${index + 1}`,
      name: 'Aisha',
      avatarId: 1,
      stars: 0,
      dailyLimitMin: null,
      createdAt: new Date(Date.now() + index).toISOString(),
      ...fields,
    });
  }
}

/**
 * Renders the whole App on fakes and returns them. prepare(services) runs after
 * the children are stored and before the App starts.
 */
export async function renderApp({
  services,
  children,
  size = TABLET_SIZE,
  prepare,
} = {}) {
  const appServices = services ?? (await createFakeServices());
  if (children) {
    await insertChildren(appServices.database, children);
  }
  await prepare?.(appServices);
  setWindowSize(size);
  await renderAsync(<App services={appServices} />);
  await advanceTime(0);
  return appServices;
}

export async function restartApp(services) {
  await screen.unmountAsync();
  await renderApp({services});
}
