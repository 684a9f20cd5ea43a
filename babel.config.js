/** Packages whose entry module re-exports far more than the app uses. */
const LARGE_PACKAGES =
  /node_modules\/react-native-(gesture-handler|paper|reanimated|screens|svg)\//;
/** Every screen is reachable from App, but a test renders one or two. */
const INTERFACE_MODULES = /src\/(components|screens)\/.*(?<!\.test)\.js$/;

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // Jest loads each module again for each test file, so these load their imports on first use.
      test: (path = '') => LARGE_PACKAGES.test(path) || INTERFACE_MODULES.test(path),
      env: { test: { presets: [['babel-preset-expo', { lazyImports: () => true }]] } },
    },
  ],
};
