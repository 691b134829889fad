import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Returns a maker of empty folders, which are removed when the test file ends. */
export function temporaryFolders() {
  const parent = mkdtempSync(path.join(tmpdir(), 'doubles-operations-'));
  afterAll(() => rmSync(parent, { recursive: true, force: true, maxRetries: 5 }));
  return () => mkdtempSync(path.join(parent, 'folder-'));
}
