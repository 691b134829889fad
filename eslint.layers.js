// Which code may import which. docs/architecture.md says what each layer is for.

// Each list runs from the top down. A layer may import those below it, and none above.
const LAYERS = {
  'frontend/src': [
    ['navigation'],
    ['screens'],
    ['components'],
    ['hooks'],
    ['cache', 'store'],
    ['services/api'],
    ['services/device'],
    ['styles', 'utils'],
    ['config'],
  ],
  'backend/src': [
    ['cli'],
    ['routes', 'web'],
    ['controllers'],
    ['middleware'],
    ['services', 'database'],
    ['models'],
    ['migrations'],
    ['config', 'utils'],
  ],
};

const under = (root, folders) => folders.map((folder) => `${root}/${folder}`);
const app = (...folders) => under('frontend/src', folders);
const server = (...folders) => under('backend/src', folders);
const zone = (target, from, message) => ({ target, from, message });

const upwards = Object.entries(LAYERS).flatMap(([root, layers]) =>
  layers
    .slice(1)
    .map((folders, index) =>
      zone(
        under(root, folders),
        under(root, layers.slice(0, index + 1).flat()),
        'Imports run down the layers, never up.',
      ),
    ),
);

const zones = [
  ...upwards,
  zone(app('screens', 'components'), app('services/api', 'cache'), 'Use the feature’s hooks.'),
  zone(app('components/ui'), app('hooks', 'store', 'services'), 'A ui part takes props alone.'),
  {
    ...zone(app('components/ui'), app('components'), 'A ui part knows no feature.'),
    except: ['./ui'],
  },
  zone(server('routes', 'web', 'controllers', 'middleware'), server('models'), 'Use a service.'),
  zone('rules/src/!(index).js', 'rules/src/schemas/*', 'Schemas are built on the rules.'),
  zone('rules', ['backend', 'frontend', 'scripts'], 'The rules stand alone.'),
  zone('backend/src', ['frontend', 'scripts', 'backend/tests'], 'The server stands alone.'),
  zone('frontend/src', ['backend', 'scripts', 'frontend/tests'], 'The app stands alone.'),
  zone(
    ['scripts/demo', 'scripts/lib', 'scripts/web', 'scripts/installCheck'],
    ['backend/tests', 'frontend/tests', 'e2e'],
    'Only tests and the benchmark use the tests’ support.',
  ),
];

const USE_A_SERVICE = 'Only services/ talks to the network, storage or the device.';
// These only draw, or only read the build's settings.
const HARMLESS = ['image', 'linear-gradient', 'status-bar', 'video', 'constants'];

const deviceLibraries = {
  paths: [
    { name: 'expo', message: USE_A_SERVICE },
    { name: 'react-native', importNames: ['AppState', 'Linking', 'Share'], message: USE_A_SERVICE },
  ],
  patterns: [
    {
      group: [
        ...['axios', '@react-native-async-storage/*', 'react-native-view-shot', 'html2canvas'],
        ...['expo-*', ...HARMLESS.map((name) => `!expo-${name}`)],
      ],
      message: USE_A_SERVICE,
    },
  ],
};

export default [
  { rules: { 'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }] } },
  {
    files: ['frontend/src/**'],
    ignores: ['frontend/src/services/**'],
    rules: { 'no-restricted-imports': ['error', deviceLibraries] },
  },
  {
    files: ['backend/src/{routes,web,controllers,middleware}/**'],
    rules: { 'no-restricted-imports': ['error', { name: 'mongoose', message: 'Use a service.' }] },
  },
];
