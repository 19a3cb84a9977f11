import type { Browser } from '@playwright/test';
import type { TestUser } from '../../dev/fixtures/warehouse';
import { DEVICE_SIZES, type DeviceSizeName } from '../../dev/preview/deviceSizes';
import { Device } from './Device';
import type { StackAddresses } from './globalSetup';
import { watchConsole } from './watchConsole';

export interface DeviceOptions {
  /** Without a user, the device shows the sign-in screen. */
  user?: TestUser;
  /** The main site by default, with its catalog synced. Null stops at the site selector. */
  site?: { id: string } | null;
  isCameraAllowed?: boolean;
  /** The `stowline://` link that starts the app. */
  launchUrl?: string;
  /** Runs before the app sends its first request for `user`. */
  beforeSignIn?(device: Device): Promise<void>;
}

interface LaunchDependencies {
  browser: Browser;
  backend: StackAddresses;
  sizeName: DeviceSizeName;
  consoleProblems: string[];
}

export async function launchDevice(
  { browser, backend, sizeName, consoleProblems }: LaunchDependencies,
  { user, site, isCameraAllowed = true, launchUrl, beforeSignIn }: DeviceOptions = {},
): Promise<Device> {
  const context = await browser.newContext({ permissions: ['clipboard-read', 'clipboard-write'] });
  watchConsole(context, backend.serverUrl, consoleProblems);
  const page = await context.newPage();
  const device = new Device(page, backend.serverUrl);

  const { systemBars, fontScale } = DEVICE_SIZES[sizeName];
  const appUrl = `${backend.previewUrl}/?systemBars=${systemBars}&fontScale=${fontScale}`;
  await page.goto(appUrl);
  await device.waitForLaunch();
  await device.setCameraAllowed(isCameraAllowed);

  await beforeSignIn?.(device);
  if (user) {
    const siteId = site === null ? null : (site?.id ?? user.mainSiteId);
    await page.evaluate(request => window.appShortcuts.signIn(request.session, request.siteId), {
      session: user.session,
      siteId,
    });
  }
  if (launchUrl) {
    await page.goto(`${appUrl}&link=${encodeURIComponent(launchUrl)}`);
    await device.waitForLaunch();
  }
  return device;
}
