/** Its mock imports the entry module, which re-exports far more than the app uses. */
const REANIMATED_MODULES = /node_modules\/react-native-reanimated\//;
/** Every screen is reachable from App, but a test renders one or two. */
const INTERFACE_MODULES = /src\/(components|screens)\/.*(?<!\.test)\.js$/;

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // Jest loads each module again for each test file, so these load their imports on first use.
      test: (path = '') => REANIMATED_MODULES.test(path) || INTERFACE_MODULES.test(path),
      env: { test: { presets: [['babel-preset-expo', { lazyImports: () => true }]] } },
    },
  ],
};
