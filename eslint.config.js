const fs = require('node:fs');
const path = require('node:path');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const SOURCE_FILES = ['index.tsx', 'app/**', 'src/**', 'modules/**/*.ts'];
const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'tests/**'];

/** The directories under `src/` that each layer may import, besides itself. */
const APPLICATION_IMPORTS = ['data', 'imaging', 'export', 'services', 'domain'];
const LAYER_IMPORTS = {
  domain: [],
  theme: [],
  export: ['domain'],
  imaging: ['export', 'domain'],
  services: ['domain'],
  data: ['services', 'domain'],
  application: APPLICATION_IMPORTS,
  store: ['application', ...APPLICATION_IMPORTS],
  components: ['theme', 'store', 'application', ...APPLICATION_IMPORTS],
  platform: ['services', 'imaging', 'domain'],
};
const FEATURE_IMPORTS = ['components', ...LAYER_IMPORTS.components];

const createZone = (directory, allowedDirectories) => ({
  target: `./src/${directory}`,
  from: './src',
  except: [directory, ...allowedDirectories].map((name) => `./${name}`),
  message: 'This import runs against the dependency direction in docs/architecture.md.',
});

const importZones = [
  ...Object.entries(LAYER_IMPORTS).map(([layer, allowed]) => createZone(layer, allowed)),
  ...fs
    .readdirSync(path.join(__dirname, 'src/features'))
    .map((feature) => createZone(`features/${feature}`, FEATURE_IMPORTS)),
  { target: ['./app', './src/AppRoot.tsx'], from: './src/platform' },
  { target: ['./index.tsx', './app', './src'], from: ['./dev', './tests', './bench'] },
];

const DEVICE_LIBRARIES = {
  regex:
    '^(react-native-(vision-camera|nitro|fast-tflite|share)|@react-native-ml-kit|@modules/|' +
    'expo-(clipboard|crypto|file-system|haptics|image-picker|keep-awake|linking|localization|' +
    'location|media-library|sensors|sharing|sqlite|video))',
  message: 'Only src/platform imports device libraries. Use an interface from src/services.',
};
const UI_LIBRARIES = {
  regex: '^(react|react-native|expo-router)$',
  message: 'This layer is independent of React.',
};
const UNSUPPORTED_IMPORTS = [
  { regex: '^date-fns$', message: 'Import date-fns/<function>: Metro does not tree-shake.' },
  { regex: '^zod$', message: 'Import zod/v3, which adds 0.46 MB less to the bundle.' },
  { regex: '^@expo/vector-icons$', message: 'Use the Icon component.' },
  { regex: '^(node:|expo/fetch$)', message: 'Node and network modules are not allowed.' },
];
const restrictImports = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns: [...UNSUPPORTED_IMPORTS, ...patterns] }],
});

const NETWORK_APIS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];

module.exports = defineConfig([
  { ignores: ['**/.expo/', '**/dist/', 'build/', 'android/', 'ios/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    // The compiler already checks these, and they parse every imported package.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: SOURCE_FILES,
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(DEVICE_LIBRARIES),
      'import/no-restricted-paths': ['error', { zones: importZones }],
      // A log line could hold a coordinate, a payload or recognized text.
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_APIS.map((name) => ({ name, message: 'The app makes no network calls.' })),
        { name: '__DEV__', message: 'Development behaviour belongs in dev/.' },
      ],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_APIS, 'downloadFileAsync', 'createDownloadTask', 'createUploadTask'].map(
          (property) => ({ property, message: 'The app makes no network calls.' }),
        ),
        { property: 'toSorted', message: 'Hermes lacks Array.prototype.toSorted.' },
        { property: 'groupBy', message: 'Hermes lacks Object.groupBy and Map.groupBy.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Browser behaviour belongs in dev/.',
        },
      ],
    },
  },
  {
    files: ['src/**/*.ts', 'src/**/*.tsx'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['src/{domain,imaging,export,data,application}/**'],
    ignores: TEST_FILES,
    rules: restrictImports(DEVICE_LIBRARIES, UI_LIBRARIES),
  },
  {
    // A worklet captures its closure where it is defined, so declarations are not hoisted.
    files: ['src/{domain,imaging,export}/**/*.ts'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-use-before-define': ['error', { typedefs: false }] },
  },
  { files: ['src/platform/**'], ignores: TEST_FILES, rules: restrictImports() },
]);
