import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

/** A fresh WebAssembly FFmpeg. Its files live in memory, so it cannot reach the disk. */
export async function loadFfmpeg() {
  // The build expects a web worker's globals.
  globalThis.self ??= globalThis;
  globalThis.location ??= { href: import.meta.url };
  const wasmBinary = await readFile(require.resolve('@ffmpeg/core/wasm'));
  return require('@ffmpeg/core')({ wasmBinary });
}
