import { existsSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from './paths';

/** Adds the values of .env, if it exists, to `process.env`. Variables already set keep theirs. */
export function loadEnvironmentFile(): void {
  const filePath = path.join(PROJECT_DIRECTORY, '.env');
  if (existsSync(filePath)) {
    process.loadEnvFile(filePath);
  }
}
