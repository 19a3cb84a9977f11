import { open } from '@op-engineering/op-sqlite';
import { databases } from './databases';

jest.mock('@op-engineering/op-sqlite', () => ({
  open: jest.fn(() => ({
    delete: jest.fn(),
    executeBatch: jest.fn(async (commands: unknown[]) => {
      if (commands.length === 0) {
        throw new Error('No SQL commands provided');
      }
    }),
  })),
}));

beforeEach(() => jest.mocked(open).mockClear());

describe('databases', () => {
  it('accepts a transaction with no statements', async () => {
    const database = await databases.open('empty');

    await expect(database.executeTransaction([])).resolves.toBeUndefined();
  });

  it('keeps one connection to a database', async () => {
    await databases.open('shared');
    await databases.open('shared');

    expect(open).toHaveBeenCalledTimes(1);
  });

  it('opens a new connection after a deletion', async () => {
    await databases.open('deleted');
    await databases.delete('deleted');
    await databases.open('deleted');

    expect(open).toHaveBeenCalledTimes(2);
  });
});
