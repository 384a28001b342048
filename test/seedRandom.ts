import fc from 'fast-check';
import seedrandom from 'seedrandom';

fc.configureGlobal({seed: 1});

beforeEach(() => {
  seedrandom('akuru-dhoni', {global: true});
});
