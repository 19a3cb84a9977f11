import path from 'node:path';
import { PROJECT_DIRECTORY } from '../stack/paths';
import { findDevelopmentContent } from './findDevelopmentContent';

function findInFiles(...files: string[]): string[] {
  const sourcePaths = files.map(file => path.join(PROJECT_DIRECTORY, file));
  return findDevelopmentContent({ code: '', sourcePaths });
}

describe('findDevelopmentContent', () => {
  it.each(['dev/testing/factories.ts', 'src/domain/money.test.ts'])('finds %s', file => {
    expect(findInFiles('src/App.tsx', file)).toEqual([file]);
  });

  it("accepts a library's own dev directory", () => {
    expect(findInFiles('node_modules/library/dev/index.js')).toEqual([]);
  });

  it('finds a test login', () => {
    const code = 'var email="buyer@halcyon.example.com";';

    expect(findDevelopmentContent({ code, sourcePaths: [] })).toEqual([
      'buyer@halcyon.example.com',
    ]);
  });
});
