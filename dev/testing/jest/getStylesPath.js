module.exports = function getStylesPath(platform) {
  return `node_modules/.cache/jest-styles/${platform}.css`;
};
