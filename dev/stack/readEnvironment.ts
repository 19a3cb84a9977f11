import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { PROJECT_DIRECTORY } from './paths';
import type { Environment } from './processes';

/** Returns the variables of .env, if it exists, overlaid with those of the shell. */
export function readEnvironment(): Environment {
  const filePath = path.join(PROJECT_DIRECTORY, '.env');
  const fileVariables = existsSync(filePath) ? parseEnv(readFileSync(filePath, 'utf8')) : {};
  return { ...fileVariables, ...process.env };
}
