import {defineConfig} from 'tsup';

export default defineConfig({
  entry: ['src/main.ts', 'src/cli.ts'],
  format: 'esm',
  target: 'node20',
  clean: true,
  sourcemap: true,
  // The domain package is TypeScript source, which Node cannot import.
  noExternal: ['@dewmark/domain'],
});
