const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

/** Name prefixes of the packages that ship only ES modules, which Jest must transform. */
const ESM_PACKAGES = [
  'get-port',
  'gifted-charts-core',
  'is-network-error',
  'kdbush',
  'p-limit',
  'p-retry',
  'p-timeout',
  'react-error-boundary',
  'supercluster',
  'tinybench',
  'yocto-queue',
];
/** Name prefixes of the packages that leave their compilation to Metro. */
const REACT_NATIVE_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
];

const SOURCE_FILE_PATTERN = '\\.[jt]sx?$';
const GENERATED_PATHS = ['<rootDir>/(functions/)?build/'];

function buildTransformIgnorePatterns(transformedPackages) {
  return [`/node_modules/(?!${transformedPackages.join('|')})`];
}

function buildNodeProject(displayName, testMatch) {
  const babelOptions = {
    presets: ['@babel/preset-typescript'],
    plugins: [
      '@babel/plugin-transform-export-namespace-from',
      '@babel/plugin-transform-modules-commonjs',
    ],
  };
  return {
    displayName,
    testMatch,
    modulePathIgnorePatterns: GENERATED_PATHS,
    transform: { [SOURCE_FILE_PATTERN]: ['babel-jest', babelOptions] },
    transformIgnorePatterns: buildTransformIgnorePatterns(ESM_PACKAGES),
  };
}

function buildPhoneProject(displayName, preset) {
  const [transformer, babelOptions] = preset.transform[SOURCE_FILE_PATTERN];
  return {
    displayName,
    preset: `jest-expo/${displayName}`,
    testMatch: [
      '<rootDir>/mobile/**/*.test.{ts,tsx}',
      '<rootDir>/dev/**/*.test.tsx',
      '<rootDir>/tests/{screens,acceptance}/**/*.test.{ts,tsx}',
    ],
    modulePathIgnorePatterns: GENERATED_PATHS,
    transform: {
      [SOURCE_FILE_PATTERN]: [transformer, { ...babelOptions, presets: ['babel-preset-expo'] }],
    },
    transformIgnorePatterns: buildTransformIgnorePatterns([
      ...ESM_PACKAGES,
      ...REACT_NATIVE_PACKAGES,
    ]),
    resolver: '<rootDir>/tests/support/jest/phoneResolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/jest/setUpPhone.ts'],
  };
}

module.exports = {
  globalSetup: '<rootDir>/tests/support/jest/updateAskModels.js',
  testTimeout: 120_000,
  // Restarts a worker whose heap has grown, since each test file leaks its module registry.
  workerIdleMemoryLimit: '1GB',
  projects: [
    buildNodeProject('unit', ['<rootDir>/{domain,functions,dev,benchmarks}/**/*.test.ts']),
    buildNodeProject('server', ['<rootDir>/tests/{rules,functions}/**/*.test.ts']),
    buildPhoneProject('ios', iosPreset),
    buildPhoneProject('android', androidPreset),
    buildNodeProject('browser', ['<rootDir>/tests/browser/**/*.test.ts']),
  ],
};
