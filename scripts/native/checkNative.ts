import {formatMegabytes, measureAppSize, type AppSize} from './appSize';
import {
  listLinkedLibraries,
  listNativeDependencies,
  readLibraryManifests,
  type Library,
} from './autolinking';
import {
  checkAppSize,
  checkBundledModules,
  checkResourceNames,
} from './checks/bundle';
import {checkAutolinking, checkCodegen} from './checks/linking';
import {listSpecNames, runCodegen} from './codegen';
import {PLATFORMS, type Platform} from './platforms';
import {PROJECT_CHECKS} from './projectChecks';
import {readProjectFiles} from './projectFiles';
import {buildReleaseBundle} from './releaseBundle';

/** Prints the outcome. A failure sets the exit code, and later checks run. */
async function runCheck(
  name: string,
  check: () => void | Promise<void>,
): Promise<void> {
  try {
    await check();
    console.log(`pass  ${name}`);
  } catch (error) {
    console.error(`FAIL  ${name}: ${(error as Error).message}`);
    process.exitCode = 1;
  }
}

function printAppSize(platform: Platform, size: AppSize): void {
  console.log(
    `      ${platform}: bytecode ${formatMegabytes(size.bytecodeBytes)}`,
    `+ images and audio ${formatMegabytes(size.assetBytes)}`,
    `+ fonts ${formatMegabytes(size.fontBytes)}`,
    `= ${formatMegabytes(size.totalBytes)}`,
  );
}

async function runProjectChecks(libraries: Library[]): Promise<void> {
  const files = new Map([
    ...readProjectFiles(),
    ...readLibraryManifests(libraries),
  ]);
  for (const [name, check] of Object.entries(PROJECT_CHECKS)) {
    await runCheck(name, () => check(files));
  }
}

async function runLinkingChecks(
  platform: Platform,
  libraries: Library[],
): Promise<void> {
  const linkedNames = libraries.map(library => library.name);
  await runCheck(`${platform} autolinking`, () =>
    checkAutolinking(linkedNames, listNativeDependencies()),
  );
  await runCheck(`${platform} codegen`, () =>
    checkCodegen(runCodegen(platform), listSpecNames(libraries)),
  );
}

async function runBundleChecks(platform: Platform): Promise<void> {
  const bundle = buildReleaseBundle(platform);
  const size = measureAppSize(bundle);
  await runCheck(`${platform} bundled modules`, () =>
    checkBundledModules(bundle.modulePaths),
  );
  // Android's output has already merged colliding files; iOS keeps their names.
  if (platform === 'ios') {
    await runCheck('Android resource names', () =>
      checkResourceNames(bundle.assetPaths),
    );
  }
  await runCheck(`${platform} size`, () => checkAppSize(size.totalBytes));
  printAppSize(platform, size);
}

async function checkNative(): Promise<void> {
  const libraries = {
    android: listLinkedLibraries('android'),
    ios: listLinkedLibraries('ios'),
  };
  await runProjectChecks([...libraries.android, ...libraries.ios]);
  for (const platform of PLATFORMS) {
    await runLinkingChecks(platform, libraries[platform]);
    await runBundleChecks(platform);
  }
}

checkNative();
