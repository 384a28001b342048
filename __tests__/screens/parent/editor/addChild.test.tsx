import {screen} from '@testing-library/react-native';
import {FONTS} from '../../../../config/theme';
import {listChildren} from '../../../../storage/childRepository';
import {
  pressAndroidBack,
  pressButton,
  pressButtonTwiceInOneFrame,
  setAppState,
} from '../../../../test/device';
import {
  getNameInput,
  passGate,
  submitRightAnswer,
  typeName,
} from '../../../../test/parentActions';
import {renderApp} from '../../../../test/renderApp';

let database;

describe('"Add a child" on the empty picker', () => {
  async function openEditor() {
    await pressButton('Add a child');
    await submitRightAnswer();
  }

  beforeEach(async () => {
    await renderApp();
    await openEditor();
  });

  test('opens the editor after the gate', () => {
    expect(getNameInput()).toBeOnTheScreen();
  });

  test('Back leads to the menu', async () => {
    await pressButton('Back');

    expect(screen.getByText('No children yet')).toBeOnTheScreen();
  });

  test('Save leads to the menu', async () => {
    await typeName('Aisha');
    await pressButton('Save');

    expect(
      screen.getByRole('button', {name: 'Start playing'}),
    ).toBeOnTheScreen();
  });

  test('restores a draft in one editor after the background', async () => {
    await typeName('Aisha');
    await setAppState('background');
    await setAppState('active');

    await openEditor();
    await pressButton('Save');

    expect(screen.getByRole('button', {name: 'Edit Aisha'})).toBeOnTheScreen();
  });
});

describe('adding a child', () => {
  beforeEach(async () => {
    ({database} = await renderApp());
    await passGate();
    await pressButton('Add child');
  });

  test.each([' Aisha ', 'ޢާއިޝާ', "O'Neil", '<b>Ali</b>', '🐬'.repeat(20)])(
    'saves and shows "%s" as typed, trimmed',
    async name => {
      await typeName(name);
      await pressButton('Save');

      expect(await listChildren(database)).toMatchObject([{name: name.trim()}]);
      expect(screen.getByText(name.trim())).toBeOnTheScreen();
    },
  );

  test('shows a Thaana name right-aligned in the Thaana font', async () => {
    await typeName('ޢާއިޝާ');

    expect(getNameInput()).toHaveStyle({
      fontFamily: FONTS.thaana,
      textAlign: 'right',
    });
  });

  test.each([
    ['', 'Enter a name or nickname.'],
    ['   ', 'Enter a name or nickname.'],
    ['a'.repeat(21), 'Use 20 characters or fewer.'],
  ])(
    'keeps the invalid name "%s" beside its message',
    async (name, message) => {
      await typeName(name);
      await pressButton('Save');

      expect(screen.getByText(message)).toBeOnTheScreen();
      expect(getNameInput()).toHaveDisplayValue(name);
    },
  );

  test('allows two children to share a name', async () => {
    await typeName('Ali');
    await pressButton('Save');
    await pressButton('Add child');

    await typeName('Ali');
    await pressButton('Save');

    expect(screen.getAllByText('Ali')).toHaveLength(2);
  });

  test('saves once on a double tap', async () => {
    await typeName('Aisha');

    await pressButtonTwiceInOneFrame('Save');

    expect(await listChildren(database)).toHaveLength(1);
  });

  describe('when the write fails', () => {
    beforeEach(async () => {
      database.failWrites = true;
      await typeName('Aisha');
      await pressButton('Save');
    });

    test('shows the toast', () => {
      expect(screen.getByRole('alert')).toBeOnTheScreen();
    });

    test('keeps the form for another attempt', async () => {
      database.failWrites = false;

      await pressButton('Save');

      expect(await listChildren(database)).toMatchObject([{name: 'Aisha'}]);
    });
  });

  test('leaves an unchanged form without asking', async () => {
    await pressButton('Back');

    expect(screen.getByText('No children yet')).toBeOnTheScreen();
  });

  describe('with unsaved changes', () => {
    beforeEach(() => typeName('Ais'));

    test.each([
      ['the Back button', () => pressButton('Back')],
      ['Android back', pressAndroidBack],
    ])(
      '%s asks for confirmation, and "Keep editing" keeps the name',
      async (_name, goBack) => {
        await goBack();
        await pressButton('Keep editing');

        expect(getNameInput()).toHaveDisplayValue('Ais');
      },
    );

    test('"Discard" clears the name', async () => {
      await pressButton('Back');
      await pressButton('Discard');

      await pressButton('Add child');

      expect(getNameInput()).toHaveDisplayValue('');
    });

    test('the background still locks the editor', async () => {
      await setAppState('background');
      await setAppState('active');

      expect(screen.getByText('Ask a grown-up to add you')).toBeOnTheScreen();
    });

    test('reopens with the name after the background and the gate', async () => {
      await setAppState('background');
      await setAppState('active');

      await passGate();

      expect(getNameInput()).toHaveDisplayValue('Ais');
    });
  });
});
