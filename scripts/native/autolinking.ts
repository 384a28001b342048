import {relative} from 'node:path';
import {uniqBy} from 'es-toolkit';
import {globSync} from 'tinyglobby';
import packageJson from '../../package.json';
import type {Platform} from './platforms';
import {readFiles, type ProjectFiles} from './projectFiles';
import {runCommand} from './runCommand';

export interface Library {
  name: string;
  /** Relative to the repository root. */
  directory: string;
}

function runAutolinking<Output>(command: string, platform: Platform): Output {
  return JSON.parse(
    runCommand('node_modules/.bin/expo-modules-autolinking', [
      command,
      '--json',
      '--platform',
      platform,
    ]),
  );
}

/** Returns the React Native libraries and Expo modules that a build links. */
export function listLinkedLibraries(platform: Platform): Library[] {
  const {dependencies} = runAutolinking<{
    dependencies: Record<string, {root: string}>;
  }>('react-native-config', platform);
  const expoModules = runAutolinking<Record<string, {path: string}>>(
    'search',
    platform,
  );
  const libraries = [
    ...Object.entries(dependencies).map(([name, {root}]) => ({
      name,
      directory: relative('.', root),
    })),
    ...Object.entries(expoModules).map(([name, {path}]) => ({
      name,
      directory: relative('.', path),
    })),
  ];
  return uniqBy(libraries, library => library.name);
}

/** Returns the dependencies in package.json that contain native code. */
export function listNativeDependencies(): string[] {
  return Object.keys(packageJson.dependencies).filter(
    name => globSync(`node_modules/${name}/android/build.gradle*`).length > 0,
  );
}

/** Reads the Android manifests and iOS privacy manifests of the libraries. */
export function readLibraryManifests(libraries: Library[]): ProjectFiles {
  return readFiles(
    libraries.flatMap(({directory}) => [
      `${directory}/android/src/{main,release}/AndroidManifest*.xml`,
      `${directory}/{apple,ios}/**/*.xcprivacy`,
    ]),
  );
}
