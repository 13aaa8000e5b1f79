const SCRIPTS = '\\.[jt]sx?$'
/** These run under both presets, and the rest under Android's alone. */
const PLATFORM_SPECIFIC = '{phone,cryptography,formStore}'
const ES_MODULES_ONLY = 'd3-|internmap|@noble'

function project(platform) {
  const { watchPlugins, transform, ...preset } = require(`jest-expo/${platform}/jest-preset`)
  const {
    [SCRIPTS]: [transformer, { caller }],
    ...assets
  } = transform
  return {
    ...preset,
    testMatch: [`<rootDir>/test/${platform === 'ios' ? PLATFORM_SPECIFIC : '*'}.test.ts?(x)`],
    setupFilesAfterEnv: ['<rootDir>/test/native/setUp.ts'],
    moduleNameMapper: { '^@/assets/(.*)$': '<rootDir>/assets/$1', '^@/(.*)$': '<rootDir>/src/$1' },
    transform: {
      ...assets,
      '\\.m?[jt]sx?$': [
        transformer,
        {
          // Without this the tests would run code that the React Compiler has not been over.
          caller: { ...caller, supportsReactCompiler: true },
          plugins: ['@babel/plugin-transform-dynamic-import'],
        },
      ],
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map(pattern =>
      pattern.replace('(?!(', `(?!(${ES_MODULES_ONLY}|`),
    ),
  }
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  // Most of a first run is Babel, once for each system, so the two go side by side.
  maxWorkers: 2,
  testTimeout: 180_000,
}
