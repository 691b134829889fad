import { stopWithNpm } from '../../backend/src/cli/stopWithNpm.js';
import { exitWithError } from '../../backend/src/config/operatorError.js';
import { installMissing } from './dependencies.js';

/** Installs what is missing, then runs a step, which must import packages only from then on. */
export function afterInstall(step) {
  stopWithNpm();
  return installMissing().then(step).catch(exitWithError);
}

export async function freshWebApp(folder = process.env.WEB_DIR) {
  const { buildWebIfStale } = await import('../web/build.js');
  await buildWebIfStale(folder);
}
