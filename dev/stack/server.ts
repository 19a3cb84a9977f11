import type { MailInbox } from './mailInbox';
import { STOWLINE_PATH } from './paths';
import { getLocalUrl, LOOPBACK_ADDRESS } from './ports';
import { type Environment, type RunningProcess, startProcess } from './processes';

interface EnvironmentOptions {
  databaseUrl: string;
  mediaDirectory: string;
  port: number;
  inbox: MailInbox;
}

/** Returns a development value for each setting that the server requires. */
export function createServerEnvironment(options: EnvironmentOptions): Environment {
  return {
    DATABASE_URL: options.databaseUrl,
    SESSION_SECRET: 'for-development-only-never-use-in-production',
    MEDIA_DIRECTORY: options.mediaDirectory,
    PUBLIC_URL: getLocalUrl(options.port),
    SMTP_HOST: LOOPBACK_ADDRESS,
    SMTP_PORT: String(options.inbox.smtpPort),
    SMTP_SECURITY: 'none',
    MAIL_FROM: 'Stowline <stowline@example.com>',
  };
}

interface ServerOptions {
  port: number;
  host?: string;
  workerCount?: number;
  environment: Environment;
  onOutputLine(line: string): void;
}

export function startServer(options: ServerOptions): Promise<RunningProcess> {
  const { port, host = LOOPBACK_ADDRESS, workerCount = 1, environment, onOutputLine } = options;
  return startProcess({
    name: 'server',
    command: STOWLINE_PATH,
    args: ['serve', '--host', host, '--port', String(port), '--workers', String(workerCount)],
    environment,
    healthUrl: `${getLocalUrl(port)}/health`,
    onOutputLine,
  });
}
