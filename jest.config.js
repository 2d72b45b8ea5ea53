const { availableParallelism } = require('node:os');

/** Packages that ship untranspiled source or ES modules. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'nativewind',
];

const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
  setupFiles: ['<rootDir>/test/setup/fastCheck.ts'],
};

function createDeviceProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/setup/nativeLibraries.ts',
      '<rootDir>/test/setup/fastCheck.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup/deviceEnvironment.ts'],
  };
}

module.exports = {
  projects: [nodeProject, createDeviceProject('ios'), createDeviceProject('android')],
  // With a cold cache, the first test of a file also transforms the modules that load lazily.
  testTimeout: 120_000,
  // The parent process is idle during a run, so it needs no core. The cap bounds memory use.
  maxWorkers: Math.min(availableParallelism(), 4),
  workerIdleMemoryLimit: '1500MB',
};
