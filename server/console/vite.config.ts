import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

export default defineConfig({
  base: '/console',
  plugins: [react()],
  resolve: {tsconfigPaths: true},
  build: {
    outDir: '../dist/console',
    emptyOutDir: true,
    // The Content Security Policy does not allow `data:` fonts.
    assetsInlineLimit: 0,
  },
});
