import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // The phone's zone in the tests. Places in other zones must not be affected by it.
    env: { TZ: 'Europe/Berlin' },
    silent: 'passed-only',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['tests/**/*.test.ts'],
          exclude: ['tests/server/**', 'tests/recordings/**'],
        },
      },
      {
        extends: true,
        test: { name: 'server', isolate: false, include: ['tests/server/**/*.test.ts'] },
      },
      { extends: true, test: { name: 'recordings', include: ['tests/recordings/**/*.test.ts'] } },
    ],
  },
});
