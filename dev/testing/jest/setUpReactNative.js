/* eslint-env jest */
const { readFileSync } = require('node:fs');
const { configure } = require('@testing-library/react-native');
const { colorScheme } = require('nativewind');
const { Platform, ReactNativeVersion } = require('react-native');
const { registerCSS, setupAllComponents } = require('react-native-css-interop/test');
const { setWindowSize } = require('../setWindowSize');
const getStylesPath = require('./getStylesPath');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
require('@shopify/flash-list/jestSetup');
require('react-native-reanimated').setUpTests();

// The preset reports version 1000.0.0, for which the drawer uses a deprecated API and warns.
const { major, minor, patch } = ReactNativeVersion;
Object.assign(Platform.constants.reactNativeVersion, { major, minor, patch });

// Rendering the whole app exceeds the default of 1 s on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

// NativeWind ignores className when NODE_ENV is "test" unless components and styles are registered.
const css = readFileSync(getStylesPath(Platform.OS), 'utf8');

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, {
    inlineRem: 16,
    ignorePropertyWarningRegex: ['^--tw-'],
    grouping: ['^group(/.*)?'],
  });
  colorScheme.set('light');
  setWindowSize('phone');
});
