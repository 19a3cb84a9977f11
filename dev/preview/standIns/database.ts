import type { DatabaseProvider, SqlRow } from '../../../src/platform/database';
import type { DatabaseCommand } from './database.worker';

/** SQLite compiled to WebAssembly. It runs in a worker and keeps its files across reloads. */
export function createDatabaseProvider(): DatabaseProvider {
  const worker = new Worker(new URL('./database.worker.ts', import.meta.url), { type: 'module' });

  function sendCommand(command: DatabaseCommand): Promise<SqlRow[]> {
    return new Promise((resolve, reject) => {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = ({ data }: MessageEvent<SqlRow[] | Error>) => {
        port1.close();
        return data instanceof Error ? reject(data) : resolve(data);
      };
      worker.postMessage(command, [port2]);
    });
  }

  return {
    async open(name) {
      await sendCommand({ type: 'open', name });
      return {
        query: statement => sendCommand({ type: 'query', name, statement }),
        async executeTransaction(statements) {
          await sendCommand({ type: 'transaction', name, statements });
        },
      };
    },
    async delete(name) {
      await sendCommand({ type: 'delete', name });
    },
  };
}
