import { spawnSync } from 'node:child_process';
import { rootDir } from '../../../scripts/lib/run.js';

const WRONG_WAY = {
  'frontend/src/services/api/new.js': '../../components/ui',
  'frontend/src/components/ui/New.js': '../../store/overlay',
  'frontend/src/components/groups/New.js': '../../navigation/routes',
  'frontend/src/screens/NewScreen.js': '../services/api/client',
  'frontend/src/hooks/useNew.js': 'expo-calendar',
  'backend/src/models/new.model.js': '../middleware/errors.js',
  'backend/src/controllers/new.controller.js': '../models/group.model.js',
  'rules/src/new.js': './schemas/fields.js',
  'rules/src/schemas/new.js': '../../../backend/src/utils/memoize.js',
  'scripts/demo/new.js': '../../backend/tests/support/people.js',
};

// In a process of its own, because ESLint loads its settings in ways that Jest does not support.
const LINT_EACH = `
  import { ESLint } from 'eslint';
  const eslint = new ESLint({ ruleFilter: ({ ruleId }) => ruleId.includes('no-restricted') });
  for (const [filePath, source] of Object.entries(JSON.parse(process.argv[1]))) {
    const [{ errorCount }] = await eslint.lintText(\`import '\${source}';\`, { filePath });
    if (errorCount > 0) console.log(filePath);
  }`;

test('lint refuses an import that runs the wrong way, and allows one that does not', () => {
  const imports = { ...WRONG_WAY, 'backend/src/services/new.js': '../models/group.model.js' };
  const args = ['--input-type=module', '--eval', LINT_EACH, JSON.stringify(imports)];
  const { stdout } = spawnSync(process.execPath, args, { cwd: rootDir, encoding: 'utf8' });

  expect(stdout.trim().split('\n')).toEqual(Object.keys(WRONG_WAY));
});
