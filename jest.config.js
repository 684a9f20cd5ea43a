/** Packages that publish untranspiled JSX or ES modules, matched by name prefix. */
const TRANSPILED_PACKAGES = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  'expo',
  'react-error-boundary',
  'react-native',
  'standard-navigation',
];

/** Directories whose tests import nothing from React Native. */
const LOGIC_DIRECTORIES = [
  'dev/bench',
  'dev/inMemoryApi',
  'src/i18n',
  'src/scheduling',
  'src/services/api',
  'src/services/rosterExport',
  'src/services/timesheet',
  'src/utils',
].map((directory) => `<rootDir>/${directory}/`);

/** Reading a global is slow in Jest's sandbox, and React and Auto-fill read these in their loops. */
const INJECTED_GLOBALS = ['Array', 'Error', 'Infinity', 'Math', 'Number', 'Object', 'String'];

/**
 * date-fns-tz loads all 300 modules of date-fns for `getDefaultOptions`. The app's own code must import
 * each function by its path.
 */
const MODULE_NAME_MAPPER = { '^date-fns$': 'date-fns/getDefaultOptions' };

const FLOW_PARSER = { syntax: 'flow', jsx: true, components: true, enums: true };
const TYPESCRIPT_PARSER = { syntax: 'typescript' };

/** Compiles with SWC, because Babel takes each worker half a minute for the libraries alone. */
function createTransformer(platform, parser, { hasLazyImports } = {}) {
  const globals = { envs: { EXPO_OS: `"${platform}"` } };
  const options = {
    // Libraries rely on Metro turning `const` into `var`, and class fields into assignments.
    env: {
      targets: { node: process.versions.node },
      include: ['transform-block-scoping'],
    },
    module: { lazy: hasLazyImports ? { patterns: ['.'] } : false },
    jsc: {
      parser,
      transform: {
        react: { runtime: 'automatic' },
        useDefineForClassFields: false,
        optimizer: { simplify: false, globals },
      },
    },
  };
  return ['@swc/jest', options];
}

function createTransform(platform) {
  return {
    '\\.yaml$': '<rootDir>/dev/testing/yamlTransformer.js',
    // Jest loads each module again for each test file, so these two load their imports on first use.
    // App imports every screen, and Reanimated's mock imports the whole library.
    '/src/(components|screens)/.+(?<!\\.test)\\.js$': createTransformer(platform, FLOW_PARSER, {
      hasLazyImports: true,
    }),
    '/react-native-reanimated/.+\\.tsx?$': createTransformer(platform, TYPESCRIPT_PARSER, {
      hasLazyImports: true,
    }),
    '\\.tsx?$': createTransformer(platform, TYPESCRIPT_PARSER),
    '\\.jsx?$': createTransformer(platform, FLOW_PARSER),
  };
}

const logicProject = {
  displayName: 'logic',
  testMatch: LOGIC_DIRECTORIES.map((directory) => `${directory}**/*.test.js`),
  moduleNameMapper: MODULE_NAME_MAPPER,
  sandboxInjectedGlobals: INJECTED_GLOBALS,
  transform: createTransform('node'),
};

function createPhoneProject(platform, testFilePattern) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/{src,dev}/**/${testFilePattern}`],
    testPathIgnorePatterns: LOGIC_DIRECTORIES,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
    moduleNameMapper: MODULE_NAME_MAPPER,
    sandboxInjectedGlobals: INJECTED_GLOBALS,
    transform: createTransform(platform),
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/.+/lib/commonjs/.+\\.js$',
    ],
  };
}

module.exports = {
  projects: [
    logicProject,
    createPhoneProject('ios', '*.test.js'),
    // Tests of code that branches on the platform run under both presets.
    createPhoneProject('android', '*.platform.test.js'),
  ],
  // The first test of a file also pays for transpiling the modules that React Native loads lazily.
  testTimeout: 60_000,
  // A worker's heap grows with each test file, since each loads React Native into a new VM context.
  workerIdleMemoryLimit: '1GB',
};
