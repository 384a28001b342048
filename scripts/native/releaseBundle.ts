import {readFileSync} from 'node:fs';
import {globSync} from 'tinyglobby';
import type {Platform} from './platforms';
import {createOutputDirectory, runCommand} from './runCommand';

export interface ReleaseBundle {
  /** Source file of each module, relative to the repository root. */
  modulePaths: string[];
  bytecodePath: string;
  /** The images and clips that Metro copied for the app package. */
  assetPaths: string[];
}

const HERMESC_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;
// The defaults of the React Native Gradle plugin and react-native-xcode.sh.
const HERMESC_FLAGS = {android: ['-O', '-output-source-map'], ios: ['-O']};

function readModulePaths(sourceMapPath: string): string[] {
  const sourceMap: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sourceMap.sources.map(source => source.replace(/^\//, ''));
}

/** Runs Metro and the Hermes compiler, as a release build does. */
export function buildReleaseBundle(platform: Platform): ReleaseBundle {
  const outputDirectory = createOutputDirectory(`${platform}-bundle`);
  const bundlePath = `${outputDirectory}/index.bundle`;
  const sourceMapPath = `${outputDirectory}/index.map`;
  const bytecodePath = `${outputDirectory}/index.hbc`;
  const assetsDirectory = `${outputDirectory}/resources`;

  runCommand('node_modules/.bin/expo', [
    'export:embed',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${assetsDirectory}`,
  ]);
  runCommand(HERMESC_PATH, [
    '-w',
    ...HERMESC_FLAGS[platform],
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  return {
    modulePaths: readModulePaths(sourceMapPath),
    bytecodePath,
    assetPaths: globSync(`${assetsDirectory}/**`),
  };
}
