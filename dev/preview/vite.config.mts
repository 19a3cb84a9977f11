import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import tailwindcss from 'tailwindcss';
import { defineConfig, type Plugin } from 'vite';

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];
// React Native libraries ship their browser code in .web.* files.
const EXTENSIONS = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];
const WORKLET_LIBRARIES =
  /node_modules\/react-native-(drawer-layout|gesture-handler|keyboard-controller|reanimated|worklets)\//;
const WORKLET_USAGE = /worklet|react-native-(reanimated|gesture-handler|keyboard-controller)/;

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

/** Without the worklets Babel plugin, animations silently do not run. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: /\.[jt]sx?$/, code: WORKLET_USAGE },
      async handler(code, filename) {
        if (filename.includes('/node_modules/') && !WORKLET_LIBRARIES.test(filename)) {
          return null;
        }
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'],
          },
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

export default defineConfig(({ mode }) => {
  const define = { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' };
  const jsx = { runtime: 'automatic', importSource: 'nativewind' } as const;
  const moduleTypes = { '.js': 'jsx' } as const;
  return {
    root: resolvePath('.'),
    cacheDir: resolvePath('../../node_modules/.vite'),
    define,
    plugins: [createWorkletsPlugin()],
    resolve: {
      extensions: EXTENSIONS,
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    },
    oxc: { jsx },
    css: { postcss: { plugins: [tailwindcss(resolvePath('../../tailwind.config.js'))] } },
    optimizeDeps: {
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes,
        transform: { define },
        plugins: [createWorkletsPlugin()],
      },
    },
    build: {
      // The build serves the tests, whose stack traces should be readable.
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: { moduleTypes },
    },
    worker: { format: 'es' },
  };
});
