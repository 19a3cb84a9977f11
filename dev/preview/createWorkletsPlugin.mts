import { transformAsync } from '@babel/core';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { Plugin } from 'vite';

const WORKLET_LIBRARIES =
  /node_modules\/react-native-(drawer-layout|gesture-handler|keyboard-controller|reanimated|worklets)\//;
const WORKLET_USAGE = /worklet|react-native-(reanimated|gesture-handler|keyboard-controller)/;

const pluginVersion: string = createRequire(import.meta.url)(
  'react-native-worklets/package.json',
).version;

async function compileWorklets(code: string, filename: string): Promise<string> {
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    retainLines: true,
    parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'] },
    plugins: ['react-native-worklets/plugin'],
  });
  return result?.code ?? code;
}

/**
 * Without the worklets Babel plugin, animations silently do not run. It takes most of a build's
 * time, so its output is cached.
 */
export function createWorkletsPlugin(cacheDirectory: string): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: /\.[jt]sx?$/, code: WORKLET_USAGE },
      async handler(code, filename) {
        if (filename.includes('/node_modules/') && !WORKLET_LIBRARIES.test(filename)) {
          return null;
        }
        const inputs = JSON.stringify([pluginVersion, process.env.NODE_ENV, filename, code]);
        const cachePath = path.join(
          cacheDirectory,
          createHash('sha256').update(inputs).digest('hex'),
        );
        if (!existsSync(cachePath)) {
          mkdirSync(cacheDirectory, { recursive: true });
          writeFileSync(cachePath, await compileWorklets(code, filename));
        }
        return { code: readFileSync(cachePath, 'utf8'), map: null };
      },
    },
  };
}
