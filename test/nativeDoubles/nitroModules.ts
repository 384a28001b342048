// Replaces react-native-nitro-modules, so that the JavaScript of nitro-sound
// and nitro-sqlite runs unchanged.
import {HybridSound} from './hybridSound';
import {hybridSqlite} from './hybridSqlite';

const FACTORIES = {
  Sound: () => new HybridSound(),
  NitroSQLite: () => hybridSqlite,
  NitroSQLiteOnLoad: () => ({init() {}}),
};

export const NitroModules = {createHybridObject: name => FACTORIES[name]()};
