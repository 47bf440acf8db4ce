const reactNativeConfig = require('@react-native/eslint-config/flat');

const PHONE_FILES = ['index.js', 'App.js', 'src/**'];
const HERMES_MESSAGE = 'Hermes does not implement this API.';
const NETWORK_MESSAGE = 'The app makes no network requests.';
const NETWORK_GLOBALS = [
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  'EventSource',
  'navigator',
];
const GLOBAL_OBJECTS = ['global', 'globalThis', 'window', 'self'];

const DEV_IMPORTS = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Phone code must not import dev/ or test/.',
};
const NATIVE_IMPORTS = {
  regex: '^\\..*/native/',
  message: 'Only index.js imports src/native/.',
};
const WRAPPED_LIBRARIES = {
  group: [
    '@dr.pogodin/react-native-fs',
    'react-native-share',
    '@react-native-documents/picker',
    '@react-native-community/datetimepicker',
  ],
  message: 'Only src/native/ imports this library.',
};
const NON_DOMAIN_IMPORTS = {
  regex:
    '^(@?react|zustand)|/(assets|components|constants|hooks|navigation|screens|storage|store|utils)/',
  message: 'src/domain/ imports neither React nor the rest of src/.',
};

function restrictImports(files, patterns) {
  const paths = [
    {
      name: 'react-native',
      importNames: ['Linking', 'Networking'],
      message: NETWORK_MESSAGE,
    },
  ];
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { paths, patterns }] },
  };
}

function declareGlobals(files, names) {
  return {
    files,
    languageOptions: {
      globals: Object.fromEntries(names.map(name => [name, 'readonly'])),
    },
  };
}

module.exports = [
  { ignores: ['build/', 'android/', 'ios/', 'vendor/'] },
  ...reactNativeConfig,
  {
    rules: {
      'react/react-in-jsx-scope': 'off',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
    },
  },
  declareGlobals(['src/utils/base64.js'], ['atob', 'btoa']),
  declareGlobals(['dev/**'], ['atob', 'location', 'FileReader']),
  declareGlobals(['scripts/**', 'test/**'], ['Buffer', 'performance']),
  declareGlobals(['test/**'], ['jest', 'expect', 'beforeEach', 'afterEach']),
  {
    files: ['test/**/*.test.js'],
    rules: { 'jest/expect-expect': 'error' },
  },
  {
    files: PHONE_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['structuredClone', 'TextDecoder', 'crypto', 'Iterator'].map(
          name => ({ name, message: HERMES_MESSAGE }),
        ),
        ...NETWORK_GLOBALS.map(name => ({ name, message: NETWORK_MESSAGE })),
        ...GLOBAL_OBJECTS.map(name => ({
          name,
          message: 'The global object bypasses the other restrictions.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        {
          object: 'Intl',
          allowProperties: ['Collator', 'NumberFormat', 'DateTimeFormat'],
          message: HERMES_MESSAGE,
        },
        {
          object: 'moment',
          property: 'locale',
          message: 'An unbundled locale is fatal under Metro.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          // Matches iterator helpers, such as map.values().filter().
          selector:
            'MemberExpression[property.name!="next"] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
          message: HERMES_MESSAGE,
        },
      ],
    },
  },
  restrictImports(PHONE_FILES, [
    DEV_IMPORTS,
    NATIVE_IMPORTS,
    WRAPPED_LIBRARIES,
  ]),
  restrictImports(['index.js', 'src/native/**'], [DEV_IMPORTS]),
  restrictImports(
    ['src/domain/**'],
    [DEV_IMPORTS, NATIVE_IMPORTS, WRAPPED_LIBRARIES, NON_DOMAIN_IMPORTS],
  ),
];
