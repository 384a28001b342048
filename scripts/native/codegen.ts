import {readFileSync} from 'node:fs';
import {basename} from 'node:path';
import {globSync} from 'tinyglobby';
import type {Library} from './autolinking';
import type {Platform} from './platforms';
import {createOutputDirectory, runCommand} from './runCommand';

/** Returns codegenConfig.name of each library that has one. */
export function listSpecNames(libraries: Library[]): string[] {
  return libraries.flatMap(({directory}) => {
    const {codegenConfig} = JSON.parse(
      readFileSync(`${directory}/package.json`, 'utf8'),
    );
    return codegenConfig ? [codegenConfig.name] : [];
  });
}

/** Returns the file names of the generated headers. */
export function runCodegen(platform: Platform): string[] {
  const outputDirectory = createOutputDirectory(`${platform}-codegen`);
  runCommand(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  return globSync(`${outputDirectory}/**/*.h`).map(path => basename(path));
}
