/// <reference types="node" />
// Runs after `expo export`, in the directory of the exported project.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';

const OUTPUT_DIRECTORY = 'dist';
const COMPRESSIBLE_FILE = /\.(js|css|html|json|svg|ico|ttf)$/;
const MAX_PRECACHED_FILE_BYTES = 10_000_000;

/** The worker precaches the export and nothing else, so the app starts offline. */
async function writeServiceWorker(): Promise<void> {
  const { warnings } = await generateSW({
    swDest: join(OUTPUT_DIRECTORY, 'service-worker.js'),
    globDirectory: OUTPUT_DIRECTORY,
    globPatterns: ['**/*'],
    // Replaces the default, which would skip the font under assets/node_modules.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
    // A file with a content hash in its name is taken from the HTTP cache.
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    navigateFallback: '/index.html',
    // The API, and the pages that the server renders.
    navigateFallbackDenylist: [
      /^\/v1\//,
      /^\/(healthz|readyz)\b/,
      /^\/(privacidade|termos|exclusao-de-conta)\b/,
    ],
    // A new release serves the next page load, without waiting for every tab to close.
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0)
    throw new Error(`The precache is incomplete: ${warnings.join('; ')}`);
}

async function compressFile(path: string): Promise<void> {
  const content = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
}

await writeServiceWorker();
const paths = await readdir(OUTPUT_DIRECTORY, { recursive: true });
await Promise.all(
  paths
    .filter((path) => COMPRESSIBLE_FILE.test(path))
    .map((path) => compressFile(join(OUTPUT_DIRECTORY, path))),
);
