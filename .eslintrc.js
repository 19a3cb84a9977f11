module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['server/', 'src/services/generated/'],
};
