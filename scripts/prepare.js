// npm runs this after a plain install, before packing, and when installing from a git URL.
import { existsSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import path from 'node:path';
import { rootDir } from './lib/run.js';
import { afterInstall, freshWebApp } from './lib/task.js';

/**
 * Under `npm install --global <git URL>`, npm links the package's place to its temporary clone,
 * and then fails to unpack through that link. An empty folder there lets it finish.
 */
function unlinkTemporaryClone({ npm_config_global_prefix: prefix, npm_package_name: name }) {
  if (!prefix || !path.basename(rootDir).startsWith('git-clone')) return;
  const place = path.join(prefix, process.platform === 'win32' ? '' : 'lib', 'node_modules', name);
  if (!existsSync(place) || realpathSync(place) !== rootDir) return;
  unlinkSync(place);
  mkdirSync(place);
}

unlinkTemporaryClone(process.env);
await afterInstall(() => freshWebApp(path.join(rootDir, 'frontend', 'dist')));
