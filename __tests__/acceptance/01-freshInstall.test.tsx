import {screen} from '@testing-library/react-native';
import {pressButton} from '../../test/device';
import {renderApp} from '../../test/renderApp';
import {GATE_QUESTION_PATTERN} from '../../test/solveGateQuestion';

describe('1. Fresh install, first open', () => {
  beforeEach(() => renderApp());

  test('shows the empty state', () => {
    expect(screen.getByText('Ask a grown-up to add you')).toBeOnTheScreen();
  });

  test('offers the parent button and the lock button, and no game', () => {
    const labels = screen
      .getAllByRole('button')
      .map(button => button.props.accessibilityLabel);

    expect(labels).toEqual(['Add a child', 'Grown-ups']);
  });

  test.each(['Add a child', 'Grown-ups'])(
    '"%s" opens the gate',
    async label => {
      await pressButton(label);

      expect(screen.getByText(GATE_QUESTION_PATTERN)).toBeOnTheScreen();
    },
  );
});
