import {defineConfig} from 'tsup';

export default defineConfig({
  entry: {
    main: 'src/main.ts',
    cli: 'src/cli.ts',
    xlsxWorker: 'src/modules/imports/reader/xlsxWorker.js',
  },
  format: 'esm',
  target: 'node20',
  clean: true,
  sourcemap: true,
  // The domain package is TypeScript source, which Node cannot import.
  noExternal: ['@dewmark/domain'],
});
