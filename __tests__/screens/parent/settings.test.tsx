import {screen} from '@testing-library/react-native';
import {pressButton} from '../../../test/device';
import {createFakeServices} from '../../../test/fakeServices';
import {openSettings, toggleSwitch} from '../../../test/parentActions';
import {renderApp, restartApp} from '../../../test/renderApp';
import {
  createPopulatedDatabase,
  dumpTables,
  RECORDING,
} from '../../../test/storageFixtures';

let services;

beforeEach(async () => {
  services = {
    ...(await createFakeServices()),
    database: await createPopulatedDatabase(),
  };
  services.audio.files.add(RECORDING.filePath);
  await renderApp({services});
  await openSettings();
});

describe.each(['Sound effects', 'Music'])('%s', name => {
  test('is on by default', () => {
    expect(screen.getByRole('switch', {name})).toBeChecked();
  });

  test('stays off after a restart', async () => {
    await toggleSwitch(name);

    await restartApp(services);
    await openSettings();

    expect(screen.getByRole('switch', {name})).not.toBeChecked();
  });
});

test('the picker plays no music once Music is off', async () => {
  await toggleSwitch('Music');

  await pressButton('Back');
  await pressButton('Back');

  expect(services.audio.getCurrentSource('music')).toBeNull();
});

test.each(['No personal data is collected', 'Credits'])(
  'About shows "%s"',
  async text => {
    await pressButton('About');

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

describe('Delete all data', () => {
  function dumpStoredData() {
    return {
      rows: Object.values(dumpTables(services.database)).flat(),
      settings: [...services.keyValueStore.items],
      files: [...services.audio.files],
    };
  }

  beforeEach(async () => {
    await toggleSwitch('Music');
    await pressButton('Delete all data');
  });

  test('deletes every row, setting and audio file', async () => {
    await pressButton('Delete everything');

    expect(dumpStoredData()).toEqual({rows: [], settings: [], files: []});
  });

  test('returns to first launch', async () => {
    await pressButton('Delete everything');

    expect(screen.getByText('Ask a grown-up to add you')).toBeOnTheScreen();
  });

  test('deletes nothing when cancelled', async () => {
    const expected = dumpStoredData();

    await pressButton('Cancel');

    expect(dumpStoredData()).toEqual(expected);
  });

  describe.each(['database', 'keyValueStore'])(
    'when %s writes fail',
    serviceName => {
      beforeEach(() => {
        services[serviceName].failWrites = true;
      });

      test('shows the toast', async () => {
        await pressButton('Delete everything');

        expect(screen.getByRole('alert')).toBeOnTheScreen();
      });

      test('deletes nothing', async () => {
        const expected = dumpStoredData();

        await pressButton('Delete everything');

        expect(dumpStoredData()).toEqual(expected);
      });
    },
  );
});
