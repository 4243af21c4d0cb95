import { defaultExclude, defineConfig } from 'vitest/config';

// Vitest runs every *.test.ts file on Node. Jest runs every *.test.tsx file on the phone presets.
export default defineConfig({
  test: {
    globals: true,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['**/*.test.ts'],
          exclude: [...defaultExclude, 'tests/{emulator,browser,bundles,reference}/**'],
        },
      },
      ...['emulator', 'browser', 'bundles', 'reference'].map((name) => ({
        extends: true as const,
        test: { name, include: [`tests/${name}/**/*.test.ts`] },
      })),
    ],
  },
});
