import '../../../test/nativeDoubles/installNativeDoubles';
import {createNativeServices} from '../../../services/native/createNativeServices';
import {getOpenPath} from '../../../test/nativeDoubles/hybridSqlite';
import {directories} from '../../../test/nativeDoubles/reactNativeFs';

test('does no I/O', () => {
  createNativeServices();

  expect(directories.size).toBe(0);
  expect(getOpenPath()).toBeNull();
});

test('keeps key-value items between instances', async () => {
  await createNativeServices().keyValueStore.setItem('settings', '{}');

  expect(await createNativeServices().keyValueStore.getItem('settings')).toBe(
    '{}',
  );
});
