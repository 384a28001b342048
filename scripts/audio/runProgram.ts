import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

const execFileAsync = promisify(execFile);

/** Runs an external program and returns what it wrote to stderr. */
export async function runProgram(
  program: string,
  programArguments: string[],
): Promise<string> {
  try {
    return (await execFileAsync(program, programArguments)).stderr;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
      throw new Error(
        `"${program}" is not on PATH; docs/content.md lists the required programs`,
      );
    }
    throw error;
  }
}

/** `effects` is a SoX effect chain. A fixed seed and no dither make it repeatable. */
export async function runSox(
  fileArguments: string[],
  effects: string,
): Promise<void> {
  await runProgram('sox', [
    '-R',
    '-D',
    ...fileArguments,
    ...effects.split(' '),
  ]);
}

/** Passes `inputPath` through an FFmpeg filter chain and returns the log. */
export function runFfmpeg(
  inputPath: string,
  filters: string[],
  outputArguments: string[],
): Promise<string> {
  return runProgram('ffmpeg', [
    ...['-hide_banner', '-nostdin', '-y'],
    ...['-i', inputPath],
    ...['-af', filters.join(',')],
    ...outputArguments,
  ]);
}
