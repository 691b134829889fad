import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import envPaths from 'env-paths';

const userFolders = envPaths('doubles-tennis-tracker', { suffix: '' });

const packageDir = fileURLToPath(new URL('../../..', import.meta.url));

export const release = JSON.parse(readFileSync(path.join(packageDir, 'package.json'))).version;
export const cacheDir = userFolders.cache;
export const defaultWebDir = path.join(packageDir, 'frontend', 'dist');

// An installed package has no rules/ folder, and an upgrade would wipe data kept inside it.
const isCheckout = existsSync(path.join(packageDir, 'rules'));
export const defaultDataDir = isCheckout ? path.join(packageDir, 'data') : userFolders.data;
