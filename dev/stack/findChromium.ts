import { existsSync } from 'node:fs';
import path from 'node:path';
import { readEnvironment } from './readEnvironment';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const commandPaths = COMMAND_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  );
  const chromiumPath =
    readEnvironment().CHROMIUM_PATH || [...commandPaths, ...MACOS_PATHS].find(existsSync);
  if (!chromiumPath) {
    throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return chromiumPath;
}
