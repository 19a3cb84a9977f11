import { test as base, expect } from '@playwright/test';
import {
  createSeededWarehouse,
  createWarehouse,
  type Warehouse,
  type WarehouseDefinition,
} from '../../dev/fixtures/warehouse';
import type { DeviceSizeName } from '../../dev/preview/deviceSizes';
import { fetchMessages, getSignInCode } from '../../dev/stack/inboxClient';
import type { Device } from './Device';
import type { StackAddresses } from './globalSetup';
import { type DeviceOptions, launchDevice } from './launchDevice';
import { watchConsole } from './watchConsole';

export { expect };

export interface Fixtures {
  backend: StackAddresses;
  sizeName: DeviceSizeName;
  /** The test fails unless this is empty at its end. */
  consoleProblems: string[];
  createWarehouse(definition?: WarehouseDefinition): Promise<Warehouse>;
  /** This test's own copy of the development seed. */
  seed: Warehouse;
  openDevice(options?: DeviceOptions): Promise<Device>;
  /** Waits for a sign-in code sent to `email`, and returns the latest. */
  readSignInCode(email: string): Promise<string>;
}

export const test = base.extend<Fixtures>({
  backend: ({}, provide) => provide(JSON.parse(process.env.STACK_ADDRESSES ?? '')),
  sizeName: ({}, provide, { project }) => provide(project.name as DeviceSizeName),

  async consoleProblems({}, provide) {
    const problems: string[] = [];
    await provide(problems);
    expect(problems, 'errors and warnings in the browser console').toEqual([]);
  },

  // Playwright's own `page` is for the server's web console.
  baseURL: ({ backend }, provide) => provide(backend.serverUrl),
  async context({ context, backend, consoleProblems }, provide) {
    watchConsole(context, backend.serverUrl, consoleProblems);
    await provide(context);
  },

  createWarehouse: ({ backend }, provide) =>
    provide(definition => createWarehouse(backend, definition)),
  seed: async ({ backend }, provide) => provide(await createSeededWarehouse(backend)),

  async openDevice({ browser, backend, sizeName, consoleProblems }, provide) {
    await provide(options =>
      launchDevice({ browser, backend, sizeName, consoleProblems }, options),
    );
    await Promise.all(browser.contexts().map(context => context.close()));
  },

  readSignInCode: ({ backend }, provide) =>
    provide(async email => {
      let code = '';
      await expect(async () => {
        const messages = await fetchMessages(backend.inboxUrl);
        const ownMessages = messages.filter(message => message.recipients.includes(email));
        code = ownMessages.map(getSignInCode).find(Boolean) ?? '';
        expect(code, `the sign-in code of ${email}`).not.toBe('');
      }).toPass({ timeout: 15_000 });
      return code;
    }),
});
