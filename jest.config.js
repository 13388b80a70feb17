const inNode = (displayName, testMatch) => ({
  displayName,
  testEnvironment: 'node',
  testMatch,
  transform: { '^.+\\.tsx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/mobile/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/.cache'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    inNode('core', ['<rootDir>/core/**/*.test.ts']),
    inNode('server', ['<rootDir>/server/**/*.test.ts']),
  ],
};
