import { networkInterfaces } from 'node:os';
import { styleText } from 'node:util';
import type { TestLogin } from '../preview/settings';
import { getLocalUrl } from './ports';

interface Summary {
  previewUrl: string;
  serverPort: number;
  metroPort: number;
  logins: TestLogin[];
}

/** Returns a function that prints the lines that match `filter`, each after the name of `source`. */
export function createLinePrinter(source: string, filter = /./): (line: string) => void {
  return line => {
    if (filter.test(line)) {
      console.log(`${styleText('dim', `[${source}]`)} ${line}`);
    }
  };
}

function findNetworkAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(address => address?.family === 'IPv4' && !address.internal)?.address;
}

function formatTable(rows: [string, string][]): string {
  const width = Math.max(...rows.map(([name]) => name.length));
  return rows.map(([name, value]) => `  ${name.padEnd(width)}  ${value}`).join('\n');
}

export function printSummary({ previewUrl, serverPort, metroPort, logins }: Summary): void {
  const serverUrl = getLocalUrl(serverPort);
  const networkAddress = process.env.SERVER_HOST && findNetworkAddress();
  const phoneHint = networkAddress ? ` (from a phone: http://${networkAddress}:${serverPort})` : '';
  const addressTable = formatTable([
    ['App preview', styleText(['bold', 'cyan'], previewUrl)],
    ['Console', `${serverUrl}/console`],
    ['API', serverUrl + phoneHint],
    ['Metro', getLocalUrl(metroPort)],
  ]);
  console.log(`
${styleText('bold', 'Stowline is running.')} Press Ctrl+C to stop it.

${addressTable}

${styleText('bold', 'Test logins.')} Each sign-in code appears here and in the preview's panel.

${formatTable(logins.map(({ email, description }) => [email, description]))}
`);
}
