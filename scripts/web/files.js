import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Every file at or below a path, in a fixed order, leaving out hidden ones. */
export const filesUnder = (entry) =>
  statSync(entry).isDirectory()
    ? readdirSync(entry)
        .filter((name) => !name.startsWith('.'))
        .sort()
        .flatMap((name) => filesUnder(path.join(entry, name)))
    : [entry];

/** Changes when any file below the entries is added, removed, renamed or edited. */
export function contentHash(baseDir, entries) {
  const hash = createHash('sha256');
  for (const file of entries.flatMap((entry) => filesUnder(path.join(baseDir, entry)))) {
    const content = readFileSync(file);
    hash.update(`${path.relative(baseDir, file)}\0${content.length}\0`).update(content);
  }
  return hash.digest('hex');
}

/** Writes a file under a name that changes with its content, and gives that name. */
export async function writeHashed(dir, name, content) {
  const hash = createHash('md5').update(content).digest('hex');
  const hashedName = name.replace(/\.\w+$/, `-${hash}$&`);
  await writeFile(path.join(dir, hashedName), content);
  return hashedName;
}
