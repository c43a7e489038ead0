const TESTS = ['test/**', '**/*.test.ts', '**/*.test.tsx'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/dist/', '/android/', '/ios/', '/coverage/', '/test-results/', '!.*.js'],
  reportUnusedDisableDirectives: true,
  rules: {
    // `void promise` marks a promise that is left to run on purpose.
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: TESTS,
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['*.mjs'],
      parser: 'espree',
      parserOptions: { ecmaVersion: 2023, sourceType: 'module' },
      env: { node: true, es2022: true },
    },
    {
      files: ['server/**', 'bench/**', ...TESTS],
      env: { node: true },
    },
    {
      // Fastify plugins and test helpers are not React, whatever their names.
      files: ['server/**', 'bench/**', 'test/server/**', 'test/e2e/**'],
      rules: { 'react-hooks/rules-of-hooks': 'off' },
    },
    {
      files: TESTS,
      env: { jest: true },
    },
  ],
};
