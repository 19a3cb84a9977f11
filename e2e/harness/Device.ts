import { expect, type Locator, type Page, type WebSocket } from '@playwright/test';
import type { DeviceSwitches } from '../../dev/preview/device';
import { STORAGE_PREFIX } from '../../dev/preview/standIns/storage';
import type { RootStackParameters } from '../../src/navigation/routes';
import type { PushMessage } from '../../src/platform/push';

export interface SharedFile {
  name: string;
  content: Buffer;
}

interface PhotoFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** One phone or tablet: the preview in a browser context of its own. */
export class Device {
  /** The latest socket that the server has answered. Its first frame is `ready`. */
  private liveSocket: WebSocket | undefined;

  constructor(
    readonly page: Page,
    private readonly serverUrl: string,
  ) {
    page.on('websocket', socket =>
      socket.once('framereceived', () => {
        this.liveSocket = socket;
      }),
    );
  }

  /** Scans with the camera if it runs, else with the hardware scanner, once either listens. */
  async scan(value: string): Promise<void> {
    await this.page.waitForFunction(text => window.previewDevice.scanBarcode(text), value);
  }

  /** Sends the key presses of a keyboard-wedge scanner. */
  async typeWedgeScan(value: string): Promise<void> {
    await this.page.waitForFunction(() => window.previewDevice.hardwareScans.hasListeners());
    await this.page.keyboard.type(`${value}\n`);
  }

  setOffline(isOffline: boolean): Promise<void> {
    return this.setSwitches({ isOffline });
  }

  setCameraAllowed(isCameraAllowed: boolean): Promise<void> {
    return this.setSwitches({ isCameraAllowed });
  }

  /** Uses up the key-value storage's quota, so that any write that needs more space fails. */
  async fillStorage(): Promise<void> {
    await this.page.evaluate(() => {
      for (let length = 2 ** 23; length >= 1; length /= 2) {
        try {
          localStorage.setItem(`filler-${length}`, 'x'.repeat(length));
        } catch {
          // This length exceeds the remaining quota; the next one may fit.
        }
      }
    });
  }

  /** Makes the key-value storage throw on every read, from the next restart on. */
  async failStorageReads(): Promise<void> {
    await this.page.addInitScript(prefix => {
      const { getItem } = Storage.prototype;
      Storage.prototype.getItem = function readItem(key) {
        if (key.startsWith(prefix)) {
          throw new Error(`The test refused to read ${key}`);
        }
        return getItem.call(this, key);
      };
    }, STORAGE_PREFIX);
  }

  /** A cold start: memory is lost, while storage and the switches are kept. */
  async restart(): Promise<void> {
    await this.page.reload();
    await this.waitForLaunch();
  }

  async waitForLaunch(): Promise<void> {
    await expect(this.page.locator('#launch-screen')).toHaveCount(0);
  }

  /** An event from before this point is never delivered, so it shows no banner. */
  async waitForLiveConnection(): Promise<void> {
    await expect.poll(() => this.liveSocket?.isClosed()).toBe(false);
  }

  /** Waits for the requests that run without a screen, such as that of the saved order list. */
  waitForQueries(): Promise<void> {
    return this.page.evaluate(() => window.appShortcuts.waitForQueries());
  }

  /** Opens a route of src/navigation/routes.ts directly. */
  async navigate(name: keyof RootStackParameters, params?: object): Promise<void> {
    await this.page.waitForFunction(() => window.appShortcuts.navigationRef.isReady());
    await this.page.evaluate(
      payload => window.appShortcuts.navigationRef.dispatch({ type: 'NAVIGATE', payload }),
      { name, params },
    );
  }

  async openLink(url: string): Promise<void> {
    await this.page.evaluate(link => window.previewDevice.links.emit(link), url);
  }

  async sendPush(message: PushMessage): Promise<void> {
    await this.page.evaluate(push => window.previewDevice.pushMessages.emit(push), message);
  }

  /** Presses `button`, which opens the image picker, and picks `files` in it. */
  async pickPhotos(button: Locator, files: PhotoFile[]): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), button.click()]);
    await chooser.setFiles(files);
  }

  /** Returns the file in the open share sheet. A PDF made on the device holds its HTML. */
  async readSharedFile(): Promise<SharedFile> {
    const sheet = this.page.getByRole('dialog', { name: 'Share' });
    const bytes = await sheet.getByRole('link').evaluate(async (link: HTMLAnchorElement) => {
      const response = await fetch(link.href);
      return [...new Uint8Array(await response.arrayBuffer())];
    });
    return {
      name: await sheet.locator('.shared-file-name').innerText(),
      content: Buffer.from(bytes),
    };
  }

  /** Prints the HTML in the open share sheet to a PDF, as the phone's web view does. */
  async printSharedFile(): Promise<Buffer> {
    const { content } = await this.readSharedFile();
    const printPage = await this.page.context().newPage();
    await printPage.setContent(content.toString());
    const pdf = await printPage.pdf({ preferCSSPageSize: true, printBackground: true });
    await printPage.close();
    return pdf;
  }

  /** Leaves the API requests whose path matches unanswered, which shows loading states. */
  async holdRequests(path: RegExp): Promise<void> {
    await this.page.route(this.matchApiPath(path), () => {});
  }

  /** Answers the API requests whose path matches with a server error. */
  async failRequests(path: RegExp): Promise<void> {
    await this.page.route(this.matchApiPath(path), route =>
      route.fulfill({
        status: 500,
        json: { code: 'internal_error', message: 'The test refused this request', details: {} },
      }),
    );
  }

  /** Ends the effect of `holdRequests` and `failRequests` for later requests. */
  restoreRequests(): Promise<void> {
    return this.page.unrouteAll({ behavior: 'ignoreErrors' });
  }

  private matchApiPath(path: RegExp): (url: URL) => boolean {
    return url => url.origin === this.serverUrl && path.test(url.pathname);
  }

  private setSwitches(changes: Partial<DeviceSwitches>): Promise<void> {
    return this.page.evaluate(switches => window.previewDevice.setSwitches(switches), changes);
  }
}
