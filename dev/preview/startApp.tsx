import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { acquireLock } from './acquireLock';
import { createAppShortcuts } from './appShortcuts';
import { emulateFontScale } from './emulateFontScale';
import { getElement } from './getElement';
import { createServices } from './standIns/createServices';

const SECOND_TAB_NOTICE_DELAY_MS = 1000;
const FONTS = ['1em Roboto', '1em MaterialDesignIcons'];

/** Tabs share their storage, as two copies of the app on one phone would, so only one may run. */
async function waitForOtherTabs(): Promise<void> {
  const timer = setTimeout(() => {
    getElement('second-tab-notice').hidden = false;
  }, SECOND_TAB_NOTICE_DELAY_MS);
  await acquireLock('app');
  clearTimeout(timer);
  getElement('second-tab-notice').remove();
}

/** The browser's counterpart of index.js. */
export async function startApp(serverUrl: string, fontScale: number): Promise<void> {
  await waitForOtherTabs();
  // A phone has its fonts at launch. Without this, the first frame shows boxes for icons.
  await Promise.all(FONTS.map(font => document.fonts.load(font)));
  if (fontScale !== 1) {
    emulateFontScale(fontScale);
  }
  const services = createServices(serverUrl);
  window.appShortcuts = createAppShortcuts(services);
  createRoot(getElement('root')).render(<App services={services} />);
}
