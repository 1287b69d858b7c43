import { build } from 'esbuild';
import packageJson from './package.json' with { type: 'json' };

// The domain workspace is TypeScript source, so it is bundled. Every other
// dependency is loaded from node_modules.
const external = Object.keys(packageJson.dependencies).filter(
  (name) => name !== '@tender-finder/domain',
);

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['main.ts', 'features/vault/reading/pdf-process.ts'],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  external,
});
