const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'standard-navigation',
  'htmlparser2',
  'entities',
  'dom(handler|utils|elementtype|-serializer)',
];

const sharedConfig = {
  moduleNameMapper: {
    '^@(assets|test)/(.*)$': '<rootDir>/$1/$2',
    '^@(domain|application|infrastructure|presentation)/(.*)$': '<rootDir>/src/$1/$2',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
    // Babel loads these itself, and cannot transform its own configuration.
    '/babel\\.config\\.js$',
    '/babel-preset',
    '/react-native-worklets/plugin/',
  ],
  modulePathIgnorePatterns: ['<rootDir>/dev/dist', '<rootDir>/dist'],
};

function createPlatformProject(platform, testMatch) {
  // The caller options match Metro's, so that tests run the React Compiler's output.
  const caller = { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true };
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '/src/presentation/(?!.*__tests__).*\\.tsx?$': ['babel-jest', { caller }] },
    setupFilesAfterEnv: ['<rootDir>/test/setup-native.js'],
    testMatch,
    testPathIgnorePatterns: ['\\.node\\.test\\.ts$'],
  };
}

const ACCEPTANCE_TESTS = '<rootDir>/test/acceptance/**/*.test.tsx';

module.exports = {
  testTimeout: 120_000,
  // Each screen suite loads the whole app, so a lone worker would otherwise run out of heap.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: [
        '<rootDir>/{src/domain,src/application,scripts,plugins}/**/*.test.ts',
        '<rootDir>/src/**/*.node.test.ts',
      ],
    },
    createPlatformProject('ios', [
      ACCEPTANCE_TESTS,
      '<rootDir>/src/{infrastructure,presentation}/**/*.test.{ts,tsx}',
    ]),
    createPlatformProject('android', [ACCEPTANCE_TESTS]),
  ],
};
