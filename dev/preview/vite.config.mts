import { fileURLToPath } from 'node:url';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';
import { createWorkletsPlugin } from './createWorkletsPlugin.mts';

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];
// React Native libraries ship their browser code in .web.* files.
const EXTENSIONS = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

export default defineConfig(({ mode }) => {
  const define = { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' };
  const jsx = { runtime: 'automatic', importSource: 'nativewind' } as const;
  const moduleTypes = { '.js': 'jsx' } as const;
  const checks = { bundlerTimings: false, moduleLevelDirective: false };
  const workletsPlugin = createWorkletsPlugin(resolvePath('../../node_modules/.cache/worklets'));
  return {
    root: resolvePath('.'),
    cacheDir: resolvePath('../../node_modules/.vite'),
    define,
    plugins: [workletsPlugin],
    resolve: {
      extensions: EXTENSIONS,
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    },
    oxc: { jsx },
    css: { postcss: { plugins: [tailwindcss(resolvePath('../../tailwind.config.js'))] } },
    optimizeDeps: {
      // The dependency scan misses this import, and finding it later reloads the page.
      include: ['nativewind/jsx-dev-runtime'],
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes,
        transform: { define },
        plugins: [workletsPlugin],
      },
    },
    build: {
      // The build serves the tests, whose stack traces should be readable.
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        moduleTypes,
        checks,
      },
    },
    server: { warmup: { clientFiles: ['./main.ts', './startApp.tsx'] } },
    worker: { format: 'es', rolldownOptions: { checks } },
  };
});
