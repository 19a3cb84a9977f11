// Hermes has no `crypto`. This adds the `getRandomValues` that uuid and sign-on use.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { registerHeadlessTask } from './src/platform/native/backgroundTask';
import { createNativeServices } from './src/platform/native/createNativeServices';
import { runHeadlessSync } from './src/runHeadlessSync';

// The app can start while the headless task runs. One `services` object gives both the same store.
const services = createNativeServices();

function NativeApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
registerHeadlessTask(() => runHeadlessSync(services));
