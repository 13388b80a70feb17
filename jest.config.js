const inNode = (displayName, testMatch) => ({
  displayName,
  testEnvironment: 'node',
  testMatch,
  transform: { '^.+\\.tsx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/mobile/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/.cache'],
});

// Phone-only code, in files named *.phone.test.ts(x), runs under both of Expo's presets.
const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: 'mobile',
  testMatch: ['<rootDir>/**/*.phone.test.ts?(x)'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        root: `${__dirname}/mobile`,
        caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true },
      },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!.*(react-native|expo|react-navigation|nativewind|gorhom|flash-list|sentry|react-error-boundary|standard-navigation))',
  ],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: {
    '\\.css$': '<rootDir>/testing/phone/stylesheet.ts',
    '^@/(.*)$': '<rootDir>/$1',
    // Its source, as Metro takes it. In its CommonJS build, worklets capture all of react-native.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/testing/phone/setup.ts'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    inNode('core', ['<rootDir>/core/**/*.test.ts']),
    inNode('server', ['<rootDir>/server/**/*.test.ts']),
    {
      ...inNode('app', ['<rootDir>/mobile/**/*.test.ts']),
      testPathIgnorePatterns: ['/node_modules/', '\\.phone\\.test\\.'],
    },
    onPhone('ios'),
    onPhone('android'),
  ],
};
