import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { type Connect, createServer, type InlineConfig, preview } from 'vite';
import { INBOX_PATH, type PreviewSettings, SETTINGS_PATH } from '../preview/settings';
import { PROJECT_DIRECTORY } from './paths';
import { LOOPBACK_ADDRESS } from './ports';

const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/preview');
const CONFIG_PATH = path.join(PROJECT_DIRECTORY, 'dev/preview/vite.config.mts');
const VITE_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/.bin/vite');
const DIGEST_PATH = path.join(BUILD_DIRECTORY, 'sources.sha256');
const SOURCE_DIRECTORIES = ['assets', 'src', 'dev/preview'];
const SOURCE_FILES = [
  'dev/stack/inboxClient.ts',
  'global.css',
  'package-lock.json',
  'tailwind.config.js',
];

const BASE_CONFIG: InlineConfig = {
  configFile: CONFIG_PATH,
  logLevel: 'warn',
  clearScreen: false,
  build: { outDir: BUILD_DIRECTORY },
};

interface PreviewOptions {
  port: number;
  /** Only the panel reads the inbox. */
  inboxUrl?: string;
  settings: PreviewSettings;
}

function createServerConfig({ port, inboxUrl, settings }: PreviewOptions): InlineConfig {
  function serveSettings({ middlewares }: { middlewares: Connect.Server }): void {
    middlewares.use(SETTINGS_PATH, (_request, response) => response.end(JSON.stringify(settings)));
  }
  const proxy = inboxUrl ? { [INBOX_PATH]: inboxUrl } : undefined;
  const server = { host: LOOPBACK_ADDRESS, port, strictPort: true, proxy };
  return {
    ...BASE_CONFIG,
    plugins: [
      { name: 'settings', configureServer: serveSettings, configurePreviewServer: serveSettings },
    ],
    server,
    preview: server,
  };
}

function calculateSourceDigest(): string {
  const directoryFiles = SOURCE_DIRECTORIES.flatMap(directory =>
    readdirSync(path.join(PROJECT_DIRECTORY, directory), { recursive: true, withFileTypes: true }),
  )
    .filter(entry => entry.isFile() && !entry.name.includes('.test.'))
    .map(entry => path.join(entry.parentPath, entry.name));
  const hash = createHash('sha256');
  for (const file of [...SOURCE_FILES, ...directoryFiles.sort()]) {
    hash.update(file).update(readFileSync(path.resolve(PROJECT_DIRECTORY, file)));
  }
  return hash.digest('hex');
}

/** Runs in its own process: tsx rewrites the helper functions that Vite copies into a bundle. */
function buildPreview(): void {
  const options = ['--config', CONFIG_PATH, '--outDir', BUILD_DIRECTORY, '--logLevel', 'warn'];
  execFileSync(VITE_PATH, ['build', '--emptyOutDir', ...options], { stdio: 'inherit' });
}

/** Serves the sources, and reloads the page when they change. */
export async function startLivePreview(options: PreviewOptions) {
  const server = await createServer(createServerConfig(options));
  await server.listen();
  return { stop: () => server.close() };
}

/** Serves a build, which loads much faster in a new browser context. An unchanged one is reused. */
export async function startBuiltPreview(options: PreviewOptions) {
  const digest = calculateSourceDigest();
  if (!existsSync(DIGEST_PATH) || readFileSync(DIGEST_PATH, 'utf8') !== digest) {
    buildPreview();
    writeFileSync(DIGEST_PATH, digest);
  }
  const server = await preview(createServerConfig(options));
  return { stop: () => server.close() };
}
