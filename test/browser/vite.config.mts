import { defineConfig, mergeConfig } from 'vite';
import base from '../../vite.config.mts';

// Two pages: the app as `npm run dev` shows it, and the same on the fixture bank.
export default defineConfig(env =>
  mergeConfig(base(env), {
    logLevel: 'warn',
    build: {
      outDir: 'build/test-site',
      minify: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        input: ['dev/index.html', 'test/browser/fixture/index.html'],
      },
    },
  }),
);
