import { cp, rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: {
    main: 'src/main.ts',
    worker: 'src/pdf/worker.js',
    resetAuthenticator: 'src/commands/resetAuthenticator.ts',
    importAddresses: 'src/commands/importAddresses.ts',
  },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The domain is TypeScript source, so it is bundled; libraries load from node_modules.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@aplomb/domain'),
});
await cp('src/db/migrations', 'dist/migrations', { recursive: true });
await cp('src/pdf/templates', 'dist/templates', { recursive: true });
