import expoConfig from 'eslint-config-expo/flat.js';
import js from '@eslint/js';
import globals from 'globals';

// The app's floors, from the top. A floor may import only those below it.
const FLOORS = [
  'navigation',
  'screens',
  'components',
  'forms',
  'hooks',
  'context',
  'services',
  'storage',
  'theme',
];

const floorZones = FLOORS.slice(1).map((floor, index) => ({
  target: `./mobile/src/${floor}`,
  from: FLOORS.slice(0, index + 1).map((above) => `./mobile/src/${above}`),
}));

const packageZones = [
  { target: './books/src', from: ['./mobile', './server', './tools'] },
  { target: './server', from: ['./mobile', './tools'] },
  { target: './mobile/src', from: ['./server', './tools', './mobile/test'] },
];

const missingInHermes = [
  ...['toSorted', 'formatToParts'].map((property) => ({ property, message: 'Hermes lacks it.' })),
  { object: 'Object', property: 'groupBy', message: 'Hermes lacks it.' },
  { object: 'Map', property: 'groupBy', message: 'Hermes lacks it.' },
  { object: 'crypto', property: 'randomUUID', message: 'Hermes lacks it. Use newId.' },
  { property: 'localeCompare', message: 'Very slow in Hermes. Reuse one Intl.Collator.' },
  { object: 'Alert', property: 'alert', message: 'It does nothing on the web. Use useFeedback.' },
  { object: 'AsyncStorage', property: 'clear', message: 'Other accounts share the store.' },
];

export default [
  { ignores: ['**/dist/', '**/.expo/', 'mobile/android/', 'mobile/ios/', 'test-results/'] },
  js.configs.recommended,
  ...expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: [...floorZones, ...packageZones] },
      ],
      // Package exports maps are beyond this resolver. The bundler and the tests check imports.
      'import/no-unresolved': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-named-as-default': 'off',
      // These two say what React Compiler could optimise, and the app does not use it.
      'react-hooks/refs': 'off',
      'react-hooks/preserve-manual-memoization': 'off',
    },
  },
  { files: ['**/*.test.js', '**/test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['books/src/**', 'mobile/src/**'],
    rules: { 'no-restricted-properties': ['error', ...missingInHermes] },
  },
  {
    files: ['books/src/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['node:*', 'react*', 'expo*', '@react*'] }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'The rules have no clock. Take the day or time as an argument.',
        },
      ],
    },
  },
  {
    files: ['mobile/src/**'],
    ignores: ['mobile/src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}|rgba?\\(.*)$/i]',
          message: 'Colours belong in theme/.',
        },
        {
          selector:
            "JSXElement:not([openingElement.name.name=/Text$|^Hint$/]) > :matches(JSXText[value=/^[^\\n]+$/], JSXExpressionContainer[expression.type='Literal'])",
          message: 'Text outside a text component stops the app on a phone.',
        },
      ],
    },
  },
];
