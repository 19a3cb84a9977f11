// `npm run dev`: starts the server, Metro, the browser preview and the stand-ins they need.

import { execFile } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';
import { type Samples, SIGN_ON_PATH } from './preview/settings';
import { checkPrerequisites } from './stack/checkPrerequisites';
import { createCleanupStack } from './stack/createCleanupStack';
import { startMailInbox } from './stack/mailInbox';
import { PROJECT_DIRECTORY, PYTHON_PATH } from './stack/paths';
import { findFreePort, getLocalUrl, isPortFree } from './stack/ports';
import { createLinePrinter, printSummary } from './stack/print';
import { type Environment, type RunningProcess, startProcess } from './stack/processes';
import { readEnvironment } from './stack/readEnvironment';
import { createServerEnvironment, startServer } from './stack/server';

const STOP_SIGNALS = ['SIGHUP', 'SIGINT', 'SIGTERM'];

const cleanup = createCleanupStack();

async function choosePort(variableName: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[variableName] || defaultPort);
  if (await isPortFree(port)) {
    return port;
  }
  const freePort = await findFreePort();
  console.log(`Port ${port} is in use, so ${variableName} is ${freePort} for this run.`);
  return freePort;
}

/** A variable from .env or the shell replaces the development value of the same name. */
function applyOverrides(defaults: Environment): Environment {
  return Object.fromEntries(
    Object.entries(defaults).map(([name, value]) => [name, process.env[name] || value]),
  );
}

async function prepareDatabase(environment: Environment): Promise<Samples> {
  const { stdout } = await promisify(execFile)(PYTHON_PATH, ['-m', 'dev.prepare_database'], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...environment },
  }).catch((error: Error & { stderr: string }) => {
    throw new Error(error.stderr.trim() || error.message);
  });
  return JSON.parse(stdout);
}

function startMetro(port: number): Promise<RunningProcess> {
  return startProcess({
    name: 'Metro bundler',
    command: path.join(PROJECT_DIRECTORY, 'node_modules/.bin/react-native'),
    args: ['start', '--port', String(port), '--no-interactive'],
    environment: {},
    healthUrl: `${getLocalUrl(port)}/status`,
    onOutputLine: createLinePrinter('metro', /error|warn|bundle/i),
  });
}

async function startStack(): Promise<RunningProcess[]> {
  // These load ES modules, which fails on a Node that checkPrerequisites refuses.
  const { startLivePreview } = await import('./stack/previewServer');
  const { startSignOnProvider } = await import('./stack/signOnProvider');

  const serverPort = await choosePort('SERVER_PORT', 8000);
  const signOnPort = await choosePort('SIGN_ON_PORT', 8001);
  const metroPort = await choosePort('METRO_PORT', 8081);
  const previewPort = await choosePort('PREVIEW_PORT', 5173);
  const serverUrl = getLocalUrl(serverPort);
  const previewUrl = getLocalUrl(previewPort);

  const printMail = createLinePrinter('mail');
  const inbox = cleanup.add(
    await startMailInbox(({ recipients, subject }) =>
      printMail(`To ${recipients.join(', ')}: ${subject}`),
    ),
  );
  const baseEnvironment = createServerEnvironment({
    databaseUrl: 'postgresql:///stowline_dev',
    mediaDirectory: path.join(PROJECT_DIRECTORY, '.data/media'),
    port: serverPort,
    inbox,
  });
  console.log('Preparing the database…');
  const samples = await prepareDatabase(applyOverrides(baseEnvironment));

  console.log('Starting the server, Metro and the preview…');
  const signOnProvider = cleanup.add(
    await startSignOnProvider({
      port: signOnPort,
      serverUrl: process.env.PUBLIC_URL || serverUrl,
      previewRedirectUrl: previewUrl + SIGN_ON_PATH,
      provisionedAccounts: samples.logins.map(login => ({ ...login, isEmailVerified: true })),
    }),
  );
  const environment = applyOverrides({
    ...baseEnvironment,
    ...signOnProvider.serverEnvironment,
    CORS_ORIGINS: JSON.stringify([previewUrl, `http://localhost:${previewPort}`]),
  });
  const settings = { serverUrl, samples };
  cleanup.add(await startLivePreview({ port: previewPort, inboxUrl: inbox.url, settings }));
  // Loopback unless asked otherwise, because the development SESSION_SECRET is public.
  const host = process.env.SERVER_HOST || undefined;
  const onOutputLine = createLinePrinter('server', /^(?!.*\bINFO\b)/);
  const server = cleanup.add(
    await startServer({ port: serverPort, host, environment, onOutputLine }),
  );
  const metro = cleanup.add(await startMetro(metroPort));

  printSummary({ previewUrl, serverPort, metroPort, logins: samples.logins });
  return [server, metro];
}

async function runUntilInterrupted(): Promise<void> {
  checkPrerequisites();
  Object.assign(process.env, readEnvironment());
  const interruption = Promise.race(STOP_SIGNALS.map(signal => once(process, signal)));
  const failure = startStack().then(async processes => {
    const name = await Promise.race(processes.map(child => child.exit.then(() => child.name)));
    throw new Error(`The ${name} stopped.`);
  });
  await Promise.race([interruption, failure]);
}

runUntilInterrupted()
  .catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  })
  .finally(async () => {
    await cleanup.stop();
    process.exit();
  });
