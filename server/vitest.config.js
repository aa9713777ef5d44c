import swc from 'unplugin-swc';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  // SWC emits the decorator metadata that Nest's dependency injection reads.
  plugins: [swc.vite()],
  test: {
    include: ['{src,dev,test}/**/*.test.ts'],
    // Loading Nest anew would take longer than most files' tests. No test replaces a module.
    isolate: false,
    restoreMocks: true,
    setupFiles: ['reflect-metadata'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
