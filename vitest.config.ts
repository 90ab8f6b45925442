import { defineConfig } from 'vitest/config';

export default defineConfig({
  ssr: { resolve: { conditions: ['source', 'node'] } },
  oxc: { decorator: { legacy: true, emitDecoratorMetadata: true } },
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: { name: 'core', include: ['{core/src,scripts}/**/*.spec.ts'] },
      },
      {
        extends: true,
        test: { name: 'backend', include: ['backend/src/**/*.spec.ts'] },
      },
      {
        extends: true,
        test: {
          name: 'offline',
          include: ['frontend/src/offline/**/*.spec.ts'],
        },
      },
      {
        extends: true,
        test: { name: 'system', include: ['backend/system/*.spec.ts'] },
      },
    ],
  },
});
