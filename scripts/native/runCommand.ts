import {spawnSync} from 'node:child_process';
import {mkdirSync, rmSync} from 'node:fs';

/** Returns stdout. Throws with the command's output when it fails. */
export function runCommand(executable: string, args: string[]): string {
  const {error, status, stdout, stderr} = spawnSync(executable, args, {
    encoding: 'utf8',
  });
  if (error) {
    throw error;
  }
  if (status !== 0) {
    throw new Error(
      `${executable} ${args.join(' ')} exited with status ${status}\n${stdout}${stderr}`,
    );
  }
  return stdout;
}

/** Returns the path of an empty directory for the files of one command. */
export function createOutputDirectory(name: string): string {
  const outputDirectory = `output/native/${name}`;
  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});
  return outputDirectory;
}
