import which from 'which';

export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: ['--use-fake-device-for-media-stream'],
};
