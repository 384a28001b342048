const NATIVE_LIBRARIES = [
  'react-native-nitro-*',
  'react-native-permissions',
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/*',
];
const TOOLING = [
  '**/dev/**',
  '**/test/**',
  '**/scripts/**',
  'sql.js',
  'react-dom',
  'react-native-web',
];
const OUTSIDE_APP = [...TOOLING, ...NATIVE_LIBRARIES, '**/services/native/**'];
const USER_INTERFACE = [
  'react',
  'react-native',
  '**/screens/**',
  '**/components/**',
  '**/contexts/**',
  '**/assets/**',
];
const PERSISTENCE = ['**/storage/**', '**/services/**'];

function restrictImports(files, patterns) {
  return {files, rules: {'no-restricted-imports': ['error', {patterns}]}};
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android/', 'ios/', 'dev/dist/', 'output/'],
  reportUnusedDisableDirectives: true,
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['__tests__/**', 'test/**', 'e2e/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
      },
    },
    {files: ['test/**'], env: {jest: true}},
    // Import direction: see docs/architecture.md.
    restrictImports(['App.tsx', 'screens/**'], OUTSIDE_APP),
    restrictImports(
      ['components/**'],
      [...OUTSIDE_APP, ...PERSISTENCE, '**/screens/**', '**/contexts/**'],
    ),
    restrictImports(['contexts/**'], [...OUTSIDE_APP, '**/screens/**']),
    restrictImports(['storage/**'], [...OUTSIDE_APP, ...USER_INTERFACE]),
    restrictImports(
      ['domain/**'],
      [...OUTSIDE_APP, ...USER_INTERFACE, ...PERSISTENCE],
    ),
    restrictImports(
      ['content/**'],
      [...OUTSIDE_APP, ...USER_INTERFACE, ...PERSISTENCE, '**/domain/**'],
    ),
    restrictImports(
      ['services/**'],
      [...OUTSIDE_APP, ...USER_INTERFACE, '**/storage/**'],
    ),
    restrictImports(['index.js', 'services/native/**'], TOOLING),
  ],
};
