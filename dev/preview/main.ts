import './preview.css';
import './system/system.css';
import { getElement } from './getElement';
import { type PreviewSettings, SETTINGS_PATH } from './settings';

const settings: PreviewSettings = await (await fetch(SETTINGS_PATH)).json();
const query = new URLSearchParams(location.search);
const samples = query.get('view') === 'app' ? undefined : settings.samples;
const wideWindow = matchMedia('(min-width: 900px) and (min-height: 500px)');
const isFramed = samples !== undefined && wideWindow.matches;

const systemBars = query.get('systemBars');
if (systemBars) {
  document.documentElement.dataset.systemBars = systemBars;
}

if (samples) {
  // The app moves into or out of its frame, which restarts it.
  wideWindow.onchange = () => location.reload();
  const { startTools } = await import('./panel/startTools');
  startTools({ serverUrl: settings.serverUrl, samples, isFramed });
}

if (isFramed) {
  getElement('root').remove();
  getElement('launch-screen').remove();
} else {
  const { startApp } = await import('./startApp');
  await startApp(settings.serverUrl, Number(query.get('fontScale') ?? 1));
}
