import { existsSync } from 'node:fs';
import { engines } from '../../package.json';
import { STOWLINE_PATH } from './paths';

const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements.lock -e server';

/** Throws an error of one line for the first thing missing. prepare_database.py checks PostgreSQL. */
export function checkPrerequisites(): void {
  const minimumVersion = engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(minimumVersion, 'en', { numeric: true }) < 0) {
    throw new Error(
      `Stowline needs Node ${minimumVersion} or later, and this is ${process.versions.node}.`,
    );
  }
  if (!existsSync(STOWLINE_PATH)) {
    throw new Error(
      `The server's packages are missing. With Python 3.11 or later, run: ${INSTALL_COMMAND}`,
    );
  }
}
