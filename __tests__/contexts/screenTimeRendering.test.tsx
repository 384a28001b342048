import {renderAsync} from '@testing-library/react-native';
import {Profiler} from 'react';
import {App} from '../../App';
import {advanceTime, pressButton} from '../../test/device';
import {createFakeServices} from '../../test/fakeServices';
import {passGate, selectRadio, typeName} from '../../test/parentActions';
import {advanceSeconds} from '../../test/screenTime';

test('ticks and saves within one minute commit no render', async () => {
  const onRender = jest.fn();
  await renderAsync(
    <Profiler id="app" onRender={onRender}>
      <App services={await createFakeServices()} />
    </Profiler>,
  );
  await advanceTime(0);
  await passGate();
  await pressButton('Add child');
  await typeName('Aisha');
  await selectRadio('15 minutes');
  await pressButton('Save');
  await pressButton('Start playing');
  await pressButton('Aisha');
  await advanceSeconds(2);
  onRender.mockClear();

  await advanceSeconds(30);

  expect(onRender).not.toHaveBeenCalled();
});
