import {runCommand} from '../../../scripts/native/runCommand';

test('returns stdout', () => {
  expect(runCommand(process.execPath, ['--print', 'String(1 + 1)'])).toBe(
    '2\n',
  );
});

test('throws with the status and the output of a failed command', () => {
  const script = 'console.error(String(6 * 7)); process.exit(3)';

  expect(() => runCommand(process.execPath, ['--eval', script])).toThrow(
    'status 3\n42',
  );
});
