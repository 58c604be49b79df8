const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// Top to bottom: a layer may import only from the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  'styles',
  'i18n',
  'domain',
  'config',
];

const zones = LAYERS.slice(1).map((layer, above) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, above + 1).map((name) => `./src/${name}`),
}));

module.exports = defineConfig([
  { ignores: ['**/dist', '.build', '**/.expo', 'android', 'ios'] },
  expo,
  {
    settings: {
      // Their published builds hide some exports from the linter.
      'import/ignore': ['node_modules[\\\\/]+(@?react-native|expo-notifications|expo-splash-screen)'],
      // The phone's module is the one that an import is checked against, not its web twin.
      'import/resolver': { node: { extensions: ['.js', '.mjs', '.json'] }, typescript: false },
    },
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Pressable'],
          message: 'Use Touchable, which ignores double taps.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-native*', 'expo*'] }],
      'no-restricted-syntax': [
        'error',
        { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: 'Pass `now` in.' },
        { selector: "MemberExpression[object.name='Date'][property.name='now']", message: 'Pass `now` in.' },
      ],
    },
  },
  {
    files: ['*.config.js', 'plugins/**', 'scripts/**', 'bench/**', 'tests/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/{logic,phone}/**'], languageOptions: { globals: globals.jest } },
]);
