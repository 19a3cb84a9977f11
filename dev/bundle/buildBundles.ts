// `npm run bundle`: builds and checks the JavaScript of both release builds. It needs no SDK.

import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../stack/paths';
import { findDevelopmentContent } from './findDevelopmentContent';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/bundles');
const REACT_NATIVE_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/.bin/react-native');
const HERMESC_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function runCommand(command: string, args: string[]): void {
  execFileSync(command, args, { cwd: PROJECT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] });
}

function buildBundle(platform: string): void {
  const platformDirectory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(platformDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  mkdirSync(platformDirectory, { recursive: true });

  // As in the Gradle and Xcode builds, hermesc does the minifier's work.
  runCommand(REACT_NATIVE_PATH, [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${platformDirectory}`,
  ]);

  const developmentContent = findDevelopmentContent({
    code: readFileSync(bundlePath, 'utf8'),
    sourcePaths: JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources,
  });
  if (developmentContent.length > 0) {
    throw new Error(`The ${platform} bundle must not contain: ${developmentContent.join(', ')}`);
  }

  runCommand(HERMESC_PATH, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${path.relative(PROJECT_DIRECTORY, bytecodePath)}: ${megabytes} MB`);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
buildBundle('android');
buildBundle('ios');
