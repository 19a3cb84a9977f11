import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const PYTHON_PATH = path.join(PROJECT_DIRECTORY, 'server/.venv/bin/python');
export const STOWLINE_PATH = path.join(PROJECT_DIRECTORY, 'server/.venv/bin/stowline');
