const SCRIPTS = '\\.[jt]sx?$'

function project(platform) {
  const { watchPlugins, transform, ...preset } = require(`jest-expo/${platform}/jest-preset`)
  const [transformer, { caller }] = transform[SCRIPTS]
  return {
    ...preset,
    testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
    // One run of it covers both systems.
    testPathIgnorePatterns: platform === 'ios' ? ['releaseBuild'] : [],
    setupFilesAfterEnv: ['<rootDir>/test/native/setUp.ts'],
    moduleNameMapper: { '^@/assets/(.*)$': '<rootDir>/assets/$1', '^@/(.*)$': '<rootDir>/src/$1' },
    transform: {
      ...transform,
      // Without this the tests would run code that the React Compiler has not been over.
      [SCRIPTS]: [transformer, { caller: { ...caller, supportsReactCompiler: true } }],
    },
  }
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  // Most of a first run is Babel, once for each system, so the two go side by side.
  maxWorkers: 2,
  testTimeout: 180_000,
}
