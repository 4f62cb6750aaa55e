import { readFileSync } from 'node:fs';

import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

await build({
  entryPoints: { main: 'src/main.ts', 'parser-process': 'src/booklet-parser/parser-process.ts' },
  outdir: 'dist',
  tsconfig: '../tsconfig.node.json',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The contract is TypeScript source, so it alone is bundled in.
  external: Object.keys(dependencies).filter(name => name !== '@fernleaf/contract'),
});
