import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { OperatorError } from './operatorError.js';

const SECRET_BYTES = 32;

export const secretFile = (dataDir, name) => path.join(dataDir, 'secrets', name);

function createSecret(file) {
  const secret = randomBytes(SECRET_BYTES).toString('hex');
  try {
    mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
    writeFileSync(file, secret, { flag: 'wx', mode: 0o600, flush: true });
  } catch (error) {
    // Another process made it first, and both must use the same one.
    if (error.code === 'EEXIST' && existsSync(file)) return;
    throw new OperatorError(
      `The data folder cannot be written to (${error.code} at ${error.path}). Set DATA_DIR to a folder that can.`,
    );
  }
}

/** Returns the named secret of a data folder, making it on first use. */
export function storedSecret(dataDir, name) {
  const file = secretFile(dataDir, name);
  if (!existsSync(file)) createSecret(file);
  const secret = readFileSync(file, 'utf8').trim();
  if (secret.length < SECRET_BYTES * 2) {
    throw new OperatorError(`The secret in ${file} is damaged. Delete it, and a new one is made.`);
  }
  return secret;
}
