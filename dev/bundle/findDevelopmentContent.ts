import path from 'node:path';
import { PROJECT_DIRECTORY } from '../stack/paths';

const DEVELOPMENT_FILE_PATTERN = /^(dev|e2e|benchmarks)\/|^src\/.*\.test\.tsx?$/;
/** Every seeded and generated account has an address at a subdomain of example.com. */
const TEST_LOGIN_PATTERN = /[\w.+-]{1,64}@[\w-]+\.example\.com/g;

interface Bundle {
  code: string;
  /** The `sources` of the bundle's source map. */
  sourcePaths: string[];
}

/** Returns the development files and test logins that `bundle` contains. */
export function findDevelopmentContent({ code, sourcePaths }: Bundle): string[] {
  const files = sourcePaths
    .map(sourcePath => path.relative(PROJECT_DIRECTORY, sourcePath).replaceAll(path.sep, '/'))
    .filter(relativePath => DEVELOPMENT_FILE_PATTERN.test(relativePath));
  return [...files, ...new Set(code.match(TEST_LOGIN_PATTERN))];
}
