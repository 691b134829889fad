import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { OperatorError } from '../../backend/src/config/operatorError.js';
import { rootDir, runNpm } from './run.js';

const readJson = (file) => JSON.parse(readFileSync(path.join(rootDir, file), 'utf8'));

function checkNodeVersion() {
  const oldest = readJson('package.json').engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(oldest, 'en', { numeric: true }) >= 0) return;
  throw new OperatorError(`Node ${oldest} or later is needed, and this is ${process.version}.`);
}

// npm writes this record last, so an install that was cut short has none.
const INSTALL_RECORD = 'node_modules/.package-lock.json';

function isInstalled() {
  if (!existsSync(path.join(rootDir, INSTALL_RECORD))) return false;
  const installed = readJson(INSTALL_RECORD).packages;
  return Object.entries(readJson('package-lock.json').packages)
    .filter(([folder, wanted]) => folder.includes('node_modules/') && !wanted.optional)
    .every(([folder, wanted]) => installed[folder]?.version === wanted.version);
}

export async function installMissing() {
  checkNodeVersion();
  if (isInstalled()) return;
  console.error('Installing packages. The first time, this takes a few minutes.');
  // No package needs an install script, and this project's own would come back here.
  const flags = ['--include=dev', '--ignore-scripts', '--no-audit', '--no-fund'];
  // Under `npm install --global <git URL>`, npm hands its own place down to this one.
  await runNpm(['ci', ...flags, '--global=false', '--prefix', rootDir]);
}
