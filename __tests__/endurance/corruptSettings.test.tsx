import {screen} from '@testing-library/react-native';
import {openSettings, toggleSwitch} from '../../test/parentActions';
import {renderApp, restartApp} from '../../test/renderApp';

let services;

beforeEach(async () => {
  services = await renderApp({
    prepare: ({keyValueStore}) =>
      keyValueStore.items.set('settings', '{"musicOn": fal'),
  });
  await openSettings();
});

test('starts with both sound settings on', () => {
  expect(screen.getAllByRole('switch', {checked: true})).toHaveLength(2);
});

test('keeps the next change after a restart', async () => {
  await toggleSwitch('Music');

  await restartApp(services);
  await openSettings();

  expect(screen.getByRole('switch', {name: 'Music'})).not.toBeChecked();
});
