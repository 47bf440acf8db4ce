// West of UTC and with daylight saving time, so that a confusion of UTC and local
// time fails a test.
process.env.TZ = 'America/Los_Angeles';

const TRANSFORMED_MODULES = [
  '@?react-native',
  '@react-navigation',
  'd3-',
  'internmap',
  'uuid',
  '@gorhom',
];

const sharedConfig = {
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!${TRANSFORMED_MODULES.join('|')})`,
  ],
};

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {
      defaultPlatform: platform,
      platforms: ['android', 'ios', 'native'],
    },
    resolver: '<rootDir>/test/support/resolveModule.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpPlatform.js'],
    testMatch: ['<rootDir>/test/{native,screens}/**/*.test.js'],
    testPathIgnorePatterns: [
      platform === 'ios' ? '\\.android\\.' : '\\.ios\\.',
    ],
    clearMocks: true,
  };
}

module.exports = {
  testTimeout: 120000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testMatch: ['<rootDir>/test/**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/test/(native|screens)/'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
