process.env.TZ = 'Asia/Seoul';

const SOURCE_FILES = '\\.[jt]sx?$';

function project(platform) {
  const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, { caller }] = transform[SOURCE_FILES];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    rootDir: __dirname,
    roots: ['<rootDir>/test/native'],
    testMatch: ['**/*.test.ts?(x)'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      '/MaterialCommunityIcons$': '<rootDir>/config/PaperIcon',
    },
    // The same React Compiler output as in a release build.
    transform: {
      [SOURCE_FILES]: [transformer, { caller: { ...caller, supportsReactCompiler: true } }],
    },
    transformIgnorePatterns,
    setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.ts'],
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/native/support/globalSetup.mjs',
  globalTeardown: '<rootDir>/test/native/support/globalTeardown.mjs',
  // The first launch compiles the whole app.
  testTimeout: 240_000,
};
