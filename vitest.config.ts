import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['packages/*/test/**/*.test.ts', 'apps/server/test/**/*.test.ts'],
    env: {ORT_DISABLE_TELEMETRY: '1'},
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
