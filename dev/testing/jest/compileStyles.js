const { execFile } = require('node:child_process');
const { promisify } = require('node:util');
const getStylesPath = require('./getStylesPath');

function compilePlatformStyles(platform) {
  return promisify(execFile)(
    'node_modules/.bin/tailwindcss',
    ['--input', 'global.css', '--output', getStylesPath(platform)],
    { env: { ...process.env, NATIVEWIND_OS: platform } },
  );
}

module.exports = async function compileStyles() {
  await Promise.all(['ios', 'android'].map(compilePlatformStyles));
};
