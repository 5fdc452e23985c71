const { transformIgnorePatterns } = require('jest-expo/jest-preset')

const fake = (name) => `<rootDir>/testing/fakes/${name}.ts`

// Every screen test runs once as iOS and once as Android.
const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: ['<rootDir>/src/**/*.test.tsx'],
  testEnvironment: '<rootDir>/testing/environment.js',
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(uuid|@exodus|'),
  ),
  moduleNameMapper: {
    '^expo-(clipboard|document-picker|file-system|keep-awake|localization|print|secure-store|sharing)$':
      fake('$1'),
    '^@react-native-community/(netinfo|datetimepicker)$': fake('$1'),
    '^@react-native-async-storage/async-storage$':
      '@react-native-async-storage/async-storage/jest/async-storage-mock',
  },
})

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 }
